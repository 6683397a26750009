export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F2F5F1',
  surface: '#FCFEFB',
  surfaceVariant: '#E9F0EA',
  outline: '#D9E3DB',
  text: '#14201B',
  textSecondary: '#55645D',
  primary: '#386857',
  primaryHighlight: '#4C7868',
  onPrimary: '#FFFFFF',
  firstTrimester: '#2A6597',
  secondTrimester: '#2B6E5C',
  thirdTrimester: '#6F4CA0',
  term: '#87570E',
  postTerm: '#B02E26',
  warning: '#87570E',
  error: '#B02E26',
  shadow: '#14201B',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0D1210',
  surface: '#151D19',
  surfaceVariant: '#1D2A24',
  outline: '#29382F',
  text: '#F1F6F3',
  textSecondary: '#9FB0A7',
  primary: '#86C4AA',
  primaryHighlight: '#98CDB6',
  onPrimary: '#0B1712',
  firstTrimester: '#8DBDEA',
  secondTrimester: '#7CCDB2',
  thirdTrimester: '#C3A8F2',
  term: '#E6BC6C',
  postTerm: '#FF8F85',
  warning: '#E6BC6C',
  error: '#FF8F85',
  shadow: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The logo keeps these colours in both schemes. */
export const LOGO_COLORS = {
  background: lightColors.primary,
  foreground: lightColors.background,
  accent: darkColors.term,
};

const TINT_OPACITY = 0.13;

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/**
 * The background for text in the colour `name`: its tint over `surface`, as an opaque colour.
 * A translucent tint would lose contrast on the darker backgrounds.
 */
export function getTintedSurface(colors: Colors, name: ColorName): string {
  const channels = [1, 3, 5].map((index) => {
    const readChannel = (color: string) => parseInt(color.slice(index, index + 2), 16);
    const base = readChannel(colors.surface);
    return formatChannel(base + (readChannel(colors[name]) - base) * TINT_OPACITY);
  });
  return `#${channels.join('')}`;
}

/** `color` must be `#RRGGBB`. */
export function createTint(color: string, opacity = TINT_OPACITY): string {
  return `${color}${formatChannel(opacity * 255)}`;
}
