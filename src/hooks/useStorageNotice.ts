import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/StoresContext';
import { useToastActions } from '../contexts/ToastContext';

const NOTICE_DURATION_MS = 8000;

/** Shows a toast whenever storage reports a new fault. */
export function useStorageNotice(): void {
  const { t } = useTranslation();
  const { notice } = useStores();
  const { showToast } = useToastActions();
  const fault = useSyncExternalStore(notice.subscribe, notice.getState);

  useEffect(() => {
    if (fault === null) return;
    showToast({
      message: t(`storage.${fault}`),
      icon: 'warning',
      placement: 'top',
      durationMs: NOTICE_DURATION_MS,
    });
  }, [fault, showToast, t]);
}
