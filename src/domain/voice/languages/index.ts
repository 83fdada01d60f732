import type { LanguageCode } from '../catalog';
import type { WordTableFactory } from '../wordTable';
import { createArabicTable } from './ar';
import { createBengaliTable } from './bn';
import { createCzechTable } from './cs';
import { createGermanTable } from './de';
import { createGreekTable } from './el';
import { createEnglishTable } from './en';
import { createSpanishTable } from './es';
import { createFrenchTable } from './fr';
import { createHindiTable } from './hi';
import { createCroatianTable } from './hr';
import { createHungarianTable } from './hu';
import { createIndonesianTable } from './id';
import { createItalianTable } from './it';
import { createJapaneseTable } from './ja';
import { createKoreanTable } from './ko';
import { createDutchTable } from './nl';
import { createPolishTable } from './pl';
import { createPortugueseTable } from './pt';
import { createRomanianTable } from './ro';
import { createRussianTable } from './ru';
import { createSwedishTable } from './sv';
import { createTamilTable } from './ta';
import { createThaiTable } from './th';
import { createTurkishTable } from './tr';
import { createVietnameseTable } from './vi';
import { createChineseTable } from './zh';

export const WORD_TABLE_FACTORIES: Readonly<Record<LanguageCode, WordTableFactory>> = {
  ar: createArabicTable,
  bn: createBengaliTable,
  cs: createCzechTable,
  de: createGermanTable,
  el: createGreekTable,
  en: createEnglishTable,
  es: createSpanishTable,
  fr: createFrenchTable,
  hi: createHindiTable,
  hr: createCroatianTable,
  hu: createHungarianTable,
  id: createIndonesianTable,
  it: createItalianTable,
  ja: createJapaneseTable,
  ko: createKoreanTable,
  nl: createDutchTable,
  pl: createPolishTable,
  pt: createPortugueseTable,
  ro: createRomanianTable,
  ru: createRussianTable,
  sv: createSwedishTable,
  ta: createTamilTable,
  th: createThaiTable,
  tr: createTurkishTable,
  vi: createVietnameseTable,
  zh: createChineseTable,
};
