import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { PortDetail } from '../../../hooks/usePortDetail';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { PortChannelMember } from '../../../lib/model/interfaces';
import { ALL_VLANS } from '../../../lib/model/vlanList';
import { formatStpInstances } from '../../../lib/ports/diagnosePort';
import type { StpStateGroup } from '../../../lib/ports/portRelations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MEMBER_TONES, STP_TONES } from '../../shared/portTones';
import { isUnread, UnreadRow } from '../UnreadRow';

export function SwitchingSection({ detail }: { detail: PortDetail }) {
  const { t } = useTranslation('translation', { keyPrefix: 'portDetail.switching' });
  const { switchport, membership, members, stpGroups = [], switchportQuery, channelQuery, stpQuery } = detail;
  const isTrunk = switchport?.mode === 'trunk';
  const vlanRows = isTrunk
    ? [{ label: t('nativeVlan'), vlanId: switchport.nativeVlanId }]
    : [
        { label: t('accessVlan'), vlanId: switchport?.accessVlanId },
        { label: t('voiceVlan'), vlanId: switchport?.voiceVlanId },
      ];

  return (
    <Section title={t('title')}>
      <RowGroup>
        {isUnread(switchportQuery) ? (
          <UnreadRow label={t('mode')} query={switchportQuery} />
        ) : (
          <KeyValueRow label={t('mode')} value={t(`modes.${switchport?.mode ?? 'routed'}`)} />
        )}
        {vlanRows.map(({ label, vlanId }) =>
          vlanId ? <VlanRow key={label} label={label} vlanId={vlanId} /> : null,
        )}
        {isTrunk && <AllowedVlansRow allowedVlans={switchport.allowedVlans} />}
        {isUnread(channelQuery) && <UnreadRow label={t('portChannel')} query={channelQuery} />}
        {membership && (
          <ChannelRow
            label={t('portChannel')}
            interfaceName={membership.channelName}
            state={membership.state}
          />
        )}
        {members.map((member) => (
          <ChannelRow key={member.interfaceName} label={t('member')} {...member} />
        ))}
        {isUnread(stpQuery) && <UnreadRow label={t('stp')} query={stpQuery} />}
        {stpGroups.map((group) => (
          <StpRow
            key={`${group.role} ${group.state}`}
            label={stpGroups.length > 1 ? t('stpIn', { instances: formatStpInstances(group) }) : t('stp')}
            group={group}
            interfaceName={detail.forwardingName}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function VlanRow({ label, vlanId }: { label: string; vlanId: number }) {
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={label}
      value={vlanId}
      isMono
      onPress={() => navigation.navigate('Vlans', { vlanId })}
    />
  );
}

function AllowedVlansRow({ allowedVlans }: { allowedVlans: string | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rowProps = {
    label: t('portDetail.switching.allowedVlans'),
    onPress: () => navigation.navigate('Vlans'),
  };
  if (allowedVlans === ALL_VLANS) return <KeyValueRow {...rowProps} value={t('common.all')} />;
  if (allowedVlans === '') return <KeyValueRow {...rowProps} value={t('common.none')} />;
  return <KeyValueRow {...rowProps} value={allowedVlans} isMono />;
}

/** Links a member to its port-channel, or a port-channel to a member. */
function ChannelRow({ label, interfaceName, state }: PortChannelMember & { label: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={label}
      value={abbreviateInterfaceName(interfaceName)}
      isMono
      pill={{ label: t(`portDetail.switching.memberStates.${state}`), tone: MEMBER_TONES[state] }}
      onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
    />
  );
}

interface StpRowProps {
  label: string;
  group: StpStateGroup;
  interfaceName: string;
}

function StpRow({ label, group: { role, state }, interfaceName }: StpRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KeyValueRow
      label={label}
      value={role && t(`portDetail.switching.stpRoles.${role}`)}
      pill={
        state ? { label: t(`portDetail.switching.stpStates.${state}`), tone: STP_TONES[state] } : undefined
      }
      onPress={() => navigation.navigate('SpanningTree', { searchText: interfaceName })}
    />
  );
}
