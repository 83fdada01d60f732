import { toCardinal } from 'n2words/ar-SA';

import type { LanguageCases } from '../languageCases';

export const ARABIC_CASES: LanguageCases = {
  spellers: { 'ar-SA': toCardinal },
  transcripts: {
    'ar-SA': [['12 + 7', '12+7']],
  },
};
