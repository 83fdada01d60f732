import { hasId, isDecimal, renumberPositions, updateById } from '../entities';
import { validateCellName } from './cellNames';
import {
  activateCell,
  createCell,
  getActiveCell,
  MAX_CELL_COUNT,
  type MemoryCell,
} from './memoryCell';

export type MemoryAction =
  | { type: 'add'; id: string; name: string; timestamp: string }
  | { type: 'rename'; id: string; name: string; timestamp: string }
  | { type: 'delete'; id: string }
  | { type: 'activate'; id: string }
  | { type: 'setValue'; id: string; value: string; timestamp: string };

function deleteCell(cells: readonly MemoryCell[], id: string): readonly MemoryCell[] {
  const index = cells.findIndex((cell) => cell.id === id);
  const neighbor = cells[index + 1] ?? cells[index - 1];
  if (index === -1 || !neighbor) return cells;
  const remainingCells = renumberPositions(cells.filter((cell) => cell.id !== id));
  return getActiveCell(cells).id === id
    ? activateCell(remainingCells, neighbor.id)
    : remainingCells;
}

export function reduceMemory(
  cells: readonly MemoryCell[],
  action: MemoryAction,
): readonly MemoryCell[] {
  switch (action.type) {
    case 'add':
      if (cells.length >= MAX_CELL_COUNT || hasId(cells, action.id)) return cells;
      if (validateCellName(action.name, cells) !== null) return cells;
      return [...cells, createCell(action.id, action.name.trim(), cells.length, action.timestamp)];
    case 'rename': {
      if (validateCellName(action.name, cells, action.id) !== null) return cells;
      const name = action.name.trim();
      return updateById(cells, action.id, { name }, { updatedAt: action.timestamp });
    }
    case 'delete':
      return deleteCell(cells, action.id);
    case 'activate':
      if (!hasId(cells, action.id) || getActiveCell(cells).id === action.id) return cells;
      return activateCell(cells, action.id);
    case 'setValue':
      if (!isDecimal(action.value)) return cells;
      return updateById(cells, action.id, { value: action.value }, { updatedAt: action.timestamp });
  }
}
