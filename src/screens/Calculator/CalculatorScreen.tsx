import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/spacing';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { SettingsDrawer } from '../Settings/SettingsDrawer';
import { useDrawer } from '../Settings/useDrawer';
import { Display } from './display/Display';
import { useFieldMotion } from './display/useFieldMotion';
import { KeepAwake } from './KeepAwake';
import { Keypad } from './keypad/Keypad';
import { Toolbar } from './Toolbar';
import { useCalculatorCommands } from './useCalculatorCommands';

export function CalculatorScreen(): ReactNode {
  const drawer = useDrawer();
  const fieldMotion = useFieldMotion();
  const commands = useCalculatorCommands(fieldMotion);
  const isCompact = useIsCompactWindow();
  return (
    <SettingsDrawer drawer={drawer}>
      <Screen>
        <Toolbar onOpenSettings={drawer.open} />
        <View style={[styles.body, isCompact && styles.compactBody]}>
          <Display commands={commands} fieldMotion={fieldMotion} />
          <Keypad commands={commands} />
        </View>
      </Screen>
      <KeepAwake />
    </SettingsDrawer>
  );
}

const styles = StyleSheet.create({
  // Expressions, numbers and the keypad run left to right in every language.
  body: {
    flex: 1,
    direction: 'ltr',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  compactBody: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
