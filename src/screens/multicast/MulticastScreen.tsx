import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useMulticastStatus } from '../../hooks/useMulticastStatus';
import { multicastArea } from '../../lib/config/multicast/area';
import {
  listPimVrfNames,
  type MulticastConfig,
  STANDARD_SSM_GROUPS,
} from '../../lib/config/multicast/schema';
import { getObject } from '../../lib/config/objectChanges';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';
import { AreaScreen } from '../configure/AreaScreen';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { PimInterfaceSection } from './PimInterfaceSection';
import { RendezvousPointSection } from './RendezvousPointSection';

export function MulticastScreen() {
  const { t } = useTranslation();
  const { data: status, error, refetch } = useMulticastStatus();
  const { data: config, isPending } = useAreaConfig(multicastArea);
  return (
    <AreaScreen
      area={multicastArea}
      title={t('fabricAreas.multicast.title')}
      status={
        !isPending && (config || status) ? (
          <>
            {error && !status && <ErrorState error={error} isCompact onRetry={() => void refetch()} />}
            <PimInterfaceSection config={config} statuses={status?.interfaces ?? []} />
            <RendezvousPointSection config={config} statuses={status?.rendezvousPoints ?? []} />
          </>
        ) : undefined
      }
    >
      {(loadedConfig) => <SettingsSections config={loadedConfig} />}
    </AreaScreen>
  );
}

function SettingsSections({ config }: { config: MulticastConfig }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { settings, ssmRanges, context } = config;
  const openSettings = () => openEditor('MulticastSettingsForm');

  function formatSsmRange(vrfName: string): string {
    const { mode = context.defaultSsmMode, groups } = getObject(ssmRanges, vrfName) ?? {};
    return groups ?? (mode === 'standard' ? STANDARD_SSM_GROUPS : t('common.off'));
  }

  return (
    <>
      {settings.isRoutingEnabled && (
        <Section title={t('fabricAreas.multicast.ssmRanges')}>
          <RowGroup>
            {[...new Set([DEFAULT_VRF_NAME, ...listPimVrfNames(config)])].map((vrfName) => (
              <ListRow
                key={vrfName}
                title={t('configure.vrfName', { vrfName })}
                subtitle={formatSsmRange(vrfName)}
                hasChevron
                onPress={() => openEditor('SsmRangeForm', { vrfName })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('fabricAreas.multicast.settings')}>
        <RowGroup>
          <ListRow
            title={t('fabricAreas.multicast.routing')}
            trailing={t(settings.isRoutingEnabled ? 'common.on' : 'common.off')}
            hasChevron
            onPress={openSettings}
          />
          <ListRow
            title={t('fabricAreas.multicast.snooping')}
            trailing={t(settings.isSnoopingEnabled ? 'common.on' : 'common.off')}
            hasChevron
            onPress={openSettings}
          />
        </RowGroup>
      </Section>
      <UnmodelledConfig lines={context.unmodelledLines} />
    </>
  );
}
