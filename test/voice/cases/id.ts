import { toCardinal } from 'n2words/id-ID';

import type { LanguageCases } from '../languageCases';

export const INDONESIAN_CASES: LanguageCases = {
  spellers: { 'id-ID': toCardinal },
  transcripts: {
    'id-ID': [['12 + 7', '12+7']],
  },
};
