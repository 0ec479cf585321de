import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useVpcStatus } from '../../hooks/useVpcStatus';
import { vpcArea } from '../../lib/config/vpc/area';
import { DEFAULT_ROLE_PRIORITY, type VpcConfig } from '../../lib/config/vpc/schema';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { VpcStatus } from '../../lib/model/layer2';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { useInterfaceOptions } from '../configure/pickerOptions';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { getUpDownPill } from '../shared/getUpDownPill';
import { QueryContent } from '../shared/QueryContent';
import { VpcStatusSection } from './VpcStatusSection';

export function VpcScreen() {
  const { t } = useTranslation();
  const statusQuery = useVpcStatus();
  return (
    <AreaScreen
      area={vpcArea}
      title={t('fabricAreas.vpc.title')}
      status={
        <QueryContent query={statusQuery} isCompact>
          {(status) =>
            status && (
              <>
                <VpcStatusSection status={status} />
                <MemberSection vpcs={status.vpcs} />
              </>
            )
          }
        </QueryContent>
      }
    >
      {(config) => <DomainSection config={config} />}
    </AreaScreen>
  );
}

function MemberSection({ vpcs }: Pick<VpcStatus, 'vpcs'>) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const channelOptions = useInterfaceOptions('portChannel');
  // `show vpc` can omit a vPC while the peer is down.
  const unreportedVpcs = Object.entries(useAreaConfig(vpcArea).data?.members ?? {})
    .map(([vpcId, { interfaceName }]) => ({
      id: Number(vpcId),
      interfaceName,
      isUp: false,
      isConsistent: true,
    }))
    .filter((member) => !vpcs.some(({ id }) => id === member.id));

  return (
    <AreaSection
      title={t('fabricAreas.vpc.members')}
      emptyText={t('fabricAreas.vpc.noMembers')}
      addAction={{ label: t('fabricAreas.vpc.addMember'), onPress: () => openEditor('VpcMemberForm', {}) }}
    >
      {[...vpcs, ...unreportedVpcs].map(({ id, interfaceName, isUp, isConsistent }) => (
        <ListRow
          key={id}
          leading={<NumberBadge value={id} />}
          title={abbreviateInterfaceName(interfaceName)}
          isTitleMono
          subtitle={channelOptions.find(({ value }) => value === interfaceName)?.detail}
          numberOfLines={1}
          trailing={
            isConsistent ? (
              <Pill {...getUpDownPill(isUp)} />
            ) : (
              <Pill label={t('fabricAreas.vpc.mismatch')} tone="danger" />
            )
          }
          hasChevron
          onPress={() => openEditor('VpcMemberForm', { vpcId: id })}
        />
      ))}
    </AreaSection>
  );
}

function DomainSection({ config }: { config: VpcConfig }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const openForm = () => openEditor('VpcDomainForm');
  const [domain] = Object.values(config.domains);
  if (!domain) {
    return (
      <EmptyState
        icon={Link2}
        title={t('fabricAreas.vpc.emptyTitle')}
        detail={t('fabricAreas.vpc.emptyDetail')}
        action={{ label: t('fabricAreas.vpc.addDomain'), icon: Plus, onPress: openForm }}
      />
    );
  }
  return (
    <>
      <Section title={t('fabricAreas.vpc.settings')} action={{ label: t('common.edit'), onPress: openForm }}>
        <RowGroup>
          <KeyValueRow
            label={t('fabricAreas.vpc.form.rolePriority')}
            value={domain.rolePriority ?? DEFAULT_ROLE_PRIORITY}
            isMono
          />
          <KeyValueRow
            label={t('fabricAreas.vpc.form.peerGateway')}
            value={t(domain.hasPeerGateway ? 'common.on' : 'common.off')}
          />
          <KeyValueRow
            label={t('fabricAreas.vpc.form.autoRecovery')}
            value={t(domain.hasAutoRecovery ? 'common.on' : 'common.off')}
          />
        </RowGroup>
      </Section>
      <UnmodelledConfig lines={config.context.unmodelledLines} />
    </>
  );
}
