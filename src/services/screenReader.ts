import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  readonly isEnabled: () => Promise<boolean>;
  readonly announce: (message: string) => void;
}

export const deviceScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Without `queue`, iOS lets a toast or a focus change cut off the result.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
