import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_500Medium_Italic } from '@expo-google-fonts/inter/500Medium_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_800ExtraBold_Italic } from '@expo-google-fonts/inter/800ExtraBold_Italic';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/app/App';
import { FONT_FAMILY } from '@/constants/theme';

import { createDevServices } from './createDevServices';

/** A native build embeds these. Expo Go and a browser have to load them. */
const FONTS = {
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.mediumItalic]: Inter_500Medium_Italic,
  [FONT_FAMILY.semiBold]: Inter_600SemiBold,
  [FONT_FAMILY.bold]: Inter_700Bold,
  [FONT_FAMILY.extraBold]: Inter_800ExtraBold,
  [FONT_FAMILY.extraBoldItalic]: Inter_800ExtraBold_Italic,
  [FONT_FAMILY.icons]: MaterialIcons.font.material as number,
};

const servicesPromise = createDevServices();

export function DevApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (fontError !== null) throw fontError;
  if (!areFontsLoaded) return null;
  return (
    <Suspense>
      <AppWithDevServices />
    </Suspense>
  );
}

function AppWithDevServices(): ReactElement {
  return <App services={use(servicesPromise)} />;
}
