import { toCardinal } from 'n2words/it-IT';

import type { LanguageCases } from '../languageCases';

export const ITALIAN_CASES: LanguageCases = {
  spellers: { 'it-IT': toCardinal },
  transcripts: {
    'it-IT': [['12 + 7', '12+7']],
  },
};
