import { MAX_EXPRESSION_LENGTH } from '../editor/editorState';
import { isDecimal, isTimestamp } from '../entities';

export const MAX_TAG_LENGTH = 60;

export interface HistoryRecord {
  readonly id: string;
  readonly screenId: string | null;
  /** The label of the screen when the record was saved. */
  readonly screenName: string | null;
  /** Canonical text. */
  readonly expression: string;
  /** A decimal such as "-1250.5". */
  readonly result: string;
  readonly isApproximate: boolean;
  readonly tag: string | null;
  /** The device time when the record was saved. */
  readonly createdAt: string;
  /** Replaces `createdAt` as the sort key when the clock was not past the preceding record. */
  readonly sortTimestamp?: string;
}

/** The history is in descending order of this key, which is the order of saving. */
export function getSortKey(record: HistoryRecord): string {
  return record.sortTimestamp ?? record.createdAt;
}

/** Returns `record` with a sort key above that of `newestRecord`. */
export function orderAfter(record: HistoryRecord, newestRecord?: HistoryRecord): HistoryRecord {
  if (!newestRecord || getSortKey(record) > getSortKey(newestRecord)) return record;
  const sortTimestamp = new Date(Date.parse(getSortKey(newestRecord)) + 1).toISOString();
  return { ...record, sortTimestamp };
}

function isNullableString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

/** Runs on up to 10,000 records at launch, where a valibot schema is several times slower. */
export function isHistoryRecord(value: unknown): value is HistoryRecord {
  if (typeof value !== 'object' || value === null) return false;
  const record: Partial<Record<keyof HistoryRecord, unknown>> = value;
  return (
    typeof record.id === 'string' &&
    isNullableString(record.screenId) &&
    isNullableString(record.screenName) &&
    typeof record.expression === 'string' &&
    record.expression.length <= MAX_EXPRESSION_LENGTH &&
    isDecimal(record.result) &&
    typeof record.isApproximate === 'boolean' &&
    isNullableString(record.tag) &&
    isTimestamp(record.createdAt) &&
    (record.sortTimestamp === undefined || isTimestamp(record.sortTimestamp))
  );
}
