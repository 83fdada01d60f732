import type { StackNavigationOptions } from '@react-navigation/stack';

import { DURATION_MS } from '../constants/motion';
import { SPACING } from '../constants/spacing';

const FADE_SPEC = { animation: 'timing', config: { duration: DURATION_MS.medium } } as const;

// A cross-fade has no movement, so it also suits the reduced-motion setting.
export const FADE_OPTIONS: StackNavigationOptions = {
  animation: 'fade',
  transitionSpec: { open: FADE_SPEC, close: FADE_SPEC },
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
};

const SHARED_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  title: 'Sayquals',
  cardStyle: { flex: 1 },
};

export const SCREEN_OPTIONS: StackNavigationOptions = {
  ...SHARED_OPTIONS,
  // On iOS a detached calculator cannot take focus back, and would lose its caret.
  detachPreviousScreen: false,
  // iOS swipe-back starts only in the screen margin, clear of the swipeable history rows.
  gestureResponseDistance: SPACING.lg,
};

export const OVERLAY_OPTIONS: StackNavigationOptions = {
  ...SHARED_OPTIONS,
  ...FADE_OPTIONS,
  presentation: 'transparentModal',
  gestureEnabled: false,
};
