import { toCardinal } from 'n2words/hi-IN';

import type { LanguageCases } from '../languageCases';

export const HINDI_CASES: LanguageCases = {
  spellers: { 'hi-IN': toCardinal },
  transcripts: {
    'hi-IN': [['12 + 7', '12+7']],
  },
};
