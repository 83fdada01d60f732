import { toCardinal } from 'n2words/pl-PL';

import type { LanguageCases } from '../languageCases';

export const POLISH_CASES: LanguageCases = {
  spellers: { 'pl-PL': toCardinal },
  transcripts: {
    'pl-PL': [['12 + 7', '12+7']],
  },
};
