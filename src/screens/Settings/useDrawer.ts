import { useMemo, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/motion';

export interface Drawer {
  readonly isOpen: boolean;
  /** From 0 (closed) to 1 (open). */
  readonly progress: SharedValue<number>;
  readonly open: () => void;
  readonly close: () => void;
}

export function useDrawer(): Drawer {
  const [isOpen, setIsOpen] = useState(false);
  const progress = useSharedValue(0);
  const actions = useMemo(() => {
    function moveDrawer(shouldOpen: boolean): void {
      setIsOpen(shouldOpen);
      progress.set(withTiming(shouldOpen ? 1 : 0, { duration: DURATION_MS.slow }));
    }
    return { open: () => moveDrawer(true), close: () => moveDrawer(false) };
  }, [progress]);
  return { isOpen, progress, ...actions };
}
