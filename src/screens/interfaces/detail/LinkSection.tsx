import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatCompactCount, formatSpeed } from '../../../lib/format/numbers';
import type { InterfaceActivity } from '../../../lib/model/interfaceActivity';
import type { SwitchInterface } from '../../../lib/model/interfaces';

interface LinkSectionProps {
  switchInterface: SwitchInterface;
  activity: InterfaceActivity | undefined;
}

export function LinkSection({ switchInterface, activity }: LinkSectionProps) {
  const { t } = useTranslation();
  const { description, speedMbps, duplex, mtu, macAddress } = switchInterface;
  const broadcastsPerSecond = activity?.broadcastsPerSecond ?? null;
  return (
    <Section title={t('portDetail.link.title')}>
      <RowGroup>
        <KeyValueRow label={t('common.description')} value={description} />
        {speedMbps !== null && (
          <KeyValueRow label={t('portDetail.link.speed')} value={formatSpeed(speedMbps)} isMono />
        )}
        {duplex !== null && (
          <KeyValueRow
            label={t('portDetail.link.duplex')}
            value={t(`portDetail.link.duplexModes.${duplex}`)}
          />
        )}
        <KeyValueRow label={t('portDetail.link.mtu')} value={mtu} isMono />
        {broadcastsPerSecond !== null && (
          <KeyValueRow
            label={t('portDetail.link.broadcasts')}
            value={t('interfaces.packetRate', { packetCount: formatCompactCount(broadcastsPerSecond) })}
            isMono
          />
        )}
        {macAddress !== null && (
          <KeyValueRow label={t('portDetail.link.ownMacAddress')} value={macAddress} isMono />
        )}
      </RowGroup>
    </Section>
  );
}
