import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../contexts/StoresContext';
import { useToastActions, type Toast } from '../../contexts/ToastContext';
import type { HistoryRecord } from '../../domain/history';

/** The records that each deletion toast can restore. */
const deletedRecordsByToast = new WeakMap<Toast, readonly HistoryRecord[]>();

/** Returns a function that deletes a record. Deletions made while Undo is offered share it. */
export function useDeleteRecord(): (record: HistoryRecord) => void {
  const { t } = useTranslation();
  const { history } = useStores();
  const { showToast } = useToastActions();

  return useCallback(
    (record) => {
      const previousRecords = history.getState();
      history.dispatch({ type: 'delete', id: record.id });
      // A second swipe on a collapsing row deletes nothing.
      if (history.getState() === previousRecords) return;
      showToast((visibleToast) => {
        const records = [
          ...((visibleToast && deletedRecordsByToast.get(visibleToast)) ?? []),
          record,
        ];
        const count = records.length;
        const toast: Toast = {
          message:
            count === 1 ? t('history.deleted') : t('history.deletedMany', { count, number: count }),
          icon: 'trash-outline',
          placement: 'bottom',
          onUndo: () => history.dispatch({ type: 'restore', records }),
        };
        deletedRecordsByToast.set(toast, records);
        return toast;
      });
    },
    [t, history, showToast],
  );
}
