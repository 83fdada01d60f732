import { countCodePoints, foldCase } from '../entities';
import type { MemoryCell } from './memoryCell';

export const MAX_CELL_NAME_LENGTH = 24;

type CellNameError = 'empty' | 'tooLong' | 'duplicate';

export function findCellByName(cells: readonly MemoryCell[], name: string): MemoryCell | undefined {
  const foldedName = foldCase(name.normalize());
  return cells.find((cell) => foldCase(cell.name.normalize()) === foldedName);
}

/** Returns null for a valid name. `ownId` is the cell being renamed, which may keep its name. */
export function validateCellName(
  name: string,
  cells: readonly MemoryCell[],
  ownId?: string,
): CellNameError | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'empty';
  if (countCodePoints(trimmedName) > MAX_CELL_NAME_LENGTH) return 'tooLong';
  const otherCells = cells.filter((cell) => cell.id !== ownId);
  return findCellByName(otherCells, trimmedName) ? 'duplicate' : null;
}

/** Returns the lowest free name of the form `M<n>`. */
export function suggestCellName(cells: readonly MemoryCell[]): string {
  const usedNames = new Set(cells.map((cell) => foldCase(cell.name)));
  let cellNumber = 1;
  while (usedNames.has(`M${cellNumber}`)) cellNumber += 1;
  return `M${cellNumber}`;
}

/** Returns `name` if it is valid among `cells`, or else a valid variant such as "VAT (2)". */
export function deriveValidCellName(name: string, cells: readonly MemoryCell[]): string {
  const codePoints = Array.from(name.trim());
  if (codePoints.length === 0) return suggestCellName(cells);
  let candidateName = codePoints.slice(0, MAX_CELL_NAME_LENGTH).join('');
  for (let copyNumber = 2; validateCellName(candidateName, cells) !== null; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidateName = codePoints.slice(0, MAX_CELL_NAME_LENGTH - suffix.length).join('') + suffix;
  }
  return candidateName.trim();
}
