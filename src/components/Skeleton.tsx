import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { CARD_PADDING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { HStack, VStack } from './Stack';
import { TileGrid } from './TileGrid';

interface SkeletonProps {
  variant?: 'list' | 'details' | 'form' | 'card' | 'dashboard';
  /** The number of rows or fields. */
  rowCount?: number;
}

/** A pulsing outline of the content being loaded. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ variant = 'list', rowCount = variant === 'list' ? 7 : 3 }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);

  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      <VStack>
        {(variant === 'card' || variant === 'dashboard') && (
          <Card>
            <Block width="55%" height={16} />
            <Block width="70%" />
            <Block width="100%" height={96} />
          </Card>
        )}
        {variant === 'dashboard' && (
          <TileGrid>
            {rowIndexes.map((index) => (
              <Card key={index}>
                <Block width="100%" height={34} />
              </Card>
            ))}
          </TileGrid>
        )}
        {(variant === 'list' || variant === 'dashboard') && (
          <RowGroup>
            {rowIndexes.map((index) => (
              <ListRowOutline key={index} isWide={index % 2 === 0} />
            ))}
          </RowGroup>
        )}
        {variant === 'details' && (
          <RowGroup>
            {rowIndexes.map((index) => (
              <KeyValueOutline key={index} />
            ))}
          </RowGroup>
        )}
        {variant === 'form' && rowIndexes.map((index) => <FieldOutline key={index} />)}
      </VStack>
    </Animated.View>
  );
}

function ListRowOutline({ isWide }: { isWide: boolean }) {
  return (
    <HStack gap="md" style={styles.row}>
      <Block width={20} height={20} />
      <VStack gap="sm" flex={1}>
        <Block width={isWide ? '45%' : '32%'} height={14} />
        <Block width={isWide ? '75%' : '60%'} />
      </VStack>
      <Block width={52} height={14} />
    </HStack>
  );
}

function KeyValueOutline() {
  return (
    <HStack justify="space-between" style={styles.row}>
      <Block width="35%" height={16} />
      <Block width="25%" height={16} />
    </HStack>
  );
}

function FieldOutline() {
  return (
    <VStack gap="sm">
      <Block width="28%" height={14} />
      <Block width="100%" height={48} />
    </VStack>
  );
}

function Block({ width, height = 10 }: { width: DimensionValue; height?: number }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: 8, backgroundColor: colors.surfaceRaised }} />;
}

const styles = StyleSheet.create({
  row: { padding: CARD_PADDING },
});
