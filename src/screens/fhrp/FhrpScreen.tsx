import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useCallback, useMemo } from 'react';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useFhrpStatus } from '../../hooks/useFhrpStatus';
import { fhrpArea } from '../../lib/config/fhrp/area';
import { type FhrpConfig, type FhrpGroup, formatGroupName, getGroupKey } from '../../lib/config/fhrp/schema';
import { type FhrpGroupStatus, type FhrpRole, lacksStandby } from '../../lib/config/fhrp/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { sortNaturally } from '../../lib/model/naturalSort';
import type { Tone } from '../../theme/theme';
import { ObjectListScreen } from '../configure/ObjectListScreen';
import type { ObjectSummary } from '../configure/ObjectRow';
import { useOpenEditor } from '../navigation/useAppNavigation';

const ROLE_TONES: Record<FhrpRole, Tone> = {
  active: 'success',
  standby: 'accent',
  listening: 'muted',
  down: 'danger',
};

function describePeer(status: FhrpGroupStatus): ObjectSummary['note'] {
  if (lacksStandby(status)) return { text: t('routingAreas.fhrp.noStandby'), tone: 'warning' };
  const isActive = status.role === 'active';
  const address = isActive ? status.standbyAddress : status.activeAddress;
  if (!address || status.role === 'down') return null;
  return {
    text: t(`routingAreas.fhrp.${isActive ? 'standbyPeer' : 'activePeer'}`, { address }),
    tone: 'muted',
  };
}

function summarizeGroup(
  group: FhrpGroup | FhrpGroupStatus,
  status: FhrpGroupStatus | undefined,
): Omit<ObjectSummary, 'key'> {
  const priority = status?.priority ?? group.priority;
  return {
    title: status?.virtualAddress ?? group.virtualAddress ?? t('routingAreas.fhrp.noAddress'),
    subtitle: joinDetails(
      abbreviateInterfaceName(group.interfaceName),
      formatGroupName(group),
      priority !== null && t('routingAreas.fhrp.priority', { priority }),
    ),
    note: status && describePeer(status),
    pill: status?.role && {
      label: t(`routingAreas.fhrp.roles.${status.role}`),
      tone: ROLE_TONES[status.role],
    },
    searchFields: [group.interfaceName],
  };
}

/** A group that is known only from its state, as every IPv6 group is, is read-only. */
function summarizeGroups(groups: FhrpConfig['groups'], statuses: FhrpGroupStatus[]): ObjectSummary[] {
  const summaries = new Map<string, ObjectSummary>();
  for (const [key, group] of Object.entries(groups))
    summaries.set(key, { key, ...summarizeGroup(group, undefined) });
  for (const status of statuses) {
    const key = status.family === 'ipv4' ? getGroupKey(status) : `${getGroupKey(status)} ipv6`;
    summaries.set(key, { key, ...summarizeGroup(groups[key] ?? status, status), isReadOnly: !groups[key] });
  }
  return sortNaturally([...summaries.values()], ({ key }) => key);
}

export function FhrpScreen() {
  const openEditor = useOpenEditor();
  const query = useAreaConfig(fhrpArea);
  const statusQuery = useFhrpStatus();
  const rows = useMemo(
    () => summarizeGroups(query.data?.groups ?? {}, statusQuery.data ?? []),
    [query.data, statusQuery.data],
  );
  const openForm = useCallback(
    (groupKey?: string) => openEditor('FhrpGroupForm', { groupKey }),
    [openEditor],
  );
  return (
    <ObjectListScreen
      textPrefix="routingAreas.fhrp"
      icon={ArrowLeftRight}
      query={query}
      statusQuery={statusQuery}
      rows={rows}
      onSelect={openForm}
      onAdd={() => openForm()}
    />
  );
}
