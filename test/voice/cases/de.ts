import { toCardinal } from 'n2words/de-DE';

import type { LanguageCases } from '../languageCases';

export const GERMAN_CASES: LanguageCases = {
  spellers: { 'de-DE': toCardinal },
  transcripts: {
    'de-DE': [['12 + 7', '12+7']],
  },
};
