import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, COLORS, type ColorScheme } from '@/theme/colors';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext<ColorScheme | undefined>(undefined);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={colorScheme}>{children}</ThemeContext>;
}

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = useRequiredContext(ThemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useRequiredContext(ThemeContext)];
  };
}
