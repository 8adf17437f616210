import { THEMES } from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TINTED_COLORS = ['primary', 'copper', 'blue', 'violet', 'warning', 'error'];
const TEXT_COLORS = ['text', 'textSecondary', ...TINTED_COLORS];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'primaryContainer'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...TINTED_COLORS.map((color) => [color, `${color}Container`]),
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test('the contrast of black on white is 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(['light', 'dark'])('every text colour of the %s theme has 4.5:1 contrast', (scheme) => {
  const { colors } = THEMES[scheme];
  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
