import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { MulticastConfig } from '../../lib/config/multicast/schema';
import type { PimInterfaceStatus } from '../../lib/config/multicast/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { sortNaturally } from '../../lib/model/naturalSort';
import { AreaSection } from '../configure/AreaSection';
import { formatVrfDetail } from '../configure/formatVrfDetail';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { getUpDownPill } from '../shared/getUpDownPill';

interface PimInterfaceSectionProps {
  /** Undefined when the account may not read it. */
  config: MulticastConfig | undefined;
  statuses: PimInterfaceStatus[];
}

export function PimInterfaceSection({ config, statuses }: PimInterfaceSectionProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const statusByName = new Map(statuses.map((status) => [status.interfaceName, status]));
  const interfaceNames = sortNaturally([
    ...new Set([...Object.keys(config?.interfaces ?? {}), ...statusByName.keys()]),
  ]);

  function renderRow(interfaceName: string) {
    const mode = config?.interfaces[interfaceName]?.mode ?? 'sparse';
    const { state, neighbourCount = null, designatedRouter } = statusByName.get(interfaceName) ?? {};
    return (
      <ListRow
        key={interfaceName}
        title={abbreviateInterfaceName(interfaceName)}
        isTitleMono
        subtitle={joinDetails(
          formatVrfDetail(config?.context.interfaceVrfNames[interfaceName]),
          mode !== 'sparse' && t(`fabricAreas.multicast.modes.${mode}`),
          neighbourCount !== null && t('fabricAreas.multicast.neighbourCount', { count: neighbourCount }),
          designatedRouter && t('fabricAreas.multicast.designatedRouter', { address: designatedRouter }),
        )}
        trailing={
          state === 'disabled' ? (
            <Pill label={t('common.disabled')} tone="muted" />
          ) : (
            state && <Pill {...getUpDownPill(state === 'up')} />
          )
        }
        hasChevron
        onPress={() => openEditor('PimInterfaceForm', { interfaceName })}
      />
    );
  }

  return (
    <AreaSection
      title={t('fabricAreas.multicast.interfaces')}
      emptyText={t('fabricAreas.multicast.noInterfaces')}
      addAction={
        config && {
          label: t('fabricAreas.multicast.addInterface'),
          onPress: () => openEditor('PimInterfaceForm', {}),
        }
      }
    >
      {interfaceNames.map(renderRow)}
    </AreaSection>
  );
}
