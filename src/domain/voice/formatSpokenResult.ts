import { loadWordTable } from './loadLanguage';
import type { SpeechTable } from './wordTable';

const MAX_INTEGER_DIGITS = 15;
const LEADING_DIGIT_COUNT = 4;
const FRACTION_DIGIT_COUNT = 6;
const MAX_LEADING_ZERO_COUNT = 9;

function fillTemplate(template: string, values: Readonly<Record<string, string>>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function separateDigits(digits: string): string {
  return digits.split('').join(' ');
}

/** Rounds half up to 6 fractional digits, or to 6 significant digits for a value below 1. */
function shortenFraction(integer: string, fraction: string): readonly [string, string] {
  const zeroCount = integer === '0' ? fraction.search(/[1-9]/) : 0;
  if (zeroCount > MAX_LEADING_ZERO_COUNT) return ['0', ''];
  const length = Math.max(zeroCount, 0) + FRACTION_DIGIT_COUNT;
  if (fraction.length <= length) return [integer, fraction];
  const carry = fraction.charAt(length) >= '5' ? 1n : 0n;
  const digits = String(BigInt(integer + fraction.slice(0, length)) + carry).padStart(
    length + 1,
    '0',
  );
  return [digits.slice(0, -length), digits.slice(-length).replace(/0+$/, '')];
}

function formatLongNumber(integer: string, speech: SpeechTable): string {
  const digits = separateDigits(integer.slice(0, LEADING_DIGIT_COUNT));
  return fillTemplate(speech.longNumber, { count: String(integer.length), digits });
}

/** Returns the text that a speech synthesizer reads for `decimal`, such as "-1250.5". */
export function formatSpokenResult(
  decimal: string,
  isApproximate: boolean,
  locale: string,
): string {
  const { speech } = loadWordTable(locale);
  const applySign = (value: string): string =>
    decimal.startsWith('-') && value !== '0' ? fillTemplate(speech.negative, { value }) : value;
  const [fullInteger = '0', fullFraction = ''] = decimal.replace('-', '').split('.');
  if (fullInteger.length > MAX_INTEGER_DIGITS)
    return applySign(formatLongNumber(fullInteger, speech));

  const [integer, fraction] = shortenFraction(fullInteger, fullFraction);
  const value = applySign(
    fraction === ''
      ? integer
      : fillTemplate(speech.decimal, { integer, fraction: separateDigits(fraction) }),
  );
  const isShortened = fraction !== fullFraction;
  return isApproximate || isShortened ? fillTemplate(speech.approximate, { value }) : value;
}
