import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/metrics';

interface TileGridProps {
  /** At the default text size; enlarged text reduces it. */
  columnCount?: number;
  children: ReactNode;
}

export function TileGrid({ columnCount = 3, children }: TileGridProps) {
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // Rounded down, because a row that sums to just over 100% wraps.
  const widthPercent = Math.floor(10_000 / scaledColumnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
