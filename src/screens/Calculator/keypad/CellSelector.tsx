import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE, NUMERAL_STYLE } from '../../../constants/typography';
import { getActiveCell } from '../../../domain/memory';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useCellText } from '../../../hooks/useCellText';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useMemoryCells } from '../../../hooks/useStoredState';
import { COMPACT_KEY_PADDING, KEY_PADDING } from './Key.styles';

/** The active cell's name and value: side by side, or stacked on a small phone. */
export function CellSelector(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const cell = getActiveCell(useMemoryCells());
  const { formatCellValue, describeCell } = useCellText();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: isCompact ? 1 : MAX_CONTROL_FONT_SCALE,
  };
  return (
    <Touchable
      aria-label={describeCell(cell)}
      onPress={() => navigation.navigate('CellPicker')}
      style={[styles.target, { padding: isCompact ? COMPACT_KEY_PADDING : KEY_PADDING }]}
    >
      <View style={styles.selector}>
        <View style={[styles.texts, !isCompact && styles.inlineTexts]}>
          <Text
            variant={isCompact ? 'caption' : 'secondaryLabel'}
            color="accentText"
            {...textProps}
            style={!isCompact && styles.inlineName}
          >
            {cell.name}
          </Text>
          <Text
            variant={isCompact ? 'caption' : 'secondary'}
            color="secondaryText"
            {...textProps}
            style={styles.value}
          >
            {formatCellValue(cell)}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} color="accentText" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  target: { flex: 1 },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.operatorKey,
  },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', gap: SPACING.sm },
  inlineName: { flexShrink: 0, maxWidth: '60%' },
  value: { ...NUMERAL_STYLE, flexShrink: 1, textAlign: 'left' },
}));
