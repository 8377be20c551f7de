import Ionicons from '@expo/vector-icons/Ionicons';
import { FunnelDisplay_600SemiBold } from '@expo-google-fonts/funnel-display/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';

/** Imported cut by cut, so that the bundle holds no other font file. */
export const FONT_FILES = {
  ...Ionicons.font,
  FunnelDisplay_600SemiBold,
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
  Onest_700Bold,
  Rajdhani_700Bold,
};
