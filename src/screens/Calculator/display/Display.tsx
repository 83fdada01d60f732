import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../../../constants/motion';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useInterfaceLocale } from '../../../contexts/LocaleContext';
import { getSourceExpression } from '../../../domain/editor';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useElementSize } from '../../../hooks/useElementSize';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useActiveScreen } from '../../../hooks/useStoredState';
import type { CalculatorCommands } from '../useCalculatorCommands';
import { Caption } from './Caption';
import { ExpressionField } from './ExpressionField';
import { LiveResult } from './LiveResult';
import type { FieldMotion } from './useFieldMotion';
import { VoiceHint } from './VoiceHint';

interface DisplayProps {
  readonly commands: CalculatorCommands;
  readonly fieldMotion: FieldMotion;
}

const SLIDE_DISTANCE = 64;
/** Height kept for the caption and one line of the expression. */
const RESERVED_HEIGHT = 46;

/** Slides the content in from the side of the tab that became active. */
function useSlideStyle(position: number): ReturnType<typeof useAnimatedStyle> {
  const { direction } = useInterfaceLocale();
  const slideProgress = useSharedValue(0);
  const previousPosition = useRef(position);

  useLayoutEffect(() => {
    const step = Math.sign(position - previousPosition.current);
    previousPosition.current = position;
    if (step === 0) return;
    slideProgress.set(direction === 'rtl' ? -step : step);
    slideProgress.set(withTiming(0, { duration: DURATION_MS.medium }));
  }, [position, direction, slideProgress]);

  return useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(slideProgress.get()),
    transform: [{ translateX: slideProgress.get() * SLIDE_DISTANCE }],
  }));
}

export const Display = memo(function Display({ commands, fieldMotion }: DisplayProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const screen = useActiveScreen();
  const slideStyle = useSlideStyle(screen.position);
  const window = useWindowDimensions();
  const [size, handleLayout] = useElementSize({
    width: window.width * 0.8,
    height: window.height * 0.2,
  });
  const isEmpty = screen.expression === '' && screen.unrecognizedTranscript === null;

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <Animated.View onLayout={handleLayout} style={[styles.content, slideStyle]}>
        {isEmpty ? <VoiceHint /> : <Caption screen={screen} />}
        <ExpressionField
          screen={screen}
          width={size.width}
          commands={commands}
          fieldMotion={fieldMotion}
        />
        <LiveResult
          expression={getSourceExpression(screen)}
          isUnrecognized={screen.unrecognizedTranscript !== null}
          maxSize={{ width: size.width, height: size.height - RESERVED_HEIGHT }}
        />
      </Animated.View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  compactCard: { marginTop: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { flex: 1 },
}));
