// Each weight is imported by its subpath. A package's index would ship every weight.
import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.display]: Fraunces_700Bold,
  [FONTS.regular]: DMSans_400Regular,
  [FONTS.medium]: DMSans_500Medium,
  [FONTS.bold]: DMSans_700Bold,
  ...Ionicons.font,
};
