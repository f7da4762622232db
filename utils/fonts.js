import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ...Ionicons.font,
};
