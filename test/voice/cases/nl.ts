import { toCardinal } from 'n2words/nl-NL';

import type { LanguageCases } from '../languageCases';

export const DUTCH_CASES: LanguageCases = {
  spellers: { 'nl-NL': toCardinal },
  transcripts: {
    'nl-NL': [['12 + 7', '12+7']],
  },
};
