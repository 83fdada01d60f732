import { toCardinal } from 'n2words/th-TH';

import type { LanguageCases } from '../languageCases';

export const THAI_CASES: LanguageCases = {
  spellers: { 'th-TH': toCardinal },
  transcripts: {
    'th-TH': [['12 + 7', '12+7']],
  },
};
