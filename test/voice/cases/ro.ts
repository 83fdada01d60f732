import { toCardinal } from 'n2words/ro-RO';

import type { LanguageCases } from '../languageCases';

export const ROMANIAN_CASES: LanguageCases = {
  spellers: { 'ro-RO': toCardinal },
  transcripts: {
    'ro-RO': [['12 + 7', '12+7']],
  },
};
