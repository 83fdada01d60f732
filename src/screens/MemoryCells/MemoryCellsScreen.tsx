import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { useStores } from '../../contexts/StoresContext';
import { useToastActions } from '../../contexts/ToastContext';
import { MAX_CELL_COUNT, type MemoryCell } from '../../domain/memory';
import { useCellText } from '../../hooks/useCellText';
import { useMemoryCells } from '../../hooks/useStoredState';
import { CellCard } from './CellCard';

export function MemoryCellsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memory } = useStores();
  const { showError } = useToastActions();
  const { formatCellValue } = useCellText();
  const cells = useMemoryCells();
  const scrollRef = useRef<ScrollView>(null);
  const previousCellCount = useRef(cells.length);
  const isFull = cells.length >= MAX_CELL_COUNT;

  function revealAddedCell(): void {
    if (cells.length > previousCellCount.current) scrollRef.current?.scrollToEnd();
    previousCellCount.current = cells.length;
  }

  function addCell(): void {
    if (isFull) showError(t('memory.limitReached', { max: MAX_CELL_COUNT }));
    else navigation.navigate('CellName', { cellId: null });
  }

  function deleteCell(cell: MemoryCell): void {
    if (cells.length === 1) showError(t('memory.lastCell'));
    else if (cell.value === '0') memory.dispatch({ type: 'delete', id: cell.id });
    else
      navigation.navigate('DeleteCell', {
        cellId: cell.id,
        name: cell.name,
        value: formatCellValue(cell),
      });
  }

  return (
    <Screen>
      <ScreenHeader title={t('memory.title')}>
        <Text
          variant="secondary"
          color={isFull ? 'warning' : 'mutedText'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t('memory.usage', { used: cells.length, max: MAX_CELL_COUNT })}
        </Text>
      </ScreenHeader>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={revealAddedCell}
        contentContainerStyle={styles.list}
      >
        {cells.map((cell) => (
          <CellCard
            key={cell.id}
            cell={cell}
            actions={
              <>
                <IconButton
                  icon="pencil"
                  size={20}
                  label={t('memory.renameCell', { name: cell.name })}
                  onPress={() => navigation.navigate('CellName', { cellId: cell.id })}
                />
                <IconButton
                  icon="trash-outline"
                  size={20}
                  label={t('memory.deleteCell', { name: cell.name })}
                  onPress={() => deleteCell(cell)}
                />
              </>
            }
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Button
          variant={isFull ? 'secondary' : 'primary'}
          icon="add"
          label={t('memory.add')}
          onPress={addCell}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
