import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from './theme';

/** The argument of `useFonts`. Subpath imports keep the other weights out of the bundle. */
export const FONT_ASSETS = {
  [fontFamilies.sans]: SpaceGrotesk_400Regular,
  [fontFamilies.sansSemibold]: SpaceGrotesk_600SemiBold,
  [fontFamilies.sansBold]: SpaceGrotesk_700Bold,
  [fontFamilies.mono]: JetBrainsMono_400Regular,
  [fontFamilies.monoBold]: JetBrainsMono_700Bold,
  ...Ionicons.font,
};
