import { toCardinal } from 'n2words/hr-HR';

import type { LanguageCases } from '../languageCases';

export const CROATIAN_CASES: LanguageCases = {
  spellers: { 'hr-HR': toCardinal },
  transcripts: {
    'hr-HR': [['12 + 7', '12+7']],
  },
};
