import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { IconName } from '../constants/icons';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

export interface Toast {
  readonly message: string;
  readonly icon: IconName;
  /** `top` keeps the keypad uncovered. */
  readonly placement: 'top' | 'bottom';
  readonly onUndo?: () => void;
  readonly durationMs?: number;
}

interface ToastActions {
  /** Replaces the visible toast; a function receives the toast that it replaces. */
  readonly showToast: (toast: Toast | ((visibleToast: Toast | null) => Toast)) => void;
  /** Shows why an action was refused or failed. */
  readonly showError: (message: string) => void;
  readonly hideToast: () => void;
  /** Hides the visible toast if it offers Undo. */
  readonly withdrawUndo: () => void;
}

const DEFAULT_DURATION_MS = 2500;
const UNDO_DURATION_MS = 4000;
const SCREEN_READER_UNDO_DURATION_MS = 15_000;

const [ToastActionsContext, useToastActions] =
  createRequiredContext<ToastActions>('ToastActionsContext');
const [VisibleToastContext, useVisibleToast] = createRequiredContext<{ toast: Toast | null }>(
  'VisibleToastContext',
);
export { useToastActions, useVisibleToast };

function getDurationMs(toast: Toast, isScreenReaderEnabled: boolean): number {
  if (toast.onUndo === undefined) return toast.durationMs ?? DEFAULT_DURATION_MS;
  return isScreenReaderEnabled ? SCREEN_READER_UNDO_DURATION_MS : UNDO_DURATION_MS;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { screenReader } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    screenReader.announce(toast.message);
    const timerPromise = screenReader
      .isEnabled()
      .then((isEnabled) => setTimeout(() => setToast(null), getDurationMs(toast, isEnabled)));
    return () => void timerPromise.then(clearTimeout);
  }, [toast, screenReader]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      showError: (message) => setToast({ message, icon: 'alert-circle', placement: 'top' }),
      hideToast: () => setToast(null),
      withdrawUndo: () => setToast((visibleToast) => (visibleToast?.onUndo ? null : visibleToast)),
    }),
    [],
  );
  const visibleToast = useMemo(() => ({ toast }), [toast]);

  return (
    <ToastActionsContext value={actions}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ToastActionsContext>
  );
}
