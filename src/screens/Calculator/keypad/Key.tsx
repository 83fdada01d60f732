import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AccentGradient } from '../../../components/AccentGradient';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { IconName } from '../../../constants/icons';
import { RADIUS } from '../../../constants/spacing';
import type { ThemeColors } from '../../../constants/themes';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_CONTROL_FONT_SCALE,
  type TextVariant,
} from '../../../constants/typography';
import { useHaptics } from '../../../hooks/useHaptics';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useStyles } from './Key.styles';
import { useKeyGesture } from './useKeyGesture';

export type KeyVariant =
  'digit' | 'operator' | 'clear' | 'function' | 'memory' | 'equals' | 'microphone';

interface KeyProps {
  readonly variant: KeyVariant;
  /** The spoken name. */
  readonly label: string;
  readonly symbol?: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
  readonly repeatsWhenHeld?: boolean;
}

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

const KEY_FACES: Readonly<
  Record<KeyVariant, { color: keyof ThemeColors; textVariant: TextVariant; iconSize: number }>
> = {
  digit: { color: 'text', textVariant: 'key', iconSize: 26 },
  operator: { color: 'accentText', textVariant: 'key', iconSize: 26 },
  clear: { color: 'danger', textVariant: 'key', iconSize: 26 },
  function: { color: 'secondaryText', textVariant: 'title', iconSize: 20 },
  memory: { color: 'secondaryText', textVariant: 'secondaryLabel', iconSize: 20 },
  equals: { color: 'onAccent', textVariant: 'key', iconSize: 26 },
  microphone: { color: 'onAccent', textVariant: 'key', iconSize: 28 },
};

export function Key({
  variant,
  label,
  symbol,
  icon,
  onPress,
  repeatsWhenHeld = false,
}: KeyProps): ReactNode {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const isCompact = useIsCompactWindow();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.3 * pressProgress.get(),
    transform: [{ scale: 1 - 0.06 * pressProgress.get() }],
  }));

  function pressKey(): void {
    playHaptic('key');
    onPress();
  }

  const gesture = useKeyGesture({
    testId: label,
    pressProgress,
    onPress: pressKey,
    onRepeat: repeatsWhenHeld ? onPress : undefined,
  });
  const { color, textVariant, iconSize } = KEY_FACES[variant];
  const keyRadius = isCompact || variant === 'function' ? RADIUS.card : RADIUS.key;
  const borderRadius = variant === 'microphone' ? RADIUS.pill : keyRadius;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={label}
        // VoiceOver activates a view through the tap event, and TalkBack through the action.
        onAccessibilityTap={pressKey}
        accessibilityActions={Platform.OS === 'android' ? ACTIVATE_ACTIONS : undefined}
        onAccessibilityAction={pressKey}
        style={[styles.target, isCompact && styles.compactTarget]}
      >
        <Animated.View style={[styles.face, styles[variant], { borderRadius }, pressStyle]}>
          {color === 'onAccent' && <AccentGradient borderRadius={borderRadius} />}
          {icon ? (
            <Icon name={icon} size={iconSize} color={color} />
          ) : (
            <Text
              variant={textVariant}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_CONTROL_FONT_SCALE}
              style={styles.symbol}
            >
              {symbol}
            </Text>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
