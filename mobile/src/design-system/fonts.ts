import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

/** The argument of expo-font's `useFonts`. It includes the icon font, so no icon renders late. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.extrabold]: Inter_800ExtraBold,
  ...Ionicons.font,
};
