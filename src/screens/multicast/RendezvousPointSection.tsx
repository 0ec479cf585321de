import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { MulticastConfig } from '../../lib/config/multicast/schema';
import type { RendezvousPointStatus } from '../../lib/config/multicast/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { AreaSection } from '../configure/AreaSection';
import { formatVrfDetail } from '../configure/formatVrfDetail';
import { useOpenEditor } from '../navigation/useAppNavigation';

interface RendezvousPointSectionProps {
  /** Undefined when the account may not read it. */
  config: MulticastConfig | undefined;
  statuses: RendezvousPointStatus[];
}

export function RendezvousPointSection({ config, statuses }: RendezvousPointSectionProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const editablePoints = Object.entries(config?.rendezvousPoints ?? {});
  const otherPoints = statuses.filter(
    ({ vrfName, address }) =>
      !editablePoints.some(([, point]) => point.vrfName === vrfName && point.address === address),
  );
  return (
    <AreaSection
      title={t('fabricAreas.multicast.points')}
      emptyText={t('fabricAreas.multicast.noPoints')}
      addAction={
        config && {
          label: t('fabricAreas.multicast.addPoint'),
          onPress: () => openEditor('RendezvousPointForm', {}),
        }
      }
    >
      {editablePoints.map(([pointKey, { vrfName, address, groups }]) => (
        <ListRow
          key={pointKey}
          title={address}
          isTitleMono
          subtitle={joinDetails(formatVrfDetail(vrfName), groups ?? t('fabricAreas.multicast.allGroups'))}
          trailing={<Pill label={t('fabricAreas.multicast.static')} tone="muted" />}
          hasChevron
          onPress={() => openEditor('RendezvousPointForm', { pointKey })}
        />
      ))}
      {otherPoints.map(({ vrfName, address, groups, isStatic }) => (
        <ListRow
          key={[vrfName, address, isStatic, ...groups].join()}
          title={address}
          isTitleMono
          subtitle={joinDetails(formatVrfDetail(vrfName), groups.join(', '))}
          trailing={
            <Pill label={t(`fabricAreas.multicast.${isStatic ? 'static' : 'learnt'}`)} tone="muted" />
          }
        />
      ))}
    </AreaSection>
  );
}
