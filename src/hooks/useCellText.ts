import { useTranslation } from 'react-i18next';

import { formatResult } from '../domain/editor';
import type { MemoryCell } from '../domain/memory';
import { useResultText } from './useResultText';
import { useNumberFormat } from './useStoredState';

interface CellText {
  readonly formatCellValue: (cell: MemoryCell) => string;
  /** The cell's name and value, for a screen reader. */
  readonly describeCell: (cell: MemoryCell) => string;
}

const MAX_VALUE_LENGTH = 48;

export function useCellText(): CellText {
  const { t } = useTranslation();
  const format = useNumberFormat();
  const { describeValue } = useResultText();
  return {
    formatCellValue: ({ value }) =>
      formatResult({ decimal: value, isApproximate: false }, format, MAX_VALUE_LENGTH),
    describeCell: ({ name, value }) =>
      t('keys.memoryCell', {
        name,
        value: describeValue({ decimal: value, isApproximate: false }),
      }),
  };
}
