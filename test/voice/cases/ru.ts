import { toCardinal } from 'n2words/ru-RU';

import type { LanguageCases } from '../languageCases';

export const RUSSIAN_CASES: LanguageCases = {
  spellers: { 'ru-RU': toCardinal },
  transcripts: {
    'ru-RU': [['12 + 7', '12+7']],
  },
};
