import { toCardinal } from 'n2words/pt-PT';

import type { LanguageCases } from '../languageCases';

export const PORTUGUESE_CASES: LanguageCases = {
  spellers: { 'pt-PT': toCardinal },
  transcripts: {
    'pt-BR': [['12 + 7', '12+7']],
  },
};
