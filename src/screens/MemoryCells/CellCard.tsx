import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SelectableCard } from '../../components/SelectableCard';
import { Text } from '../../components/Text';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { MAX_HEADING_FONT_SCALE, NUMERAL_STYLE } from '../../constants/typography';
import { useStores } from '../../contexts/StoresContext';
import { countDigits } from '../../domain/editor';
import type { MemoryCell } from '../../domain/memory';
import { useCellText } from '../../hooks/useCellText';
import { useHaptics } from '../../hooks/useHaptics';
import { useResultText } from '../../hooks/useResultText';

interface CellCardProps {
  readonly cell: MemoryCell;
  readonly onActivated?: () => void;
  readonly actions?: ReactNode;
}

/** From this many digits, a value is set smaller, is likely to be cut, and shows its digit count. */
const LONG_VALUE_DIGIT_COUNT = 11;

export function CellCard({ cell, onActivated, actions }: CellCardProps): ReactNode {
  const { memory } = useStores();
  const playHaptic = useHaptics();
  const { formatCellValue, describeCell } = useCellText();
  const { formatDigitCount } = useResultText();
  const isLong = countDigits(cell.value) >= LONG_VALUE_DIGIT_COUNT;

  function activateCell(): void {
    playHaptic('key');
    memory.dispatch({ type: 'activate', id: cell.id });
    onActivated?.();
  }

  return (
    <SelectableCard
      label={describeCell(cell)}
      isSelected={cell.isActive}
      onSelect={activateCell}
      actions={actions}
    >
      <Text variant="secondaryLabel" color="secondaryText">
        {cell.name}
      </Text>
      <Text
        variant={isLong ? 'label' : 'value'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={[LEFT_TO_RIGHT, styles.value]}
      >
        {formatCellValue(cell)}
      </Text>
      {isLong && (
        <Text variant="caption" color="mutedText">
          {formatDigitCount(cell.value)}
        </Text>
      )}
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  value: { ...NUMERAL_STYLE, maxWidth: '100%' },
});
