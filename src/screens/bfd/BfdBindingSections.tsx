import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import { bfdArea } from '../../lib/config/bfd/area';
import { type BfdConfig, listMonitoredRoutes } from '../../lib/config/bfd/schema';
import { removeObject, setObject } from '../../lib/config/objectChanges';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaSection } from '../configure/AreaSection';
import { formatVrfDetail } from '../configure/formatVrfDetail';
import { usePreviewChange } from '../configure/usePreviewChange';
import { useOpenEditor } from '../navigation/useAppNavigation';

/** What starts sessions: static routes and HSRP. */
export function BfdBindingSections({ config }: { config: BfdConfig }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const isDisconnected = useConnectionStatus() !== 'connected';
  const { previewChange } = usePreviewChange(bfdArea);

  return (
    <>
      <AreaSection
        title={t('routingAreas.bfd.nextHops')}
        emptyText={t('routingAreas.bfd.noNextHops')}
        addAction={{ label: t('routingAreas.bfd.addNextHop'), onPress: () => openEditor('BfdNextHopForm') }}
      >
        {Object.entries(config.nextHops).map(([key, nextHop]) => (
          <ListRow
            key={key}
            title={nextHop.nextHop}
            isTitleMono
            subtitle={joinDetails(
              abbreviateInterfaceName(nextHop.interfaceName),
              formatVrfDetail(nextHop.vrfName),
              t('routingAreas.bfd.routeCount', { count: listMonitoredRoutes(config, nextHop).length }),
            )}
            trailing={
              <IconButton
                icon={Trash}
                label={t('routingAreas.bfd.removeNextHop', { address: nextHop.nextHop })}
                isDisabled={isDisconnected}
                onPress={() => previewChange(config, removeObject(config, 'nextHops', key))}
              />
            }
          />
        ))}
      </AreaSection>
      <AreaSection title={t('routingAreas.bfd.hsrp')} emptyText={t('routingAreas.bfd.noHsrp')}>
        {Object.entries(config.hsrpBindings).map(([name, isBound]) => (
          <SwitchRow
            key={name}
            label={t('routingAreas.bfd.hsrpBinding', { interfaceName: abbreviateInterfaceName(name) })}
            detail={
              isBound && !config.global.timers && !config.interfaces[name]
                ? t('routingAreas.bfd.hsrpNeedsTimers')
                : undefined
            }
            value={isBound}
            isDisabled={isDisconnected}
            onChange={(value) => previewChange(config, setObject(config, 'hsrpBindings', name, value))}
          />
        ))}
      </AreaSection>
    </>
  );
}
