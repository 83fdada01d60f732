import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Scrim } from '../../components/Scrim';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { RADIUS } from '../../constants/spacing';
import { useInterfaceLocale } from '../../contexts/LocaleContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { SettingsPanel } from './SettingsPanel';
import type { Drawer } from './useDrawer';

const MAX_DRAWER_WIDTH = 380;
const MIN_SCRIM_WIDTH = 32;
/** Wider than Android's Back gesture area, and ending where the tab strip begins. */
const EDGE_WIDTH = 56;
/** Far enough that a sliding tap on a key does not open the drawer. */
const ACTIVATION_DISTANCE = 24;
const FLICK_PROJECTION_SECONDS = 0.15;

function useCloseOnBack({ isOpen, close }: Drawer): void {
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, close]),
  );
}

/** Lays the settings over `children`, from the leading edge of the interface direction. */
export function SettingsDrawer({
  drawer,
  children,
}: PropsWithChildren<{ readonly drawer: Drawer }>): ReactNode {
  const { isOpen, progress, open, close } = drawer;
  const styles = useStyles();
  const isRtl = useInterfaceLocale().direction === 'rtl';
  const width = Math.min(useWindowDimensions().width - MIN_SCRIM_WIDTH, MAX_DRAWER_WIDTH);
  const openingSign = isRtl ? -1 : 1;
  // The panel is first rendered when it is needed, which keeps it out of the launch.
  const [isPanelMounted, setIsPanelMounted] = useState(false);
  if (isOpen && !isPanelMounted) setIsPanelMounted(true);
  useCloseOnBack(drawer);

  function createDragGesture(startProgress: 0 | 1): PanGesture {
    return Gesture.Pan()
      .activeOffsetX((startProgress === 0 ? openingSign : -openingSign) * ACTIVATION_DISTANCE)
      .maxPointers(1)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(setIsPanelMounted, true))
      .onUpdate(({ translationX }) =>
        progress.set(clamp(startProgress + (openingSign * translationX) / width, 0, 1)),
      )
      .onEnd(({ translationX, velocityX }) => {
        const distance = openingSign * (translationX + velocityX * FLICK_PROJECTION_SECONDS);
        const isPastThreshold = startProgress === 0 ? distance > width / 3 : distance > -width / 3;
        scheduleOnRN(isPastThreshold ? open : close);
      });
  }

  const openGesture = createDragGesture(0)
    .withTestId('drawer-open-swipe')
    .hitSlop(isRtl ? { right: 0, width: EDGE_WIDTH } : { left: 0, width: EDGE_WIDTH });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: openingSign * (progress.get() - 1) * width }],
  }));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={openGesture}>
        <View collapsable={false} aria-hidden={isOpen} style={styles.container}>
          {children}
        </View>
      </GestureDetector>
      <GestureDetector gesture={createDragGesture(1)} touchAction="pan-y">
        <View
          collapsable={false}
          aria-hidden={!isOpen}
          onAccessibilityEscape={close}
          style={[LEFT_TO_RIGHT, styles.overlay, !isOpen && styles.closedOverlay]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            {isPanelMounted && <Scrim onPress={close} />}
          </Animated.View>
          <Animated.View
            style={[
              styles.panel,
              isRtl ? styles.rightPanel : styles.leftPanel,
              { width },
              panelStyle,
            ]}
          >
            {isPanelMounted && <SettingsPanel onClose={close} />}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  container: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closedOverlay: { pointerEvents: 'none' },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Physical sides: the overlay is left to right, and the panel's content sets its own direction.
  leftPanel: {
    borderRightWidth: outlineWidth,
    borderTopRightRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  rightPanel: {
    alignSelf: 'flex-end',
    borderLeftWidth: outlineWidth,
    borderTopLeftRadius: RADIUS.panel,
    borderBottomLeftRadius: RADIUS.panel,
  },
}));
