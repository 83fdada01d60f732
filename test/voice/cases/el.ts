import { toCardinal } from 'n2words/el-GR';

import type { LanguageCases } from '../languageCases';

export const GREEK_CASES: LanguageCases = {
  spellers: { 'el-GR': toCardinal },
  transcripts: {
    'el-GR': [['12 + 7', '12+7']],
  },
};
