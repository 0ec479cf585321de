import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Zone, ZoneBar } from '../../../components/charts/ZoneBar';
import { Text } from '../../../components/Text';
import { formatOpticalValue } from '../../../lib/format/formatOpticalValue';
import type { OpticalMeasurement } from '../../../lib/model/optics';
import { CARD_PADDING, spacing } from '../../../theme/metrics';

/** The width of each alarm zone, relative to the range between the alarm thresholds. */
const ALARM_ZONE_FRACTION = 0.1;

/** Marks a reading between its thresholds. Renders nothing unless the transceiver reports all four. */
export function ThresholdBar({ measurement: { quantity, reading } }: { measurement: OpticalMeasurement }) {
  const { t } = useTranslation();
  const { value, lowAlarm, lowWarning, highWarning, highAlarm } = reading;
  if (lowAlarm === null || lowWarning === null || highWarning === null || highAlarm === null) return null;
  if (highAlarm <= lowAlarm) return null;

  const alarmSpan = (highAlarm - lowAlarm) * ALARM_ZONE_FRACTION;
  const zones: Zone[] = [
    { endValue: lowAlarm, tone: 'danger' },
    { endValue: lowWarning, tone: 'warning' },
    { endValue: highWarning, tone: 'success' },
    { endValue: highAlarm, tone: 'warning' },
    { endValue: highAlarm + alarmSpan, tone: 'danger' },
  ];

  return (
    <View style={styles.container}>
      <ZoneBar value={value} startValue={lowAlarm - alarmSpan} zones={zones} />
      <Text variant="caption" tone="muted">
        {t('portDetail.optics.normalRange', {
          low: formatOpticalValue(quantity, lowWarning),
          high: formatOpticalValue(quantity, highWarning),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
});
