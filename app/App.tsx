import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_500Medium_Italic } from '@expo-google-fonts/inter/500Medium_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_800ExtraBold_Italic } from '@expo-google-fonts/inter/800ExtraBold_Italic';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorState } from '@/components/feedback/ErrorState';
import { ToastHost } from '@/components/feedback/ToastHost';
import { Screen } from '@/components/layout/Screen';
import { RecoveryNotice } from '@/features/library';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';

import { RootNavigator } from './RootNavigator';
import { StoresProvider } from './StoresProvider';
import { SystemThemeProvider } from './SystemThemeProvider';

const FONTS = {
  Inter_500Medium,
  Inter_500Medium_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_800ExtraBold_Italic,
  ...MaterialIcons.font,
};

const CRASH_ERROR = {
  summary: 'Something went wrong',
  advice: 'Your documents and your saved changes are safe.',
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SystemThemeProvider>
            <ServicesContext value={services}>
              <ErrorBoundary renderFallback={renderCrashScreen}>
                <StoresProvider>
                  {/* The stores outlive a crash of a screen, so unsaved edits are still saved. */}
                  <ErrorBoundary renderFallback={renderCrashScreen}>
                    <RootNavigator />
                    <RecoveryNotice />
                    <ToastHost />
                  </ErrorBoundary>
                </StoresProvider>
              </ErrorBoundary>
            </ServicesContext>
          </SystemThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function renderCrashScreen(retry: () => void): ReactElement {
  return (
    <Screen>
      <ErrorState error={CRASH_ERROR} onRetry={retry} />
    </Screen>
  );
}
