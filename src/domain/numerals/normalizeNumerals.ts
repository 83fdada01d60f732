// Code point of the digit zero in each script whose ten digits are consecutive.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90,
  0x1b50, 0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0,
];
const NATIVE_DIGIT = new RegExp(
  `[${ZERO_CODE_POINTS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9)).join('')}]`,
  'g',
);
const NON_ASCII_CHARACTER = /[^\x00-\x7f]/;
const INVISIBLE_CHARACTER =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe0f\ufeff]/g;
const TYPESET_FRACTION = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;
const SUPERSCRIPT = /[⁺⁻]?[⁰¹²³⁴-⁹]+/g;
// NFKC would turn these into plain digits that merge with a neighbouring number.
const DECORATED_DIGIT = /[₀-₉⅟↉①-⒛⓪㉑-㉟㊱-㊿]/g;
const UNREADABLE_CHARACTER = '\ufffd';

function convertNativeDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return String(codePoint - (zero ?? codePoint));
}

function convertSuperscript(superscript: string, index: number, text: string): string {
  const nextText = text.slice(index + superscript.length, index + superscript.length + 2);
  const followsDigit = /\d/.test(text.charAt(index - 1));
  if (nextText.startsWith('√')) return followsDigit ? `*${superscript}` : superscript;
  // The exponent must not absorb the digits that follow it.
  if (/^[\s.,']?[\d０-９]/.test(nextText)) return UNREADABLE_CHARACTER;
  return /^[⁺⁻]/.test(superscript) ? `^(${superscript.replace('⁺', '')})` : `^${superscript}`;
}

/**
 * Rewrites the digits, separators and arithmetic signs of every script in ASCII, and removes
 * invisible characters. Superscripts become `^n` and typeset fractions become ` n⁄d`, with the
 * fraction slash U+2044. The Arabic separators ٫ and ٬ stay, because they are never ambiguous.
 */
export function normalizeNumerals(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(NATIVE_DIGIT, convertNativeDigit)
    .replace(TYPESET_FRACTION, (fraction) => ` ${fraction.normalize('NFKC').replace('/', '⁄')}`)
    .replace(SUPERSCRIPT, convertSuperscript)
    .replace(DECORATED_DIGIT, UNREADABLE_CHARACTER)
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKC')
    .replace(/[\u2010-\u2015−➖]/g, '-')
    .replace(/[×·∙⋅∗✕✖]/g, '*')
    .replace(/[÷∕➗]/g, '/')
    .replace(/➕/g, '+')
    .replace(/،/g, ',')
    .replace(/٪/g, '%');
}
