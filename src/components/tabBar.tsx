import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';
import { Icon } from './Icon';

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** Returns the `screenOptions` of a bottom tab navigator. */
export function useTabBarOptions() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fontFamilies.sans.medium, fontSize: 11, lineHeight: 15 },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      elevation: 0,
    },
  } as const;
}

/** Returns the `tabBarIcon` option of one tab. */
export function createTabBarIcon(icon: LucideIcon) {
  return function TabBarIcon({ color }: { color: string }) {
    return <Icon icon={icon} color={color} size={24} />;
  };
}
