import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Interface names as chips that open each one's detail. */
export function InterfaceLinks({ interfaceNames }: { interfaceNames: readonly string[] }) {
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <TileGrid>
      {interfaceNames.map((interfaceName) => (
        <Touchable
          key={interfaceName}
          style={styles.chip}
          onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
        >
          <Text variant="footnote" weight="medium" tone="accent" isMono>
            {abbreviateInterfaceName(interfaceName)}
          </Text>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
