import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SystemBars } from './components/SystemBars';
import { ToastHost } from './components/ToastHost';
import { LocaleProvider, useInterfaceLocale } from './contexts/LocaleContext';
import { ServicesContext } from './contexts/ServicesContext';
import { StoresProvider } from './contexts/StoresContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useStorageNotice } from './hooks/useStorageNotice';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/Crash/ErrorBoundary';
import type { Services } from './services';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

// The splash screen stays until the first frame in the stored theme has been laid out.
void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactNode {
  const { colors } = useTheme();
  const { direction } = useInterfaceLocale();
  useStorageNotice();
  return (
    <GestureHandlerRootView
      onLayout={() => SplashScreen.hide()}
      style={{ flex: 1, direction, backgroundColor: colors.background }}
    >
      <SystemBars />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

export function App({ services }: { readonly services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <LocaleProvider>
          <StoresProvider>
            <ThemeProvider>
              <ToastProvider>
                {(areFontsLoaded || fontError !== null) && <AppContent />}
              </ToastProvider>
            </ThemeProvider>
          </StoresProvider>
        </LocaleProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
