import type { ViewStyle } from 'react-native';

/**
 * For expressions, numbers and the keypad, which run left to right in every language. It is a plain
 * object because react-native-web's `StyleSheet.create` rejects `direction`.
 */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };
