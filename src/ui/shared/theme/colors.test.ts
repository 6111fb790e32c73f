import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TEXT_ON_SURFACE = [
  ['text', 'control'],
  ['muted', 'background'],
  ['muted', 'control'],
  ['muted', 'primaryTint'],
  ['primary', 'background'],
  ['primary', 'primaryTint'],
  ['accent', 'accentTint'],
  ['live', 'background'],
  ['live', 'liveTint'],
  ['onPrimary', 'primary'],
  ['onHeroMuted', 'heroStart'],
];

function parseChannels(color) {
  return color.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);
}

/** The WCAG relative luminance of `color` drawn over `baseColor`. */
function computeLuminance(color, baseColor) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseChannels(baseColor)
    .map((base, index) => alpha * channels[index] + (1 - alpha) * base)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ dark: DARK_COLORS, light: LIGHT_COLORS }))(
  '%s theme',
  (_name, colors) => {
    test.each(TEXT_ON_SURFACE)(
      '%s on %s has a contrast of at least 4.5',
      (textName, surfaceName) => {
        const levels = [textName, surfaceName].map(
          name => computeLuminance(colors[name], colors.card) + 0.05,
        );

        expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
