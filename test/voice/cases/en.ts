import { toCardinal } from 'n2words/en-US';

import type { LanguageCases } from '../languageCases';

export const ENGLISH_CASES: LanguageCases = {
  spellers: { 'en-US': toCardinal },
  transcripts: {
    'en-US': [['12 + 7', '12+7']],
  },
};
