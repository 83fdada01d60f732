import { toCardinal } from 'n2words/tr-TR';

import type { LanguageCases } from '../languageCases';

export const TURKISH_CASES: LanguageCases = {
  spellers: { 'tr-TR': toCardinal },
  transcripts: {
    'tr-TR': [['12 + 7', '12+7']],
  },
};
