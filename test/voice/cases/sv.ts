import { toCardinal } from 'n2words/sv-SE';

import type { LanguageCases } from '../languageCases';

export const SWEDISH_CASES: LanguageCases = {
  spellers: { 'sv-SE': toCardinal },
  transcripts: {
    'sv-SE': [['12 + 7', '12+7']],
  },
};
