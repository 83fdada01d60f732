import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/spacing';
import { insertOperand, insertSavedResult, type EditResult } from '../../domain/editor';
import type { HistoryRecord } from '../../domain/history';
import { useCopyResult } from '../../hooks/useCopyResult';
import { useEditor } from '../../hooks/useEditor';
import { useRouteActions } from '../../hooks/useRouteActions';
import { RecordValues } from './RecordValues';
import { useDeleteRecord } from './useDeleteRecord';
import { useRecordSnapshot } from './useRecordSnapshot';

function RecordActions({ record }: { readonly record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();
  const { getScreen, applyEdit } = useEditor();
  const { guardHandler, closeRoute, replaceRoute, returnToCalculator } = useRouteActions();
  const copyResult = useCopyResult();
  const deleteRecord = useDeleteRecord();

  function applyInsertion(result: EditResult): void {
    if (applyEdit(result)) returnToCalculator();
  }

  function closeAndRun(action: () => void): () => void {
    return guardHandler(() => {
      closeRoute();
      action();
    });
  }

  return (
    <>
      <RecordValues record={record} maxLineCount={2} />
      <View style={styles.actions}>
        <ActionRow
          icon="calculator-outline"
          tint="blue"
          label={t('history.insertExpression')}
          onPress={guardHandler(() =>
            applyInsertion(insertOperand(getScreen(), record.expression)),
          )}
        />
        <ActionRow
          icon="return-down-back"
          tint="green"
          label={t('history.insertResult')}
          onPress={guardHandler(() => applyInsertion(insertSavedResult(getScreen(), record)))}
        />
        <ActionRow
          icon="copy-outline"
          tint="violet"
          label={t('calculator.copy')}
          onPress={closeAndRun(() => copyResult(record.result))}
        />
        <ActionRow
          icon="pricetag-outline"
          tint="amber"
          label={t('history.editTag')}
          onPress={() => replaceRoute('Tag', { recordId: record.id })}
        />
        <ActionRow
          icon="trash-outline"
          tint="pink"
          label={t('common.delete')}
          onPress={closeAndRun(() => deleteRecord(record))}
        />
      </View>
    </>
  );
}

export function RecordActionsSheet({ route }: StaticScreenProps<{ recordId: string }>): ReactNode {
  const record = useRecordSnapshot(route.params.recordId);
  return <Sheet>{record && <RecordActions record={record} />}</Sheet>;
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -SPACING.xl, marginBottom: -SPACING.sm },
});
