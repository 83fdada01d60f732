import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useStores } from '../../contexts/StoresContext';

export function DeleteCellDialog({
  route,
}: StaticScreenProps<{ cellId: string; name: string; value: string }>): ReactNode {
  const { t } = useTranslation();
  const { memory } = useStores();
  const { cellId, name, value } = route.params;
  return (
    <ConfirmationDialog
      title={t('memory.deleteTitle', { name })}
      message={t('memory.deleteMessage', { value })}
      confirmLabel={t('common.delete')}
      onConfirm={() => memory.dispatch({ type: 'delete', id: cellId })}
    />
  );
}
