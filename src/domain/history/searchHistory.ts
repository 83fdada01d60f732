import { foldCase } from '../entities';
import type { HistoryRecord } from './historyRecord';

/** Maps what a text keyboard offers to the symbols of canonical text. */
function toExpressionQuery(query: string): string {
  return query
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replaceAll('*', '×')
    .replace(/([\d)%])x/gi, '$1×')
    .replaceAll('/', '÷')
    .replaceAll('-', '−');
}

/** Returns the records whose expression or tag contains `query`, ignoring case. */
export function searchHistory(
  records: readonly HistoryRecord[],
  query: string,
): readonly HistoryRecord[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return records;
  const expressionQuery = toExpressionQuery(trimmedQuery);
  const tagQuery = foldCase(trimmedQuery);
  return records.filter(
    ({ expression, tag }) =>
      expression.includes(expressionQuery) || (tag !== null && foldCase(tag).includes(tagQuery)),
  );
}
