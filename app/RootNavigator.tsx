import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { EditorScreen } from '@/features/editor';
import { ExportHistoryScreen, ExportPreviewScreen, ExportScreen } from '@/features/export';
import { ImportProvider, LibraryScreen } from '@/features/library';
import {
  DetectScreen,
  FindSimilarScreen,
  NewVersionScreen,
  PasteListScreen,
  PickHeadingScreen,
  ReviewScreen,
} from '@/features/outlineImport';
import { ValidationScreen } from '@/features/validation';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { RootStackParamList } from '@/types/navigation';

import { getLaunchState } from './getLaunchState';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With Metro's inline requires, `getComponent` evaluates a screen's code when it first opens. */
export function RootNavigator(): ReactElement {
  const { storage } = useServices();
  const { library } = useStores();
  const { isDark, colors } = useTheme();
  const [launchState] = useState(() => getLaunchState(storage, library.getState().drafts));
  const navigationTheme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { ...colors, notification: colors.error },
  };

  return (
    <NavigationContainer theme={navigationTheme} initialState={launchState}>
      <ImportProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
          <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
          <Stack.Screen name="Validation" getComponent={() => ValidationScreen} />
          <Stack.Screen name="PasteList" getComponent={() => PasteListScreen} />
          <Stack.Screen name="Detect" getComponent={() => DetectScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="PickHeading" getComponent={() => PickHeadingScreen} />
          <Stack.Screen name="FindSimilar" getComponent={() => FindSimilarScreen} />
          <Stack.Screen name="NewVersion" getComponent={() => NewVersionScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="ExportHistory" getComponent={() => ExportHistoryScreen} />
          <Stack.Screen name="ExportPreview" getComponent={() => ExportPreviewScreen} />
        </Stack.Navigator>
      </ImportProvider>
    </NavigationContainer>
  );
}
