import { toCardinal } from 'n2words/ko-KR';

import type { LanguageCases } from '../languageCases';

export const KOREAN_CASES: LanguageCases = {
  spellers: { 'ko-KR': toCardinal },
  transcripts: {
    'ko-KR': [['12 + 7', '12+7']],
  },
};
