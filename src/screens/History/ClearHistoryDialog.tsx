import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useStores } from '../../contexts/StoresContext';
import { useToastActions } from '../../contexts/ToastContext';
import { useResultText } from '../../hooks/useResultText';

export function ClearHistoryDialog({
  route,
}: StaticScreenProps<{ recordCount: number }>): ReactNode {
  const { t } = useTranslation();
  const { history } = useStores();
  const { withdrawUndo } = useToastActions();
  const { formatCount } = useResultText();
  const count = route.params.recordCount;

  function clearHistory(): void {
    withdrawUndo();
    history.dispatch({ type: 'clear' });
  }

  return (
    <ConfirmationDialog
      title={t('history.clearTitle')}
      message={t('history.clearMessage', { count, number: formatCount(count) })}
      confirmLabel={t('history.clearAll')}
      onConfirm={clearHistory}
    />
  );
}
