import { toCardinal } from 'n2words/fr-FR';

import type { LanguageCases } from '../languageCases';

export const FRENCH_CASES: LanguageCases = {
  spellers: { 'fr-FR': toCardinal },
  transcripts: {
    'fr-FR': [['12 + 7', '12+7']],
  },
};
