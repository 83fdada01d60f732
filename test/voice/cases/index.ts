import { ARABIC_CASES } from './ar';
import { BENGALI_CASES } from './bn';
import { CZECH_CASES } from './cs';
import { GERMAN_CASES } from './de';
import { GREEK_CASES } from './el';
import { ENGLISH_CASES } from './en';
import { SPANISH_CASES } from './es';
import { FRENCH_CASES } from './fr';
import { HINDI_CASES } from './hi';
import { CROATIAN_CASES } from './hr';
import { HUNGARIAN_CASES } from './hu';
import { INDONESIAN_CASES } from './id';
import { ITALIAN_CASES } from './it';
import { JAPANESE_CASES } from './ja';
import { KOREAN_CASES } from './ko';
import { DUTCH_CASES } from './nl';
import { POLISH_CASES } from './pl';
import { PORTUGUESE_CASES } from './pt';
import { ROMANIAN_CASES } from './ro';
import { RUSSIAN_CASES } from './ru';
import { SWEDISH_CASES } from './sv';
import { TAMIL_CASES } from './ta';
import { THAI_CASES } from './th';
import { TURKISH_CASES } from './tr';
import { VIETNAMESE_CASES } from './vi';
import { CHINESE_CASES } from './zh';

export const CASES_BY_LANGUAGE = {
  ar: ARABIC_CASES,
  bn: BENGALI_CASES,
  cs: CZECH_CASES,
  de: GERMAN_CASES,
  el: GREEK_CASES,
  en: ENGLISH_CASES,
  es: SPANISH_CASES,
  fr: FRENCH_CASES,
  hi: HINDI_CASES,
  hr: CROATIAN_CASES,
  hu: HUNGARIAN_CASES,
  id: INDONESIAN_CASES,
  it: ITALIAN_CASES,
  ja: JAPANESE_CASES,
  ko: KOREAN_CASES,
  nl: DUTCH_CASES,
  pl: POLISH_CASES,
  pt: PORTUGUESE_CASES,
  ro: ROMANIAN_CASES,
  ru: RUSSIAN_CASES,
  sv: SWEDISH_CASES,
  ta: TAMIL_CASES,
  th: THAI_CASES,
  tr: TURKISH_CASES,
  vi: VIETNAMESE_CASES,
  zh: CHINESE_CASES,
};
