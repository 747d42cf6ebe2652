import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorState } from '@/components/feedback/ErrorState';
import { ToastHost } from '@/components/feedback/ToastHost';
import { Screen } from '@/components/layout/Screen';
import { ViewerHost } from '@/components/pages/ViewerHost';
import { RecoveryNotice } from '@/features/library';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';

import { RootNavigator } from './RootNavigator';
import { StoresProvider } from './StoresProvider';
import { SystemThemeProvider } from './SystemThemeProvider';

const CRASH_ERROR = {
  summary: 'Something went wrong',
  advice: 'Your documents and your saved changes are safe.',
};

export function App({ services }: { services: Services }): ReactElement {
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
                  </ErrorBoundary>
                  <ViewerHost />
                  <ToastHost />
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
