import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '../constants/spacing';

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
