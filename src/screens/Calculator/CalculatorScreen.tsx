import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { LEFT_TO_RIGHT } from '../../constants/direction';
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
        <View style={[LEFT_TO_RIGHT, styles.body, isCompact && styles.compactBody]}>
          <Display commands={commands} fieldMotion={fieldMotion} />
          <Keypad commands={commands} />
        </View>
      </Screen>
      <KeepAwake />
    </SettingsDrawer>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  compactBody: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
