import type { ReactNode } from 'react';

import { useRouteActions } from '../hooks/useRouteActions';
import { Dialog } from './Dialog';

interface ConfirmationDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

/** Asks before a deletion, and closes after `onConfirm`. */
export function ConfirmationDialog({ onConfirm, ...props }: ConfirmationDialogProps): ReactNode {
  const { closeRoute } = useRouteActions();

  function confirmDeletion(): void {
    closeRoute();
    onConfirm();
  }

  return <Dialog {...props} icon="trash-outline" isDanger onConfirm={confirmDeletion} />;
}
