import { toCardinal } from 'n2words/zh-Hans-CN';

import type { LanguageCases } from '../languageCases';

export const CHINESE_CASES: LanguageCases = {
  spellers: { 'zh-CN': toCardinal },
  transcripts: {
    'zh-CN': [['12 + 7', '12+7']],
  },
};
