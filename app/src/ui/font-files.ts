import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { FONTS } from './theme';

/** By font family. Metro resolves each file to an asset id on a phone, and to a URL in a browser. */
export const FONT_FILES: Record<string, number | string> = {
  [FONTS.regular]: Lexend_400Regular,
  [FONTS.semibold]: Lexend_600SemiBold,
};
