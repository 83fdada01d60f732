import type { DecimalSeparator } from '../settings';
import type { EditorState } from './editorState';
import { formatExpression } from './formatting';
import { selectRange, SYMBOL_KEYS, type SymbolKey } from './keyEdits';

export interface FieldContent {
  readonly text: string;
  readonly selection: { readonly start: number; readonly end: number };
}

export interface FieldChange {
  /** The editor state with the replaced range selected. */
  readonly state: EditorState;
  /** The text that replaced the range; empty for a deletion. */
  readonly insertedText: string;
}

const KEY_ALIASES: Readonly<Record<string, SymbolKey>> = {
  ',': '.',
  '-': '−',
  '*': '×',
  x: '×',
  X: '×',
  '/': '÷',
};

/** The text and selection that the native text field displays for `state`. */
export function getFieldContent(state: EditorState, separator: DecimalSeparator): FieldContent {
  const expression = formatExpression(state.expression, separator);
  const transcript = state.unrecognizedTranscript ?? '';
  return {
    text: expression.slice(0, state.cursorIndex) + transcript + expression.slice(state.cursorIndex),
    selection: {
      start: state.cursorIndex + transcript.length,
      end: state.selectionEndIndex + transcript.length,
    },
  };
}

/**
 * Finds the edit that turned the field into `changedText` (hardware keyboard, cut or system paste).
 * The replaced range always covers the selection, so that pasted text is read whole even when it
 * shares its first or last digits with the text that it replaces.
 */
export function findFieldChange(
  state: EditorState,
  separator: DecimalSeparator,
  changedText: string,
): FieldChange {
  const { text, selection } = getFieldContent(state, separator);
  const maxSuffixLength = Math.min(text.length - selection.end, changedText.length);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    text[text.length - 1 - suffixLength] === changedText[changedText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  const maxPrefixLength = Math.min(selection.start, changedText.length - suffixLength);
  let prefixLength = 0;
  while (prefixLength < maxPrefixLength && text[prefixLength] === changedText[prefixLength]) {
    prefixLength += 1;
  }
  return {
    state: selectRange(state, prefixLength, text.length - suffixLength),
    insertedText: changedText.slice(prefixLength, changedText.length - suffixLength),
  };
}

/** The keypad key that a hardware keyboard's `character` stands for. */
export function findSymbolKey(character: string): SymbolKey | undefined {
  if (character.length !== 1) return undefined;
  return KEY_ALIASES[character] ?? SYMBOL_KEYS.find((key) => key === character);
}
