export { decimalSchema, integerSchema, isDecimal, isTimestamp, timestampSchema } from './fields';
export {
  applyChanges,
  hasId,
  removeDuplicateIds,
  renumberPositions,
  sortByPosition,
  updateById,
} from './lists';
export { countCodePoints, foldCase } from './text';
