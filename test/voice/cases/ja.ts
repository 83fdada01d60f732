import { toCardinal } from 'n2words/ja-JP';

import type { LanguageCases } from '../languageCases';

export const JAPANESE_CASES: LanguageCases = {
  spellers: { 'ja-JP': toCardinal },
  transcripts: {
    'ja-JP': [['12 + 7', '12+7']],
  },
};
