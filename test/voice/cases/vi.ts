import { toCardinal } from 'n2words/vi-VN';

import type { LanguageCases } from '../languageCases';

export const VIETNAMESE_CASES: LanguageCases = {
  spellers: { 'vi-VN': toCardinal },
  transcripts: {
    'vi-VN': [['12 + 7', '12+7']],
  },
};
