import * as v from 'valibot';

import { MAX_EXPRESSION_LENGTH } from '../editor/editorState';
import { decimalSchema, timestampSchema } from '../entities';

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
  /** The sort key of the history, which is in descending order. */
  readonly createdAt: string;
}

const historyRecordSchema: v.GenericSchema<HistoryRecord> = v.object({
  id: v.string(),
  screenId: v.nullable(v.string()),
  screenName: v.nullable(v.string()),
  expression: v.pipe(v.string(), v.maxLength(MAX_EXPRESSION_LENGTH)),
  result: decimalSchema,
  isApproximate: v.boolean(),
  tag: v.nullable(v.string()),
  createdAt: timestampSchema,
});

export function isHistoryRecord(value: unknown): value is HistoryRecord {
  return v.is(historyRecordSchema, value);
}
