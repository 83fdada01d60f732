import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../../constants/motion';

interface KeyGestureOptions {
  readonly testId: string;
  /** Set to 1 while a finger is on the key. */
  readonly pressProgress: SharedValue<number>;
  readonly onPress: () => void;
  /** Called repeatedly while the key is held; without it, a held key acts on release. */
  readonly onRepeat?: () => void;
}

const MAX_PRESS_DURATION_MS = 10_000;
/** A held key stops repeating when the finger leaves it, not when the finger drifts. */
const MAX_HOLD_DRIFT = 100;
const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

function createRepeater(): { start: (action: () => void) => void; stop: () => void } {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    start(action) {
      timer = setInterval(action, REPEAT_INTERVAL_MS);
    },
    stop: () => clearInterval(timer),
  };
}

/**
 * Each key has its own native gesture. React Native's responder serves one finger at a time, so it
 * would drop a key that goes down before the previous one is released. The key also dips on the UI
 * thread, even while JavaScript is busy.
 */
export function useKeyGesture({
  testId,
  pressProgress,
  onPress,
  onRepeat,
}: KeyGestureOptions): TapGesture | ComposedGesture {
  const [repeater] = useState(createRepeater);
  const stopRepeating = repeater.stop;
  useEffect(() => stopRepeating, [stopRepeating]);

  const dipKey = (): void => {
    'worklet';
    pressProgress.set(1);
  };
  const raiseKey = (): void => {
    'worklet';
    pressProgress.set(withTiming(0, { duration: DURATION_MS.fast }));
  };

  const tapGesture = Gesture.Tap()
    .withTestId(`${testId}-tap`)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onStart(() => scheduleOnRN(onPress));
  if (onRepeat === undefined) return tapGesture.onBegin(dipKey).onFinalize(raiseKey);

  const startRepeating = (): void => {
    onPress();
    repeater.start(onRepeat);
  };
  const holdGesture = Gesture.LongPress()
    .withTestId(`${testId}-hold`)
    .minDuration(REPEAT_DELAY_MS)
    .maxDistance(MAX_HOLD_DRIFT)
    .onBegin(dipKey)
    .onStart(() => scheduleOnRN(startRepeating))
    .onFinalize(() => {
      raiseKey();
      scheduleOnRN(stopRepeating);
    });
  return Gesture.Race(holdGesture, tapGesture);
}
