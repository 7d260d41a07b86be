import { type ColorName, type Colors, darkColors, lightColors, radii } from '@featherline/shared';
import {
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from '@mantine/core';

/** Every token is a CSS variable that follows the colour scheme, such as `--color-textMuted`. */
export function getColor(name: ColorName): string {
  return `var(--color-${name})`;
}

/** The app's button styles: `filled` (the default), `light`, `subtle`, `danger`, and `onBrand` on a teal block. */
const BUTTON_COLORS: Partial<Record<string, { color: string; background: string }>> = {
  filled: { color: getColor('onPrimary'), background: getColor('primary') },
  light: { color: getColor('primary'), background: getColor('surfaceMuted') },
  subtle: { color: getColor('textMuted'), background: 'transparent' },
  danger: { color: getColor('danger'), background: getColor('dangerContainer') },
  onBrand: { color: getColor('brand'), background: getColor('onBrand') },
};

const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = BUTTON_COLORS[input.variant];
  if (!colors) return defaultVariantColorsResolver(input);
  return { ...colors, hover: `color-mix(in srgb, ${colors.background}, ${getColor('text')} 6%)`, border: 'none' };
};

const FONT_FAMILY = '"Inter Variable", system-ui, sans-serif';

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  primaryColor: 'teal',
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  defaultRadius: 'md',
  radius: { sm: `${radii.tag}px`, md: `${radii.tile}px`, lg: `${radii.card}px`, xl: `${radii.sheet}px` },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.25', fontWeight: '800' },
      h2: { fontSize: '1rem', lineHeight: '1.4', fontWeight: '700' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.35', fontWeight: '600' },
    },
  },
  components: {
    Card: { defaultProps: { withBorder: true, radius: 'lg', padding: 'md' } },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 'lg', closeButtonProps: { 'aria-label': 'Close' } },
    },
    Drawer: { defaultProps: { position: 'right', padding: 'lg', closeButtonProps: { 'aria-label': 'Close' } } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Menu: { defaultProps: { shadow: 'md' } },
    SegmentedControl: { defaultProps: { radius: 'xl', withItemsBorders: false } },
  },
});

function buildSchemeVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textMuted,
    '--mantine-color-placeholder': colors.textMuted,
    '--mantine-color-error': colors.danger,
    '--mantine-color-disabled': colors.surfaceMuted,
    '--mantine-color-disabled-color': colors.borderStrong,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-hover': colors.surfaceMuted,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors.border,
    '--mantine-primary-color-contrast': colors.onPrimary,
    '--mantine-color-teal-filled': colors.primary,
    '--mantine-color-teal-filled-hover': colors.primary,
    '--mantine-color-teal-text': colors.primary,
    '--mantine-color-teal-outline': colors.primary,
    '--mantine-color-teal-light': colors.primaryContainer,
    '--mantine-color-teal-light-color': colors.primary,
  };
}

/** Mantine's components draw their greys from the `gray` palette in light mode and from `dark` in dark mode. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    ...buildSchemeVariables(lightColors),
    '--mantine-color-gray-0': lightColors.background,
    '--mantine-color-gray-1': lightColors.surfaceMuted,
    '--mantine-color-gray-2': lightColors.border,
    '--mantine-color-gray-3': lightColors.border,
    '--mantine-color-gray-4': lightColors.borderStrong,
    '--mantine-color-gray-7': lightColors.textMuted,
  },
  dark: {
    ...buildSchemeVariables(darkColors),
    '--mantine-color-dark-0': darkColors.text,
    '--mantine-color-dark-1': darkColors.textMuted,
    '--mantine-color-dark-2': darkColors.textMuted,
    '--mantine-color-dark-3': darkColors.borderStrong,
    '--mantine-color-dark-4': darkColors.border,
    '--mantine-color-dark-5': darkColors.surfaceMuted,
    '--mantine-color-dark-6': darkColors.surface,
    '--mantine-color-dark-7': darkColors.background,
    '--mantine-color-dark-8': darkColors.background,
  },
});
