import { describe, expect, test } from 'vitest';

import { avatarColors, darkColors, lightColors, tones } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted', 'primarySurface'].map((background) => [foreground, background]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(avatarColors)('an initial on %s meets WCAG AA', (background) => {
  expect(computeContrastRatio(lightColors.onBrand, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
