import { PALETTES } from './palettes';

const SURFACES = ['bg', 'surface', 'sunken'];
const TINTS = ['lowTint', 'okTint', 'highTint'];

const TEXT_BACKGROUNDS = {
  text: [...SURFACES, ...TINTS],
  textMuted: SURFACES,
  primary: [...SURFACES, ...TINTS],
  onPrimary: ['primary'],
  onHero: ['hero'],
  onHeroMuted: ['hero'],
  onAction: ['action'],
  low: ['bg', 'surface', 'lowTint'],
  ok: ['bg', 'surface', 'okTint'],
  high: ['bg', 'surface', 'highTint'],
  danger: ['bg', 'surface'],
  surface: ['danger', 'text'],
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minRatio, palette, backgroundsByToken) {
  return Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(palette[token], palette[background]) < minRatio)
      .map((background) => `${token} on ${background}`),
  );
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['lightHighContrast', 7],
  ['darkHighContrast', 7],
])('%s palette', (name, minTextRatio) => {
  test(`text has a contrast ratio of at least ${minTextRatio}`, () => {
    expect(findPairsBelow(minTextRatio, PALETTES[name], TEXT_BACKGROUNDS)).toEqual([]);
  });

  test('outlines have a contrast ratio of at least 3', () => {
    expect(findPairsBelow(3, PALETTES[name], { outline: SURFACES })).toEqual([]);
  });
});
