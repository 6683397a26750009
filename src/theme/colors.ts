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

/** `color` must be `#RRGGBB`. */
export function createTint(color: string, opacity = TINT_OPACITY): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return `${color}${alphaHex.padStart(2, '0')}`;
}
