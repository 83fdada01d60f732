import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { DURATION_MS } from '../../constants/motion';
import { RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
/** A flick counts as the distance that it would travel in this time. */
const FLICK_PROJECTION_SECONDS = 0.08;

interface SwipeToDeleteProps {
  readonly onDelete: () => void;
  /** `isMoving` is true from the start of a swipe until the row is back at rest. */
  readonly children: (isMoving: boolean) => ReactNode;
}

/** Slides its content away on a swipe in either direction, collapses, then calls `onDelete`. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isMoving, setIsMoving] = useState(false);
  const offsetX = useSharedValue(0);
  const rowHeight = useSharedValue(0);
  const collapseProgress = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .withTestId('history-row-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsMoving, true))
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const projectedDistance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      if (!isSuccessful || Math.abs(projectedDistance) < DELETE_DISTANCE) {
        offsetX.set(
          withTiming(0, { duration: DURATION_MS.fast }, () => scheduleOnRN(setIsMoving, false)),
        );
        return;
      }
      offsetX.set(withTiming(Math.sign(projectedDistance) * width, { duration: DURATION_MS.fast }));
      collapseProgress.set(
        withTiming(1, { duration: DURATION_MS.slow }, () => scheduleOnRN(onDelete)),
      );
    });

  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: -rowHeight.get() * collapseProgress.get(),
  }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() === 0 ? 0 : 1 }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
      style={[styles.row, collapseStyle]}
    >
      <View>
        <Animated.View style={[styles.background, backgroundStyle]}>
          <Icon name="trash" color="onDanger" />
          <Icon name="trash" color="onDanger" />
        </Animated.View>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <Animated.View style={slideStyle}>{children(isMoving)}</Animated.View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, overflow: 'hidden' },
  background: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));
