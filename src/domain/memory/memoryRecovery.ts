import { applyChanges, removeDuplicateIds, renumberPositions, sortByPosition } from '../entities';
import { deriveValidCellName, findCellByName } from './cellNames';
import { activateCell, getActiveCell, type MemoryCell } from './memoryCell';

function establishInvariants(
  cells: readonly MemoryCell[],
  activeCellId: string,
): readonly MemoryCell[] {
  const namedCells: MemoryCell[] = [];
  for (const cell of removeDuplicateIds(cells)) {
    namedCells.push(applyChanges(cell, { name: deriveValidCellName(cell.name, namedCells) }));
  }
  return activateCell(renumberPositions(namedCells), activeCellId);
}

/**
 * Establishes unique ids and names, consecutive positions and exactly one active cell.
 * `cells` must not be empty.
 */
export function repairMemory(cells: readonly MemoryCell[]): readonly MemoryCell[] {
  return establishInvariants(sortByPosition(removeDuplicateIds(cells)), getActiveCell(cells).id);
}

/**
 * Adds the cells that were used while `storedCells` could not be read. Of two cells with the same
 * name, one that holds 0 is dropped; otherwise the current one gets a suffix. The result can exceed
 * `MAX_CELL_COUNT`, because enforcing the limit here would discard a value.
 */
export function mergeMemory(
  storedCells: readonly MemoryCell[],
  currentCells: readonly MemoryCell[],
  initialCells: readonly MemoryCell[],
): readonly MemoryCell[] {
  if (currentCells === initialCells) return storedCells;
  const mergedCells = [...storedCells];
  let activeCellId = getActiveCell(currentCells).id;
  for (const cell of currentCells) {
    const storedCell = findCellByName(storedCells, cell.name);
    if (storedCell && cell.value === '0') {
      if (cell.isActive) activeCellId = storedCell.id;
    } else if (storedCell?.value === '0') {
      mergedCells[storedCells.indexOf(storedCell)] = cell;
    } else {
      mergedCells.push(cell);
    }
  }
  return establishInvariants(mergedCells, activeCellId);
}
