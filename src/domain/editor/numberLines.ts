const DIGIT_WIDTH_EM = 0.65;
const CHARACTER_WIDTHS_EM: Readonly<Record<string, number>> = {
  '.': 0.3,
  ',': 0.3,
  ' ': 0.3,
  '(': 0.4,
  ')': 0.4,
  '%': 1.02,
  '…': 1,
};

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM;
}

/** Estimates the width of `text` in em, set in Inter with tabular numerals. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += getCharacterWidth(text.charAt(index));
  }
  return width;
}

/** The end index of the line that starts at `startIndex`: after a group mark where one is near. */
function findLineEnd(text: string, startIndex: number, lineWidthEm: number): number {
  let endIndex = startIndex + 1;
  let width = getCharacterWidth(text.charAt(startIndex));
  while (endIndex < text.length) {
    width += getCharacterWidth(text.charAt(endIndex));
    if (width > lineWidthEm) break;
    endIndex += 1;
  }
  if (endIndex === text.length) return endIndex;
  const partialGroup = /[.,](\d{0,3})$/.exec(text.slice(startIndex, endIndex))?.[1] ?? '';
  return endIndex - partialGroup.length;
}

/** Wraps a formatted number. Text beyond `maxLineCount` lines is replaced by "…". */
export function wrapNumberText(
  text: string,
  lineWidthEm: number,
  maxLineCount = Infinity,
): string[] {
  const lines: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex, lineWidthEm);
    if (lines.length + 1 === maxLineCount && endIndex < text.length) {
      const truncatedEndIndex = findLineEnd(text, startIndex, lineWidthEm - getCharacterWidth('…'));
      return [...lines, `${text.slice(startIndex, truncatedEndIndex).replace(/[.,]$/, '')}…`];
    }
    lines.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return lines;
}
