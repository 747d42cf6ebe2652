import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { EditorScreen } from '@/features/editor';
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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Validation" component={ValidationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
