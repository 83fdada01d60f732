import { toCardinal } from 'n2words/es-ES';

import type { LanguageCases } from '../languageCases';

export const SPANISH_CASES: LanguageCases = {
  spellers: { 'es-ES': toCardinal },
  transcripts: {
    'es-ES': [['12 + 7', '12+7']],
  },
};
