import { estimateTextWidth, wrapNumberText } from '../../../domain/editor';
import type { Size } from '../../../hooks/useElementSize';

export interface ResultLayout {
  readonly fontSize: number;
  readonly lines: readonly string[];
  /** Whether the digit count and the link to the full view are shown. */
  readonly isLong: boolean;
}

export interface FieldLayout {
  readonly fontSize: number;
  readonly lineCount: number;
}

const COPY_ICON_WIDTH = 28;
export const RESULT_FOOTER_HEIGHT = 24;
const CARET_WIDTH = 4;

const RESULT_FONT_SIZES = [48, 42, 36, 32, 28, 24, 22, 20, 18, 16, 15];
const WRAPPED_RESULT_FONT_SIZES = [20, 18, 16, 14];
const MAX_RESULT_LINE_COUNT = 3;
const FIELD_FONT_SIZES = [34, 30, 26, 22];
const WRAPPED_FIELD_FONT_SIZE = 20;

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * 1.25);
}

/** The height of a one-line result, which leaves a third of `size` to a large expression. */
export function getSingleLineHeight(size: Size): number {
  return Math.min(getLineHeight(Math.max(...RESULT_FONT_SIZES)), size.height * 0.66);
}

function findSingleLineFontSize(
  fontSizes: readonly number[],
  text: string,
  size: Size,
): number | undefined {
  const widthEm = estimateTextWidth(text);
  return fontSizes.find(
    (fontSize) => widthEm * fontSize <= size.width && getLineHeight(fontSize) <= size.height,
  );
}

function wrapResult(text: string, fontSize: number, { width, height }: Size): ResultLayout {
  const availableLineCount = Math.floor((height - RESULT_FOOTER_HEIGHT) / getLineHeight(fontSize));
  const maxLineCount = Math.max(1, Math.min(MAX_RESULT_LINE_COUNT, availableLineCount));
  return { fontSize, lines: wrapNumberText(text, width / fontSize, maxLineCount), isLong: true };
}

/** Steps the type down, then wraps, and last keeps only the leading digits. */
export function layoutResult(text: string, size: Size): ResultLayout {
  const lineSize = { width: size.width - COPY_ICON_WIDTH, height: getSingleLineHeight(size) };
  const fontSize = findSingleLineFontSize(RESULT_FONT_SIZES, text, lineSize);
  if (fontSize !== undefined) return { fontSize, lines: [text], isLong: false };
  const completeLayout = WRAPPED_RESULT_FONT_SIZES.map((wrappedSize) =>
    wrapResult(text, wrappedSize, size),
  ).find(({ lines }) => !lines.join('').endsWith('…'));
  return completeLayout ?? wrapResult(text, Math.max(...WRAPPED_RESULT_FONT_SIZES), size);
}

/** Steps the type down, then wraps; lines that do not fit in `size` scroll. */
export function layoutField(text: string, size: Size): FieldLayout {
  const width = size.width - CARET_WIDTH;
  const fontSize = findSingleLineFontSize(FIELD_FONT_SIZES, text, { ...size, width });
  if (fontSize !== undefined) return { fontSize, lineCount: 1 };
  const lineCount = Math.ceil((estimateTextWidth(text) * WRAPPED_FIELD_FONT_SIZE) / width);
  return { fontSize: WRAPPED_FIELD_FONT_SIZE, lineCount: Math.max(1, lineCount) };
}
