import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useMemo } from 'react';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { useSlaResults } from '../../hooks/useSlaResults';
import { ipSlaArea } from '../../lib/config/ipsla/area';
import type { IpSlaConfig } from '../../lib/config/ipsla/schema';
import type { SlaOutcome, SlaResult } from '../../lib/config/ipsla/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import type { Tone } from '../../theme/theme';
import { formatVrfDetail } from '../configure/formatVrfDetail';
import { ObjectListScreen } from '../configure/ObjectListScreen';
import type { ObjectSummary } from '../configure/ObjectRow';
import { useOpenEditor } from '../navigation/useAppNavigation';

const OUTCOME_TONES: Record<SlaOutcome, Tone> = {
  ok: 'success',
  slow: 'warning',
  timeout: 'danger',
  failed: 'danger',
  notRunning: 'muted',
};

function summarizeResult({
  outcome = 'notRunning',
  roundTripMs = null,
  successCount,
  failureCount,
}: Partial<SlaResult>): Pick<ObjectSummary, 'pill' | 'note'> {
  const hasReply = roundTripMs !== null && (outcome === 'ok' || outcome === 'slow');
  const counts = { successCount: successCount ?? 0, failureCount: failureCount ?? 0 };
  return {
    pill: {
      label: joinDetails(
        t(`routingAreas.ipSla.outcomes.${outcome}`),
        hasReply && t('routingAreas.ipSla.roundTrip', { roundTripMs }),
      ),
      tone: OUTCOME_TONES[outcome],
    },
    note:
      successCount || failureCount ? { text: t('routingAreas.ipSla.counts', counts), tone: 'muted' } : null,
  };
}

function summarizeOperation(id: number, config: IpSlaConfig | undefined): ObjectSummary {
  const identity = { key: String(id), badge: id };
  const operation = config?.operations[id];
  if (!operation) {
    const subtitle = config?.context.otherOperations[id] ?? '';
    return {
      ...identity,
      title: t('routingAreas.ipSla.objectName', { id }),
      isTitlePlain: true,
      subtitle,
      isSubtitleMono: true,
      isReadOnly: true,
    };
  }
  const { type, target, port } = operation.probe;
  const { vrfName, frequencySeconds } = operation.settings;
  return {
    ...identity,
    title: target,
    subtitle: joinDetails(
      t(`routingAreas.ipSla.types.${type}`),
      port !== null && t('routingAreas.ipSla.port', { port }),
      t('routingAreas.ipSla.frequency', { frequencySeconds }),
      formatVrfDetail(vrfName),
    ),
  };
}

function summarizeOperations(
  config: IpSlaConfig | undefined,
  results: SlaResult[] | undefined,
): ObjectSummary[] {
  const resultsById = new Map(results?.map((result) => [result.operationId, result]));
  const ids = config
    ? Object.keys({ ...config.operations, ...config.context.otherOperations }).map(Number)
    : [...resultsById.keys()];
  return ids.map((id) => ({
    ...summarizeOperation(id, config),
    ...(results && summarizeResult(resultsById.get(id) ?? {})),
  }));
}

export function IpSlaScreen() {
  const openEditor = useOpenEditor();
  const query = useAreaConfig(ipSlaArea);
  const statusQuery = useSlaResults();
  const rows = useMemo(
    () => summarizeOperations(query.data, statusQuery.data),
    [query.data, statusQuery.data],
  );
  const editOperation = useCallback(
    (key: string) => openEditor('IpSlaForm', { operationId: Number(key) }),
    [openEditor],
  );
  return (
    <ObjectListScreen
      textPrefix="routingAreas.ipSla"
      icon={Timer}
      query={query}
      statusQuery={statusQuery}
      rows={rows}
      onSelect={editOperation}
      onAdd={() => openEditor('IpSlaForm', {})}
    />
  );
}
