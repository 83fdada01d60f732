import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '../../components/TextInputDialog';
import { useStores } from '../../contexts/StoresContext';
import { MAX_TAG_LENGTH } from '../../domain/history';
import { useRecordSnapshot } from './useRecordSnapshot';

export function TagDialog({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  const { t } = useTranslation();
  const { history } = useStores();
  const id = route.params.recordId;
  const record = useRecordSnapshot(id);
  return (
    <TextInputDialog
      icon="pricetag"
      title={t('history.tagTitle')}
      label={t('history.tagLabel')}
      hint={t('history.tagHint')}
      initialText={record?.tag ?? ''}
      maxLength={MAX_TAG_LENGTH}
      onSave={(tag) => history.dispatch({ type: 'setTag', id, tag })}
    />
  );
}
