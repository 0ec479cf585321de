import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Card } from './Card';
import { Text } from './Text';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface StatTileProps {
  value: string;
  label: string;
  /** A Gauge or an Icon. */
  graphic?: ReactNode;
  onPress?: () => void;
}

export function StatTile({ value, label, graphic, onPress }: StatTileProps) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card gap="sm" onPress={onPress} style={[styles.tile, !isNarrowLayout && styles.horizontal]}>
      {graphic && <View style={styles.graphic}>{graphic}</View>}
      <View style={styles.text}>
        <Text variant="headline">{value}</Text>
        <Text variant="footnote" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  graphic: { minHeight: 34, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
