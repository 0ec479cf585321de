import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { HStack } from '../Stack';
import { Text } from '../Text';
import type { PortAppearance } from './portAppearance';
import { PortFace } from './PortFace';

export function PortLegend({ entries }: { entries: readonly (PortAppearance & { label: string })[] }) {
  return (
    <HStack canWrap style={styles.legend}>
      {entries.map((entry) => (
        <HStack key={entry.label} gap="xs">
          <View aria-hidden style={styles.swatch}>
            <PortFace size="compact" appearance={entry} />
          </View>
          <Text variant="footnote" tone="muted">
            {entry.label}
          </Text>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  // Port colours are chosen for the dark chassis, and the lightest would vanish on a light screen.
  swatch: { width: 22, padding: 1, borderRadius: 4, backgroundColor: fixedColors.chassis },
});
