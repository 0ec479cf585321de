import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Tone } from '../../theme/theme';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { getMaxValue, type ChartValues } from './chartPaths';
import { SeriesPath } from './SeriesPath';

const NARROW_LAYOUT_SCALE = 0.6;

interface SparklineProps {
  values: ChartValues;
  tone?: Tone;
  width?: number;
  height?: number;
}

/** Decorative: the figure beside it carries the value. */
export function Sparkline({ values, tone = 'accent', width = 52, height = 20 }: SparklineProps) {
  const scaledWidth = useIsNarrowLayout() ? Math.round(width * NARROW_LAYOUT_SCALE) : width;
  return (
    <View aria-hidden>
      <Svg width={scaledWidth} height={height}>
        <SeriesPath
          values={values}
          bounds={{ width: scaledWidth, height, maxValue: getMaxValue(values) }}
          tone={tone}
          isFilled
        />
      </Svg>
    </View>
  );
}
