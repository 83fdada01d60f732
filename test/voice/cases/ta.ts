import { toCardinal } from 'n2words/ta-IN';

import type { LanguageCases } from '../languageCases';

export const TAMIL_CASES: LanguageCases = {
  spellers: { 'ta-IN': toCardinal },
  transcripts: {
    'ta-IN': [['12 + 7', '12+7']],
  },
};
