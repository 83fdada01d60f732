import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '../constants/motion';
import { SPACING, TOOLBAR_HEIGHT } from '../constants/spacing';
import { MAX_HEADING_FONT_SCALE } from '../constants/typography';
import { useToastActions, useVisibleToast } from '../contexts/ToastContext';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { Icon } from './Icon';
import { Text } from './Text';
import { useStyles } from './ToastHost.styles';
import { Touchable } from './Touchable';

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a small phone a toast below the toolbar would cover the expression.
  const topOffset = useIsCompactWindow() ? SPACING.xs : TOOLBAR_HEIGHT + SPACING.sm;
  const { toast } = useVisibleToast();
  const { hideToast } = useToastActions();
  if (toast === null) return null;

  const { message, icon, placement, onUndo } = toast;
  const position =
    placement === 'top' ? { top: insets.top + topOffset } : { bottom: insets.bottom + SPACING.lg };
  return (
    <Animated.View
      key={placement}
      entering={FadeIn.duration(DURATION_MS.fast)}
      exiting={FadeOut.duration(DURATION_MS.fast)}
      style={[styles.container, position]}
    >
      <View role="alert" style={[styles.toast, onUndo ? styles.undoToast : styles.passiveToast]}>
        <Icon name={icon} size={20} color="onToast" />
        <Text
          variant="secondaryLabel"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          color="onToast"
          style={[styles.message, onUndo && styles.undoMessage]}
        >
          {message}
        </Text>
        {onUndo && (
          <Touchable
            style={styles.undoButton}
            onPress={() => {
              hideToast();
              onUndo();
            }}
          >
            <Text
              variant="secondaryLabel"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              color="toastAction"
            >
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
