import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Asset } from 'expo-asset';
import { Dimensions } from 'react-native';

const FONTS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

/** Inter stands in for the phone's system font. Icons keep their font, which is set inline. */
export function installPreviewFont(): void {
  for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
    const fontFace = new FontFace('Inter', `url("${Asset.fromModule(font).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }

  const style = document.createElement('style');
  style.textContent = 'body :is([dir], input, textarea) { font-family: Inter, sans-serif; }';
  document.head.append(style);

  // A browser has no font scale. The large-text screenshots set one, for the layouts that depend on it.
  Dimensions.get('window').fontScale = Number(localStorage.getItem('featherline.preview-font-scale') ?? 1);
}
