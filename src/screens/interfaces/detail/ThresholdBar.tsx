import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatOpticalValue } from '../../../lib/format/formatOpticalValue';
import type { OpticalMeasurement } from '../../../lib/model/optics';
import { darkColors } from '../../../theme/colors';
import { CARD_PADDING, radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

/** The width of each alarm zone, relative to the range between the alarm thresholds. */
const ALARM_ZONE_FRACTION = 0.1;
const MARKER_SIZE = 14;

/** Marks a reading between its thresholds. Renders nothing unless the transceiver reports all four. */
export function ThresholdBar({ measurement: { quantity, reading } }: { measurement: OpticalMeasurement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, lowAlarm, lowWarning, highWarning, highAlarm } = reading;
  if (lowAlarm === null || lowWarning === null || highWarning === null || highAlarm === null) return null;
  if (highAlarm <= lowAlarm) return null;

  const alarmSpan = (highAlarm - lowAlarm) * ALARM_ZONE_FRACTION;
  const totalSpan = highAlarm - lowAlarm + 2 * alarmSpan;
  const markerFraction = Math.min(1, Math.max(0, (value - lowAlarm + alarmSpan) / totalSpan));
  // The light theme's status colours are tuned for text, and are hard to tell apart as thin fills.
  const zones = [
    { span: alarmSpan, color: darkColors.danger },
    { span: lowWarning - lowAlarm, color: darkColors.warning },
    { span: highWarning - lowWarning, color: darkColors.success },
    { span: highAlarm - highWarning, color: darkColors.warning },
    { span: alarmSpan, color: darkColors.danger },
  ];

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        {zones.map(({ span, color }, index) => (
          <View key={index} style={[styles.zone, { flexGrow: Math.max(0, span), backgroundColor: color }]} />
        ))}
        <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
      </View>
      <Text variant="caption" tone="muted">
        {t('portDetail.optics.normalRange', {
          low: formatOpticalValue(quantity, lowWarning),
          high: formatOpticalValue(quantity, highWarning),
        })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs, paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  zone: { height: 5, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
