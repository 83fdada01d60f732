import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useInterfaceLocale } from '../contexts/LocaleContext';
import { useTheme } from '../contexts/ThemeContext';
import { CalculatorScreen } from '../screens/Calculator/CalculatorScreen';
import { DeleteScreenDialog } from '../screens/Calculator/tabs/DeleteScreenDialog';
import { RenameScreenDialog } from '../screens/Calculator/tabs/RenameScreenDialog';
import { FullResultSheet } from '../screens/FullResult/FullResultSheet';
import { ClearHistoryDialog } from '../screens/History/ClearHistoryDialog';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { RecordActionsSheet } from '../screens/History/RecordActionsSheet';
import { TagDialog } from '../screens/History/TagDialog';
import { ListeningSheet } from '../screens/Listening/ListeningSheet';
import { VoiceExamplesSheet } from '../screens/Listening/VoiceExamplesSheet';
import { CellNameDialog } from '../screens/MemoryCells/CellNameDialog';
import { CellPickerSheet } from '../screens/MemoryCells/CellPickerSheet';
import { DeleteCellDialog } from '../screens/MemoryCells/DeleteCellDialog';
import { MemoryCellsScreen } from '../screens/MemoryCells/MemoryCellsScreen';
import { MaxFractionSheet } from '../screens/Settings/MaxFractionSheet';
import { VoiceLanguageSheet } from '../screens/Settings/VoiceLanguageSheet';
import { VoiceErrorSheet } from '../screens/VoiceError/VoiceErrorSheet';
import { FADE_OPTIONS, OVERLAY_OPTIONS, SCREEN_OPTIONS } from './screenOptions';

// Sheets and dialogs are routes, so the stack handles Back and screen-reader focus for all of them.
const RootStack = createStackNavigator({
  initialRouteName: 'Calculator',
  groups: {
    Screens: {
      screenOptions: SCREEN_OPTIONS,
      screens: {
        Calculator: CalculatorScreen,
        History: HistoryScreen,
        MemoryCells: MemoryCellsScreen,
      },
    },
    Overlays: {
      screenOptions: OVERLAY_OPTIONS,
      screens: {
        Listening: ListeningSheet,
        VoiceError: VoiceErrorSheet,
        VoiceExamples: VoiceExamplesSheet,
        VoiceLanguage: VoiceLanguageSheet,
        MaxFraction: MaxFractionSheet,
        FullResult: FullResultSheet,
        RenameScreen: RenameScreenDialog,
        DeleteScreen: DeleteScreenDialog,
        RecordActions: RecordActionsSheet,
        Tag: TagDialog,
        ClearHistory: ClearHistoryDialog,
        CellPicker: CellPickerSheet,
        CellName: CellNameDialog,
        DeleteCell: DeleteCellDialog,
      },
    },
  },
}).with(function RootStackNavigator({ Navigator }) {
  return <Navigator screenOptions={useReducedMotion() ? FADE_OPTIONS : undefined} />;
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation.
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const { direction } = useInterfaceLocale();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors.background, isDark],
  );
  return <Navigation theme={navigationTheme} direction={direction} />;
}
