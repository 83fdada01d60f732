import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '../../../components/TextInputDialog';
import { useStores } from '../../../contexts/StoresContext';
import { MAX_SCREEN_NAME_LENGTH } from '../../../domain/screens';

export function RenameScreenDialog({ route }: StaticScreenProps<{ screenId: string }>): ReactNode {
  const { t } = useTranslation();
  const { screens } = useStores();
  const id = route.params.screenId;
  return (
    <TextInputDialog
      icon="pencil"
      title={t('screens.renameTitle')}
      label={t('screens.nameLabel')}
      hint={t('screens.renameHint')}
      initialText={screens.getState().find((screen) => screen.id === id)?.name ?? ''}
      maxLength={MAX_SCREEN_NAME_LENGTH}
      onSave={(name) =>
        screens.dispatch({ type: 'rename', id, name, timestamp: new Date().toISOString() })
      }
    />
  );
}
