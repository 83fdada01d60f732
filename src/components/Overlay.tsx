import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval between the two taps of a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * The root of a sheet or dialog. It keeps screen-reader focus inside, and ignores the second tap
 * of a double tap on the control that opened it.
 */
export function Overlay({
  onEscape,
  children,
}: PropsWithChildren<{ readonly onEscape: () => void }>): ReactNode {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessibilityViewIsModal
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={styles.overlay}
    >
      {children}
      {!acceptsTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
