import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createThemedStyles, type Tone } from '../../theme/theme';
import { Text } from '../Text';
import { getMaxValue, type ChartValues } from './chartPaths';
import { SeriesPath } from './SeriesPath';

interface AreaChartProps {
  /** The accessibility label. */
  label: string;
  /** Drawn on one scale. Only the first is filled, so that it does not hide the second. */
  series: readonly { values: ChartValues; tone: Tone }[];
  /** Fixes the scale, such as 100 for a percentage. */
  maxValue?: number;
  height?: number;
}

export function AreaChart({ label, series, maxValue, height = 72 }: AreaChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const hasLine = series.some(({ values }) => values.filter((value) => value !== null).length > 1);
  const bounds = { width, height, maxValue: maxValue ?? getMaxValue(series.flatMap(({ values }) => values)) };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ minHeight: height }, !hasLine && styles.empty]}
    >
      {hasLine ? (
        <Svg width={width} height={height}>
          {series.map(({ values, tone }, index) => (
            <SeriesPath key={index} values={values} bounds={bounds} tone={tone} isFilled={index === 0} />
          ))}
        </Svg>
      ) : (
        <Text variant="footnote" tone="muted" align="center">
          {t('components.chart.collecting')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { justifyContent: 'center', borderRadius: 8, backgroundColor: colors.background },
}));
