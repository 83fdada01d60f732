const COMBINING_DOT_ABOVE = '\u0307';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns a key for case-insensitive comparison. Converting in both directions equates "ß" with
 * "ss" and the two Greek sigmas; removing the dot equates Turkish "İ" with "i".
 */
export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll(COMBINING_DOT_ABOVE, '').toUpperCase();
}
