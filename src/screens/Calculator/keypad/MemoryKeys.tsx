import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Evaluation } from '../../../domain/arithmetic';
import { CellSelector } from './CellSelector';
import { Key } from './Key';
import { useMemoryCommands } from './useMemoryCommands';

export function MemoryKeys({
  onReject,
}: {
  readonly onReject: (evaluation: Evaluation) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { accumulateResult, recallValue, clearValue } = useMemoryCommands(onReject);
  return (
    <>
      <CellSelector />
      <View style={styles.keys}>
        <Key variant="memory" symbol="MC" label={t('keys.memoryClear')} onPress={clearValue} />
        <Key variant="memory" symbol="MR" label={t('keys.memoryRecall')} onPress={recallValue} />
        <Key
          variant="memory"
          symbol="M−"
          label={t('keys.memorySubtract')}
          onPress={() => accumulateResult('−')}
        />
        <Key
          variant="memory"
          symbol="M+"
          label={t('keys.memoryAdd')}
          onPress={() => accumulateResult('+')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { width: '54%', minWidth: 176, flexDirection: 'row' },
});
