export { getEvaluation, getImmediateEvaluation } from './cachedEvaluation';
export { calculateCellValue, MEMORY_FRACTION_DIGITS } from './cellArithmetic';
export { EMPTY_EDITOR_STATE, MAX_EXPRESSION_LENGTH, type EditorState } from './editorState';
export type { EditResult } from './editText';
export { findFieldChange, findSymbolKey, getFieldContent, type FieldContent } from './fieldText';
export {
  countDigits,
  formatExpression,
  formatForClipboard,
  formatResult,
  getDecimalMark,
  truncateText,
  type NumberFormat,
} from './formatting';
export { deleteBackward, insertKey, selectRange, type SymbolKey } from './keyEdits';
export { normalizePastedText } from './normalizePastedText';
export { estimateTextWidth, wrapNumberText } from './numberLines';
export { insertDecimal, insertOperand, insertSavedResult } from './operandEdits';
export { insertTranscript } from './transcriptEdits';
export { commitResult, getSourceExpression, type DecimalValue } from './untouchedResult';
