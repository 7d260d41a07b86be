/** Design tokens for the app and the workspace. LOOK.md explains their use. */

export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  text: '#1E293B',
  textMuted: '#586779',
  border: '#E2E8F0',
  borderStrong: '#8594A8',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CCFBF1',
  primarySurface: '#F0FDFA',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  success: '#047857',
  successContainer: '#D1FAE5',
  info: '#6D28D9',
  infoContainer: '#EDE9FE',
  men: '#1D4ED8',
  menContainer: '#DBEAFE',
  women: '#BE123C',
  womenContainer: '#FFE4E6',
  gold: '#D97706',
  silver: '#7C8BA1',
  bronze: '#B4532A',
  brand: '#0F766E',
  brandDark: '#0B5A54',
  onBrand: '#FFFFFF',
  scrim: '#0F172A99',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#334155',
  text: '#F8FAFC',
  textMuted: '#A8B5C7',
  border: '#334155',
  borderStrong: '#64748B',
  primary: '#2DD4BF',
  onPrimary: '#0F172A',
  primaryContainer: '#134E48',
  primarySurface: '#0D3D38',
  danger: '#FCA5A5',
  dangerContainer: '#7F1D1D',
  warning: '#FCD34D',
  warningContainer: '#78350F',
  success: '#6EE7B7',
  successContainer: '#064E3B',
  info: '#C4B5FD',
  infoContainer: '#3B1A7A',
  men: '#93C5FD',
  menContainer: '#1E3A8A',
  women: '#FDA4AF',
  womenContainer: '#881337',
  scrim: '#000000A6',
};

/** Each tone is a foreground colour and the background that it is legible on. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  men: { foreground: 'men', background: 'menContainer' },
  women: { foreground: 'women', background: 'womenContainer' },
  brand: { foreground: 'onBrand', background: 'brandDark' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Backgrounds for an initial in `onBrand`. */
export const avatarColors = ['#0F766E', '#BE123C', '#1D4ED8', '#B45309', '#047857', '#475569', '#6D28D9'] as const;

export function getAvatarColor(name: string): string {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tag: 6, tile: 10, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 46 } as const;

export const breakpoints = { tablet: 768, fullSidebar: 1024 } as const;

export const durations = { fast: 150, normal: 250 } as const;

export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tag: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const;
