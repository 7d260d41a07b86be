import { type Colors, darkColors, lightColors } from '@featherline/shared';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

export { durations, radii, sizes, spacing, typography } from '@featherline/shared';

/** Keeps lines readable when a single pane fills a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useInputColorProps() {
  const colors = useColors();
  return {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS derives a translucent highlight from this colour; Android paints it behind the text as it is.
    selectionColor: Platform.OS === 'android' ? colors.primaryContainer : colors.primary,
  };
}

/** Returns a hook that gives the style sheet of the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
