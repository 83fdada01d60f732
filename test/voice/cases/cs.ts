import { toCardinal } from 'n2words/cs-CZ';

import type { LanguageCases } from '../languageCases';

export const CZECH_CASES: LanguageCases = {
  spellers: { 'cs-CZ': toCardinal },
  transcripts: {
    'cs-CZ': [['12 + 7', '12+7']],
  },
};
