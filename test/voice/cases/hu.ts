import { toCardinal } from 'n2words/hu-HU';

import type { LanguageCases } from '../languageCases';

export const HUNGARIAN_CASES: LanguageCases = {
  spellers: { 'hu-HU': toCardinal },
  transcripts: {
    'hu-HU': [['12 + 7', '12+7']],
  },
};
