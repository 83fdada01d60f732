export const MAX_EXPRESSION_LENGTH = 5000;

export interface EditorState {
  /** Canonical text: ASCII digits, ".", and `+ − × ÷ ^ √ % ( )`. */
  readonly expression: string;
  /** Start of the selection in `expression`. */
  readonly cursorIndex: number;
  /** End of the selection; equals `cursorIndex` when nothing is selected. */
  readonly selectionEndIndex: number;
  /** The decimal of the untouched result, when `expression` holds it without rounding. */
  readonly lastResult: string | null;
  /** The expression that produced the untouched result; null after any edit. */
  readonly resultSource: string | null;
  /** The transcript that produced `expression`; null after any edit. */
  readonly transcript: string | null;
  /** A transcript that was not understood. It is displayed at `cursorIndex` until the next edit. */
  readonly unrecognizedTranscript: string | null;
}

export const EMPTY_EDITOR_STATE: EditorState = {
  expression: '',
  cursorIndex: 0,
  selectionEndIndex: 0,
  lastResult: null,
  resultSource: null,
  transcript: null,
  unrecognizedTranscript: null,
};
