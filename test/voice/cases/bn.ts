import { toCardinal } from 'n2words/bn-BD';

import type { LanguageCases } from '../languageCases';

export const BENGALI_CASES: LanguageCases = {
  spellers: { 'bn-IN': toCardinal },
  transcripts: {
    'bn-IN': [['12 + 7', '12+7']],
  },
};
