import * as v from 'valibot';

import { decimalSchema, integerSchema, timestampSchema } from '../entities';

export const MAX_CELL_COUNT = 50;

export interface MemoryCell {
  readonly id: string;
  readonly name: string;
  /** An exact decimal such as "-1250.5". */
  readonly value: string;
  /** Equals the index in the list of cells. */
  readonly position: number;
  readonly isActive: boolean;
  readonly updatedAt: string;
}

const memoryCellSchema: v.GenericSchema<MemoryCell> = v.object({
  id: v.string(),
  name: v.string(),
  value: decimalSchema,
  position: integerSchema,
  isActive: v.boolean(),
  updatedAt: timestampSchema,
});

export function isMemoryCell(value: unknown): value is MemoryCell {
  return v.is(memoryCellSchema, value);
}

/** Returns a cell with the value 0, which is active only at `position` 0. */
export function createCell(
  id: string,
  name: string,
  position: number,
  timestamp: string,
): MemoryCell {
  return { id, name, value: '0', position, isActive: position === 0, updatedAt: timestamp };
}

export function getActiveCell(cells: readonly MemoryCell[]): MemoryCell {
  const activeCell = cells.find((cell) => cell.isActive) ?? cells[0];
  if (!activeCell) throw new RangeError('cells must contain at least one cell');
  return activeCell;
}

/** Makes the cell with `id` the only active one. Unchanged cells keep their identity. */
export function activateCell(cells: readonly MemoryCell[], id: string): readonly MemoryCell[] {
  return cells.map((cell) =>
    cell.isActive === (cell.id === id) ? cell : { ...cell, isActive: !cell.isActive },
  );
}
