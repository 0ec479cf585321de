import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { VpcStatus } from '../../lib/model/layer2';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { getUpDownPill } from '../shared/getUpDownPill';

/** After a failover the switch names its configured role first and its operational role second. */
function getRoleName(role: string) {
  if (/^primary.*secondary$/.test(role)) return 'actingSecondary';
  if (/^secondary.*primary$/.test(role)) return 'actingPrimary';
  return role === 'primary' || role === 'secondary' ? role : 'none';
}

export function VpcStatusSection({ status }: { status: VpcStatus }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { peerLinkName } = status;
  return (
    <Section title={t('fabricAreas.vpc.domain', { domainId: status.domainId })}>
      <RowGroup>
        <KeyValueRow
          label={t('fabricAreas.vpc.role')}
          value={t(`fabricAreas.vpc.roles.${getRoleName(status.role ?? '')}`)}
        />
        <KeyValueRow
          label={t('fabricAreas.vpc.peerLink')}
          value={peerLinkName && abbreviateInterfaceName(peerLinkName)}
          isMono
          pill={getUpDownPill(status.isPeerUp)}
          onPress={
            peerLinkName
              ? () => navigation.push('InterfaceDetail', { interfaceName: peerLinkName })
              : undefined
          }
        />
        <KeyValueRow
          label={t('fabricAreas.vpc.keepalive')}
          value={status.peerKeepaliveAddress}
          isMono
          pill={getUpDownPill(status.isKeepaliveUp)}
        />
        <KeyValueRow
          label={t('fabricAreas.vpc.consistency')}
          pill={
            status.isConsistent
              ? { label: t('fabricAreas.vpc.consistent'), tone: 'success' }
              : { label: t('fabricAreas.vpc.mismatch'), tone: 'danger' }
          }
        />
      </RowGroup>
    </Section>
  );
}
