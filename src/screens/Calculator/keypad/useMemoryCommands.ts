import { useTranslation } from 'react-i18next';

import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { useToastActions } from '../../../contexts/ToastContext';
import type { Evaluation } from '../../../domain/arithmetic';
import {
  calculateCellValue,
  commitResult,
  insertDecimal,
  MEMORY_FRACTION_DIGITS,
} from '../../../domain/editor';
import { getActiveCell, type MemoryCell } from '../../../domain/memory';
import { useCellText } from '../../../hooks/useCellText';
import { useEditor } from '../../../hooks/useEditor';
import { useResultText } from '../../../hooks/useResultText';

interface MemoryCommands {
  readonly accumulateResult: (operator: '+' | '−') => void;
  readonly recallValue: () => void;
  readonly clearValue: () => void;
}

/** M+, M−, MR and MC on the active cell. */
export function useMemoryCommands(
  rejectEvaluation: (evaluation: Evaluation) => void,
): MemoryCommands {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { memory } = useStores();
  const { showToast, showError, withdrawUndo } = useToastActions();
  const { describeEvaluation } = useResultText();
  const { describeCell } = useCellText();
  const editor = useEditor();

  function getCell(): MemoryCell {
    return getActiveCell(memory.getState());
  }

  function setCellValue(id: string, value: string): void {
    memory.dispatch({ type: 'setValue', id, value, timestamp: new Date().toISOString() });
  }

  function accumulateResult(operator: '+' | '−'): void {
    const displayed = editor.evaluateField();
    if (displayed.status !== 'value') return rejectEvaluation(displayed);
    const precise = displayed.isApproximate
      ? editor.evaluateField(MEMORY_FRACTION_DIGITS)
      : displayed;
    const cell = getCell();
    const total =
      precise.status === 'value'
        ? calculateCellValue(cell.value, operator, precise.decimal)
        : precise;
    if (total.status !== 'value') {
      return showError(describeEvaluation(total));
    }
    // Undoing an earlier MC would now overwrite this total.
    withdrawUndo();
    setCellValue(cell.id, total.decimal);
    editor.applyEdit(commitResult(editor.getScreen(), displayed));
    screenReader.announce(describeCell(getCell()));
  }

  function clearValue(): void {
    const { id, name, value } = getCell();
    if (value === '0') return;
    setCellValue(id, '0');
    showToast({
      message: t('memory.cleared', { name }),
      icon: 'albums-outline',
      placement: 'top',
      onUndo: () => setCellValue(id, value),
    });
  }

  return {
    accumulateResult,
    clearValue,
    recallValue: () => editor.applyEdit(insertDecimal(editor.getScreen(), getCell().value)),
  };
}
