import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import { formatInterfaceNames } from '../../lib/config/impactText';
import type { SpanSession } from '../../lib/config/span/schema';
import type { SessionState } from '../../lib/config/span/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { describeVlanList } from '../../lib/model/vlanList';
import { useOpenEditor } from '../navigation/useAppNavigation';

const STATE_TONES = { up: 'success', down: 'warning', disabled: 'muted' } as const;

interface SessionRowProps {
  sessionId: number;
  session: SpanSession;
  /** undefined where the switch does not report it. */
  state: SessionState['state'] | undefined;
}

export function SessionRow({ sessionId, session, state }: SessionRowProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { type, sourcePorts, sourceVlans, destinationPortNames, destinationAddress, remoteVlanId } = session;
  const remoteVlan = t('vlans.objectName', { vlanId: String(remoteVlanId) });
  const sourceVlanList = describeVlanList(Object.keys(sourceVlans).map(Number));
  const sources = joinDetails(
    formatInterfaceNames(Object.keys(sourcePorts)),
    sourceVlanList && t('vlans.objectName', { vlanId: sourceVlanList }),
    type === 'rspanDestination' && remoteVlan,
  );
  const destinations = joinDetails(
    formatInterfaceNames(destinationPortNames),
    destinationAddress,
    type === 'rspanSource' && remoteVlan,
  );

  return (
    <ListRow
      leading={<NumberBadge value={sessionId} />}
      title={t(`layer2Areas.span.types.${type}`)}
      subtitle={t('layer2Areas.span.route', {
        sources: sources || t('layer2Areas.span.noSource'),
        destinations: destinations || t('layer2Areas.span.noDestination'),
      })}
      trailing={state && <Pill label={t(`common.${state}`)} tone={STATE_TONES[state]} />}
      hasChevron
      onPress={() => openEditor('SpanSessionForm', { sessionId })}
    />
  );
}
