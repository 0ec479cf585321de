import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type Tone } from '../../theme/theme';

interface GaugeProps {
  /** 0 to 100; null draws the empty track. */
  percent: number | null;
  tone?: Tone;
  size?: number;
}

/** Decorative: the figure beside it carries the value. */
export function Gauge({ percent, tone = 'accent', size = 34 }: GaugeProps) {
  const { colors, toneColors } = useTheme();
  const strokeWidth = size / 7;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = ((percent ?? 0) / 100) * circumference;
  const ringProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden style={[styles.startAtTop, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Circle {...ringProps} stroke={colors.border} />
        {arcLength > 0 && (
          <Circle
            {...ringProps}
            stroke={toneColors[tone]}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
