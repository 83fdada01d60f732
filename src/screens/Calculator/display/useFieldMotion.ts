import { useMemo } from 'react';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../../constants/motion';

export interface FieldMotion {
  readonly offsetX: SharedValue<number>;
  readonly offsetY: SharedValue<number>;
  readonly shakeField: () => void;
  /** Moves the field up from the result's position. */
  readonly raiseResult: () => void;
}

const SHAKE_OFFSETS = [-10, 8, -6, 4, 0];
const RAISE_DISTANCE = 40;

export function useFieldMotion(): FieldMotion {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  return useMemo(
    () => ({
      offsetX,
      offsetY,
      shakeField() {
        const duration = DURATION_MS.slow / SHAKE_OFFSETS.length;
        offsetX.set(
          withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))),
        );
      },
      raiseResult() {
        offsetY.set(RAISE_DISTANCE);
        offsetY.set(withTiming(0, { duration: DURATION_MS.medium }));
      },
    }),
    [offsetX, offsetY],
  );
}
