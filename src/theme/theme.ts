import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, getTint, lightColors, type Colors } from './colors';

export type Tone = 'default' | 'muted' | 'accent' | 'success' | 'warning' | 'danger';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  toneColors: Record<Tone, string>;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const { text, textMuted, accent, success, warning, danger } = colors;
  return {
    isDark,
    colors,
    toneColors: { default: text, muted: textMuted, accent, success, warning, danger },
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

/** The light theme's warning colour is a brown that turns grey as a tint, so that tint uses amber. */
export function useToneTint(tone: Tone): string {
  const { toneColors } = useTheme();
  return tone === 'warning' ? `${darkColors.warning}29` : getTint(toneColors[tone]);
}

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
