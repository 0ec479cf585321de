import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { dhcpSnoopingArea } from '../../lib/config/dhcpsnoop/area';
import type { DhcpSnoopingConfig, SnoopingSettings } from '../../lib/config/dhcpsnoop/schema';
import { listSnoopingProblems } from '../../lib/config/dhcpsnoop/status';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { describeVlanList } from '../../lib/model/vlanList';
import { AreaProblems } from '../configure/AreaProblems';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';

export function DhcpSnoopingScreen() {
  const { t } = useTranslation();
  return (
    <AreaScreen area={dhcpSnoopingArea} title={t('layer2Areas.dhcp.title')}>
      {(config) => (
        <>
          <AreaProblems problems={listSnoopingProblems(config)} />
          <SettingsSection {...config.settings.global} />
          <PortsSection ports={config.ports} />
          <UnmodelledConfig lines={config.context.unmodelledLines} />
        </>
      )}
    </AreaScreen>
  );
}

function SettingsSection({ isEnabled, vlanIds, insertsOption82 }: SnoopingSettings) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <Section
      title={t('configure.settings')}
      action={{ label: t('common.edit'), onPress: () => openEditor('DhcpSnoopingForm') }}
      footnote={t('layer2Areas.dhcp.settingsFootnote')}
    >
      <RowGroup>
        <KeyValueRow
          label={t('layer2Areas.dhcp.snooping')}
          pill={isEnabled ? { label: t('common.on'), tone: 'success' } : { label: t('common.off') }}
        />
        <KeyValueRow
          label={t('layer2Areas.dhcp.vlans')}
          value={describeVlanList(vlanIds) || t('common.none')}
          isMono={vlanIds.length > 0}
        />
        <KeyValueRow
          label={t('layer2Areas.dhcp.option82')}
          value={t(insertsOption82 ? 'common.on' : 'common.off')}
        />
      </RowGroup>
    </Section>
  );
}

function PortsSection({ ports }: Pick<DhcpSnoopingConfig, 'ports'>) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const configuredPorts = Object.entries(ports).filter(
    ([, port]) => port.isTrusted || port.rateLimit !== null,
  );
  return (
    <AreaSection
      title={t('layer2Areas.ports')}
      emptyText={t('layer2Areas.dhcp.noPorts')}
      addAction={{
        label: t('layer2Areas.dhcp.addPorts'),
        onPress: () => openEditor('DhcpSnoopingPortForm', {}),
      }}
    >
      {configuredPorts.map(([interfaceName, { isTrusted, rateLimit }]) => (
        <ListRow
          key={interfaceName}
          title={abbreviateInterfaceName(interfaceName)}
          isTitleMono
          subtitle={rateLimit === null ? null : t('layer2Areas.dhcp.rateLimit', { rateLimit })}
          trailing={
            isTrusted ? (
              <Pill label={t('layer2Areas.dhcp.trusted')} tone="success" />
            ) : (
              t('layer2Areas.dhcp.untrusted')
            )
          }
          hasChevron
          onPress={() => openEditor('DhcpSnoopingPortForm', { interfaceName })}
        />
      ))}
    </AreaSection>
  );
}
