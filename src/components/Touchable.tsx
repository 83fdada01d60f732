import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface CustomAction {
  readonly name: string;
  readonly label: string;
  readonly onPerform: () => void;
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Screen-reader equivalents of the swipes and long presses on this control. */
  readonly customActions?: readonly CustomAction[];
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.6 };

/** A pressable that dims while it is pressed. Its role defaults to `button`. */
export function Touchable({ style, customActions, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityActions={customActions?.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        customActions?.find(({ name }) => name === nativeEvent.actionName)?.onPerform()
      }
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
