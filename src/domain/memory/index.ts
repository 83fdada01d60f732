export { MAX_CELL_NAME_LENGTH, suggestCellName, validateCellName } from './cellNames';
export {
  createCell,
  getActiveCell,
  isMemoryCell,
  MAX_CELL_COUNT,
  type MemoryCell,
} from './memoryCell';
export { mergeMemory, repairMemory } from './memoryRecovery';
export { reduceMemory, type MemoryAction } from './memoryReducer';
