import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './theme';
import { fontFamilies } from './typography';

const fonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.sans.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.sans.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.sans.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.sans.semibold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
