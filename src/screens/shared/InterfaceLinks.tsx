import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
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
    <HStack gap="sm" canWrap>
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
    </HStack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: 80,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
