import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { evaluateExpression } from '../src/domain/arithmetic';
import { MAX_RECORD_COUNT, repairHistory, type HistoryRecord } from '../src/domain/history';
import { createCell, MAX_CELL_COUNT, type MemoryCell } from '../src/domain/memory';
import {
  createScreen,
  getScreenLabel,
  MAX_SCREEN_COUNT,
  type EditScreen,
} from '../src/domain/screens';
import { DEFAULT_MAX_FRACTION } from '../src/domain/settings';
import type { KeyValueStorage } from '../src/services/storage';
import { createListWriter } from '../src/services/storage/createListWriter';
import { readStoredList } from '../src/services/storage/readStoredList';

export type SamplePreset = 'everyday' | 'limits';

interface Sample {
  screens: { name: string | null; expression: string }[];
  cells: { name: string; expression: string }[];
  records: { expression: string; screenIndex: number; date: Date; tag?: string }[];
}

const ACTIVE_CELL_INDEX = 1;

function createEverydaySample(now: Date): Sample {
  const getPastDate = (dayCount: number, hours: number, minutes: number): Date =>
    set(subDays(now, dayCount), { hours, minutes });
  return {
    screens: [
      { name: null, expression: '1250.50+19%' },
      { name: 'Budget', expression: '74.5×4+37' },
      { name: null, expression: '3√27' },
    ],
    cells: [
      { name: 'M1', expression: '0' },
      { name: 'VAT', expression: '1250.5' },
      { name: 'Rent', expression: '1840' },
      { name: 'Groceries', expression: '−62.35' },
    ],
    records: [
      { expression: '74.5×4+37', screenIndex: 1, date: subMinutes(now, 2), tag: 'Invoice 12' },
      { expression: '1250.50+19%', screenIndex: 0, date: subMinutes(now, 29) },
      { expression: '3√27', screenIndex: 2, date: subMinutes(now, 47) },
      { expression: '100÷3', screenIndex: 1, date: getPastDate(1, 18, 20), tag: 'Rent split' },
      { expression: '200+10%', screenIndex: 0, date: getPastDate(1, 8, 12) },
      { expression: '86.40+15%', screenIndex: 0, date: getPastDate(3, 20, 41), tag: 'Dinner' },
      { expression: '2^64', screenIndex: 2, date: getPastDate(3, 11, 5) },
      { expression: '5000×1.04^5', screenIndex: 1, date: getPastDate(12, 9, 30), tag: 'Savings' },
      { expression: '1840×12', screenIndex: 1, date: getPastDate(40, 16, 3) },
    ],
  };
}

function createLimitsSample(now: Date): Sample {
  const longRecords = [
    { expression: '2^200' },
    {
      expression: `${'123456789+'.repeat(498)}2^330000`,
      tag: 'A tag of the greatest length, beside a very long calculation',
    },
  ];
  return {
    screens: Array.from({ length: MAX_SCREEN_COUNT }, (_, index) => ({
      name: `Kitchen renovation no ${index + 1}`,
      expression: `${index + 2}^200`,
    })),
    cells: Array.from({ length: MAX_CELL_COUNT }, (_, index) => ({
      name: `Quarterly tax reserve ${index + 1}`,
      expression: index === ACTIVE_CELL_INDEX ? '2^330000' : `${index}×1234.56`,
    })),
    records: Array.from({ length: MAX_RECORD_COUNT }, (_, index) => ({
      ...(longRecords[index] ?? {
        expression: `${index}.5×${(index % 97) + 2}÷${(index % 8) + 1}`,
        tag: index % 10 === 0 ? `Invoice ${index / 10}` : undefined,
      }),
      screenIndex: index % MAX_SCREEN_COUNT,
      date: subMinutes(now, index * 53),
    })),
  };
}

function computeResult(expression: string): Pick<HistoryRecord, 'result' | 'isApproximate'> {
  const evaluation = evaluateExpression(expression, DEFAULT_MAX_FRACTION);
  if (evaluation.status !== 'value') throw new Error(`expression "${expression}" has no value`);
  return { result: evaluation.decimal, isApproximate: evaluation.isApproximate };
}

async function replaceList(
  storage: KeyValueStorage,
  key: string,
  items: readonly unknown[],
): Promise<void> {
  const storedList = await readStoredList(storage, key, {
    isValidItem: (value): value is unknown => true,
  });
  await createListWriter(storage, key, storedList)(items);
}

/**
 * Replaces the screens, memory and history in `storage`, and leaves the settings. Stores that were
 * loaded from `storage` must be flushed before the call and loaded again after it.
 */
export async function writeSampleData(
  storage: KeyValueStorage,
  preset: SamplePreset,
): Promise<void> {
  const now = new Date();
  const timestamp = now.toISOString();
  const sample = preset === 'everyday' ? createEverydaySample(now) : createLimitsSample(now);

  const screens = sample.screens.map(({ name, expression }, index): EditScreen => ({
    ...createScreen(`sample-screen-${index}`, index, timestamp),
    name,
    expression,
    cursorIndex: expression.length,
    selectionEndIndex: expression.length,
  }));
  const cells = sample.cells.map(({ name, expression }, index): MemoryCell => ({
    ...createCell(`sample-cell-${index}`, name, index, timestamp),
    value: computeResult(expression).result,
    isActive: index === ACTIVE_CELL_INDEX,
  }));
  const records = sample.records.map(({ expression, screenIndex, date, tag }, index) => {
    const screen = screens[screenIndex];
    return {
      id: `sample-record-${index}`,
      screenId: screen?.id ?? null,
      screenName: screen ? getScreenLabel(screen) : null,
      expression,
      ...computeResult(expression),
      tag: tag ?? null,
      createdAt: date.toISOString(),
    };
  });

  await replaceList(storage, 'screens', screens);
  await replaceList(storage, 'memory', cells);
  await replaceList(storage, 'history', repairHistory(records));
}
