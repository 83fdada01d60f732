import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE, NUMERAL_STYLE } from '../../../constants/typography';
import type { Evaluation } from '../../../domain/arithmetic';
import { getActiveCell } from '../../../domain/memory';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useCellText } from '../../../hooks/useCellText';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useMemoryCells } from '../../../hooks/useStoredState';
import { Key } from './Key';
import { COMPACT_KEY_PADDING, KEY_PADDING } from './Key.styles';
import { useMemoryCommands } from './useMemoryCommands';

function CellSelector(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const padding = useIsCompactWindow() ? COMPACT_KEY_PADDING : KEY_PADDING;
  const cell = getActiveCell(useMemoryCells());
  const { formatCellValue, describeCell } = useCellText();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
  return (
    <Touchable
      aria-label={describeCell(cell)}
      onPress={() => navigation.navigate('CellPicker')}
      style={[styles.target, { padding }]}
    >
      <View style={styles.selector}>
        <Text variant="secondaryLabel" color="accentText" {...textProps} style={styles.name}>
          {cell.name}
        </Text>
        <Text variant="secondary" color="secondaryText" {...textProps} style={styles.value}>
          {formatCellValue(cell)}
        </Text>
        <Icon name="chevron-down" size={16} color="accentText" />
      </View>
    </Touchable>
  );
}

export function MemoryKeys({
  onReject,
}: {
  readonly onReject: (evaluation: Evaluation) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  target: { flex: 1 },
  keys: { width: '54%', minWidth: 176, flexDirection: 'row' },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.operatorKey,
  },
  name: { maxWidth: '45%' },
  value: { ...NUMERAL_STYLE, flex: 1, textAlign: 'left' },
}));
