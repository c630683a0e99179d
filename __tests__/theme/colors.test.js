import { COLORS, GRADIENTS } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'amber', 'blue', 'green', 'red', 'violet', 'muted'];
const TILE_GRADIENT_NAMES = ['amber', 'blue', 'green', 'violet'];
const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onRed', 'red'],
  ['white', 'alert'],
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['ink', `${tone}Tint`],
  ]),
  ...['ink', ...TONES].flatMap(tone => [
    [tone, 'card'],
    [tone, 'background'],
  ]),
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

// Luminance is convex between two stops, so no point of a gradient is lighter than both.
describe.each(TILE_GRADIENT_NAMES)('%s tile gradient', name => {
  it.each(GRADIENTS[name])('meets WCAG AA for white on the stop %s', stop => {
    expect(getContrastRatio(COLORS.light.white, stop)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
