import { View } from 'react-native';
import { getTint } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Text } from './Text';

/** The leading element of a row for a numbered object, such as a VLAN or a session. */
export function NumberBadge({ value }: { value: number | string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="footnote" weight="semibold" tone="accent" isMono>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 46,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: 10,
    backgroundColor: getTint(colors.accent),
  },
}));
