import { COLORS, getTintedSurface } from '@/theme/colors';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'firstTrimester',
  'secondTrimester',
  'thirdTrimester',
  'term',
  'postTerm',
  'warning',
  'error',
];

function toChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(toChannels(color)) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(COLORS))('in the %s scheme', (_scheme, colors) => {
  describe.each(TEXT_COLORS)('%s', (name) => {
    test.each(SURFACES)('is legible on %s', (surface) => {
      expect(calculateContrast(colors[name], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test('is legible on its own tinted surface', () => {
      expect(
        calculateContrast(colors[name], getTintedSurface(colors, name)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each(['primary', 'primaryHighlight', 'error'])('onPrimary is legible on %s', (name) => {
    expect(calculateContrast(colors.onPrimary, colors[name])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
