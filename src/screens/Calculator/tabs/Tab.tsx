import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../../constants/typography';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useScreenCommands } from './useScreenCommands';
import type { ScreenTab } from './useScreenTabs';

interface TabProps extends ScreenTab {
  readonly onMeasure: (id: string, width: number) => void;
}

/** Leaves this much of the window to the toolbar buttons and to both neighbours of a tab. */
const RESERVED_WIDTH = 232;

export const Tab = memo(function Tab({ id, label, isActive, onMeasure }: TabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const { activateScreen, activateAdjacentScreen, confirmDeletion } = useScreenCommands();
  const renameScreen = (): void => navigation.navigate('RenameScreen', { screenId: id });

  return (
    <Touchable
      role="tab"
      aria-label={t('screens.tab', { name: label })}
      aria-selected={isActive}
      onPress={isActive ? renameScreen : () => activateScreen(id)}
      onLongPress={() => confirmDeletion(id)}
      onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout.width)}
      customActions={[
        { name: 'next', label: t('screens.next'), onPerform: () => activateAdjacentScreen(1) },
        {
          name: 'previous',
          label: t('screens.previous'),
          onPerform: () => activateAdjacentScreen(-1),
        },
        { name: 'rename', label: t('common.rename'), onPerform: renameScreen },
        { name: 'delete', label: t('common.delete'), onPerform: () => confirmDeletion(id) },
      ]}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Text
          variant="secondaryLabel"
          color={isActive ? 'accentText' : 'mutedText'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          isCentered
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: TOUCH_TARGET_SIZE, paddingHorizontal: 3, paddingVertical: 5 },
  pill: {
    flex: 1,
    minWidth: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activePill: { borderColor: colors.accent, backgroundColor: colors.operatorKey },
}));
