import { LATER_TIMESTAMP, LONG_DECIMAL, TIMESTAMP } from '../../../test/storedStateFixtures';
import {
  createCell,
  getActiveCell,
  MAX_CELL_COUNT,
  mergeMemory,
  reduceMemory,
  repairMemory,
  suggestCellName,
  validateCellName,
} from '.';

/** Each description is a name with an optional "=value". The first cell is active. */
function createCells(descriptions, idPrefix = 'c') {
  return descriptions.map((description, index) => {
    const [name, value = '0'] = description.split('=');
    return { ...createCell(`${idPrefix}${index}`, name, index, TIMESTAMP), value };
  });
}

function describeCells(cells) {
  return cells.map(({ name, value, isActive }) => `${isActive ? '*' : ''}${name}=${value}`);
}

function applyActions(cells, ...actions) {
  return actions.reduce(
    (state, action) => reduceMemory(state, { timestamp: LATER_TIMESTAMP, ...action }),
    cells,
  );
}

const MAX_CELL_DESCRIPTIONS = Array.from(
  { length: MAX_CELL_COUNT },
  (_, index) => `M${index + 1}=1`,
);

describe('reduceMemory', () => {
  const cells = createCells(['M1', 'VAT=19', 'Rent=900']);

  it('appends an inactive cell with a trimmed name and the value 0', () => {
    const [, , , cell] = applyActions(cells, { type: 'add', id: 'new', name: ' Food ' });
    expect(cell).toMatchObject({ name: 'Food', value: '0', position: 3, isActive: false });
  });

  it('renames a cell to another case of its own name', () => {
    expect(applyActions(cells, { type: 'rename', id: 'c1', name: 'Vat' })[1].name).toBe('Vat');
  });

  it('activates exactly one cell', () => {
    expect(describeCells(applyActions(cells, { type: 'activate', id: 'c1' }))).toEqual([
      'M1=0',
      '*VAT=19',
      'Rent=900',
    ]);
  });

  it('stores a value of 100,000 digits', () => {
    const value = `-${LONG_DECIMAL}.5`;
    expect(applyActions(cells, { type: 'setValue', id: 'c0', value })[0]).toMatchObject({
      value,
      updatedAt: LATER_TIMESTAMP,
    });
  });

  it.each([
    ['the next cell', 'c1', 'c2'],
    ['the previous cell at the end of the list', 'c2', 'c1'],
  ])('activates %s when the active cell is deleted', (_, id, expectedId) => {
    const remainingCells = applyActions(cells, { type: 'activate', id }, { type: 'delete', id });
    expect(remainingCells.filter((cell) => cell.isActive)).toMatchObject([
      { id: expectedId, position: 1 },
    ]);
  });

  it('keeps the active cell when another is deleted', () => {
    expect(getActiveCell(applyActions(cells, { type: 'delete', id: 'c1' })).id).toBe('c0');
  });

  it.each([
    ['a 51st cell', createCells(MAX_CELL_DESCRIPTIONS), { type: 'add', id: 'new', name: 'New' }],
    ['a duplicate id', cells, { type: 'add', id: 'c0', name: 'New' }],
    ['a new cell with a duplicate name', cells, { type: 'add', id: 'new', name: 'vat' }],
    ['a rename to a duplicate name', cells, { type: 'rename', id: 'c0', name: 'vat' }],
    ['an unchanged name', cells, { type: 'rename', id: 'c1', name: 'VAT ' }],
    ['the deletion of the last cell', createCells(['M1']), { type: 'delete', id: 'c0' }],
    ['the deletion of an unknown cell', cells, { type: 'delete', id: 'unknown' }],
    ['the activation of the active cell', cells, { type: 'activate', id: 'c0' }],
    ['the activation of an unknown cell', cells, { type: 'activate', id: 'unknown' }],
    ['an unchanged value', cells, { type: 'setValue', id: 'c1', value: '19' }],
    ['a value that is not a decimal', cells, { type: 'setValue', id: 'c1', value: '1e5' }],
  ])('returns the same state for %s', (_, state, action) => {
    expect(applyActions(state, action)).toBe(state);
  });
});

describe('validateCellName', () => {
  const cells = createCells(['VAT', 'Straße', 'Café', 'φόρος', 'iş']);

  it.each([
    ['  ', 'empty'],
    ['x'.repeat(25), 'tooLong'],
    [` ${'💶'.repeat(24)} `, null],
    [' vat ', 'duplicate'],
    ['STRASSE', 'duplicate'],
    ['Cafe\u0301', 'duplicate'],
    ['ΦΌΡΟΣ', 'duplicate'],
    ['İŞ', 'duplicate'],
    ['Cafe', null],
  ])('classifies "%s" as %s', (name, expectedError) => {
    expect(validateCellName(name, cells)).toBe(expectedError);
  });
});

describe('suggestCellName', () => {
  it('returns the lowest free number regardless of case', () => {
    expect(suggestCellName(createCells(['m1', 'M2', 'M4']))).toBe('M3');
  });
});

describe('repairMemory', () => {
  it.each([true, false])('leaves one active cell when isActive is %s in all', (isActive) => {
    const cells = createCells(['A', 'B']).map((cell) => ({ ...cell, isActive }));
    expect(describeCells(repairMemory(cells))).toEqual(['*A=0', 'B=0']);
  });

  it('replaces invalid names and keeps their values', () => {
    const longName = 'x'.repeat(30);
    const cells = createCells(['=1', `${longName}=2`, `${longName}=3`]);
    expect(describeCells(repairMemory(cells))).toEqual([
      '*M1=1',
      `${'x'.repeat(24)}=2`,
      `${'x'.repeat(20)} (2)=3`,
    ]);
  });
});

describe('mergeMemory', () => {
  const initialCells = createCells(['M1'], 'current');

  function mergeDescriptions(storedDescriptions, currentDescriptions) {
    const currentCells = createCells(currentDescriptions, 'current');
    return describeCells(mergeMemory(createCells(storedDescriptions), currentCells, initialCells));
  }

  it('returns the stored cells when memory was not used', () => {
    const storedCells = createCells(['VAT=19']);
    expect(mergeMemory(storedCells, initialCells, initialCells)).toBe(storedCells);
  });

  it('keeps both values of one name, with the current cell active', () => {
    expect(mergeDescriptions(['M1=7'], ['M1=5'])).toEqual(['M1=7', '*M1 (2)=5']);
  });

  it('replaces a stored cell that holds 0', () => {
    expect(mergeDescriptions(['M1', 'VAT=19'], ['M1=5'])).toEqual(['*M1=5', 'VAT=19']);
  });

  it('drops a current cell that holds 0 and has a stored name', () => {
    expect(mergeDescriptions(['VAT=19', 'M1=7'], ['M1', 'Rent'])).toEqual([
      'VAT=19',
      '*M1=7',
      'Rent=0',
    ]);
  });

  it('exceeds the cell limit instead of discarding a value', () => {
    expect(mergeDescriptions(MAX_CELL_DESCRIPTIONS, ['M1=5']).slice(-2)).toEqual([
      'M50=1',
      '*M1 (2)=5',
    ]);
  });
});
