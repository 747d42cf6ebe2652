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
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Validation" component={ValidationScreen} />
          <Stack.Screen name="PasteList" component={PasteListScreen} />
          <Stack.Screen name="Detect" component={DetectScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="PickHeading" component={PickHeadingScreen} />
          <Stack.Screen name="FindSimilar" component={FindSimilarScreen} />
          <Stack.Screen name="NewVersion" component={NewVersionScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="ExportHistory" component={ExportHistoryScreen} />
          <Stack.Screen name="ExportPreview" component={ExportPreviewScreen} />
        </Stack.Navigator>
      </ImportProvider>
    </NavigationContainer>
  );
}
