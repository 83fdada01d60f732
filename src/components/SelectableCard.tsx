import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/spacing';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
  /** Buttons at the trailing edge, outside the selectable area. */
  readonly actions?: ReactNode;
}

export function SelectableCard({
  label,
  isSelected,
  onSelect,
  actions,
  children,
}: PropsWithChildren<SelectableCardProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accentText' : 'mutedText'}
        />
        <View style={styles.content}>{children}</View>
      </Touchable>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.operatorKey,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  content: { flex: 1, alignItems: 'flex-start' },
}));
