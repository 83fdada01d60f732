import { normalizeNumerals } from '../../numerals';

const NON_ASCII_CHARACTER = /[^\x00-\x7f]/;
// Combining accents, Arabic vowel signs, hamza and tatweel, and the Devanagari and Bengali nukta.
const DIACRITIC = /[\u0300-\u036f\u0640\u064b-\u065f\u0670\u093c\u09bc]/g;
const LETTER_VARIANTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ٱ: 'ا',
  ک: 'ك',
  '\u0901': '\u0902',
};
const LETTER_VARIANT = new RegExp(Object.keys(LETTER_VARIANTS).join('|'), 'g');
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

/** Character class body for everything that is not part of a word. */
export const NON_LETTERS = ' -@\\[-`{-~¢-¥₠-₿฿৳√∛⁄٫٬';

function convertKatakana(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Tells whether `foldLetters` would remove a combining diacritic from `text`. */
export function hasDiacritics(text: string): boolean {
  return text.normalize('NFD').search(DIACRITIC) !== -1;
}

/** Maps the spellings of a word to one, alike for table forms and transcripts. */
export function foldLetters(text: string, keepsDiacritics: boolean): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  const lowerCase = normalizeNumerals(text).toLowerCase();
  if (keepsDiacritics) return lowerCase;
  return lowerCase
    .normalize('NFD')
    .replace(DIACRITIC, '')
    .normalize('NFC')
    .replace(LETTER_VARIANT, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .replace(KATAKANA, convertKatakana);
}

const PUNCTUATION = /[.,'!?;"¿¡«»“”„؟。、।「」・]/g;
const WORD_HYPHEN = new RegExp(`([^${NON_LETTERS}]|[\\d%.])-(?=[^${NON_LETTERS}])`, 'g');

/** Keeps a mark that belongs to a number, or that changes its meaning as in `5!`. */
function foldPunctuation(mark: string, index: number, text: string): string {
  const followsDigit = /\d/.test(text.charAt(index - 1));
  const rest = text.slice(index + 1, index + 3);
  switch (mark) {
    case '.':
      return /^\d/.test(rest) || (followsDigit && /^ ?[^ .]/.test(rest)) ? mark : ' ';
    case ',':
      return (followsDigit ? /^ ?\d/ : /^\d/).test(rest) ? mark : ' ';
    case '、':
      return followsDigit && /^ ?\d/.test(rest) ? ', ' : ' ';
    case "'":
      return followsDigit && /^\d/.test(rest) ? mark : ' ';
    case '!':
      return followsDigit || text.charAt(index - 1) === ')' ? mark : ' ';
    default:
      return ' ';
  }
}

/**
 * Replaces punctuation in `foldedText` with single spaces. A hyphen before a letter joins words
 * ("twenty-one", "14-et"), except when `isUnspaced`, where it is a minus sign.
 */
export function foldSeparators(foldedText: string, isUnspaced: boolean): string {
  const text = isUnspaced ? foldedText : foldedText.replace(WORD_HYPHEN, '$1 ');
  return text.replace(PUNCTUATION, foldPunctuation).replace(/\s+/g, ' ').trim();
}
