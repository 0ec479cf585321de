import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatOpticalValue } from '../../../lib/format/formatOpticalValue';
import type { Transceiver } from '../../../lib/model/interfaces';
import {
  listOpticalMeasurements,
  type OpticalLevel,
  type OpticalMeasurement,
} from '../../../lib/model/optics';
import type { Tone } from '../../../theme/theme';
import { ThresholdBar } from './ThresholdBar';

const LEVEL_TONES: Record<OpticalLevel, Tone> = {
  lowAlarm: 'danger',
  lowWarning: 'warning',
  normal: 'success',
  highWarning: 'warning',
  highAlarm: 'danger',
};

const IDENTITY_FIELDS = ['type', 'vendor', 'partNumber', 'serial'] as const;

export function TransceiverSection({ transceiver }: { transceiver: Transceiver }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('portDetail.optics.title')}
      footnote={transceiver.lanes.length === 0 ? t('portDetail.optics.noDiagnostics') : undefined}
    >
      <RowGroup>
        {listOpticalMeasurements(transceiver).map((measurement) => (
          <View key={`${measurement.quantity} ${measurement.laneNumber}`}>
            <OpticalValueRow measurement={measurement} />
            <ThresholdBar measurement={measurement} />
          </View>
        ))}
        {IDENTITY_FIELDS.map((field) => (
          <KeyValueRow
            key={field}
            label={t(`portDetail.optics.${field}`)}
            value={transceiver[field]}
            isMono
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function OpticalValueRow({ measurement }: { measurement: OpticalMeasurement }) {
  const { t } = useTranslation();
  const { laneNumber, reading, level } = measurement;
  const quantity = t(`portDetail.optics.quantities.${measurement.quantity}`);
  return (
    <KeyValueRow
      label={laneNumber === null ? quantity : t('portDetail.optics.lane', { quantity, laneNumber })}
      value={formatOpticalValue(measurement.quantity, reading.value)}
      isMono
      pill={level ? { label: t(`portDetail.optics.levels.${level}`), tone: LEVEL_TONES[level] } : undefined}
    />
  );
}
