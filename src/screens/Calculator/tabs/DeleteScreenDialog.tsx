import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useScreenCommands } from './useScreenCommands';

export function DeleteScreenDialog({
  route,
}: StaticScreenProps<{ screenId: string; label: string }>): ReactNode {
  const { t } = useTranslation();
  const { deleteScreen } = useScreenCommands();
  const { screenId, label } = route.params;
  return (
    <ConfirmationDialog
      title={t('screens.deleteTitle', { name: label })}
      message={t('screens.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteScreen(screenId)}
    />
  );
}
