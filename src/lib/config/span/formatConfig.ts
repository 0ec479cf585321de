import { formatVlanList } from '../../model/vlanList';
import { planValue } from '../shared/nxos/planning';
import { DIRECTIONS, type SpanSession } from './schema';

export function formatSessionHeading(sessionId: string, { type }: SpanSession): string {
  return `monitor session ${sessionId}${type === 'erspanSource' ? ' type erspan-source' : ''}`;
}

export function formatOriginLines(originAddress: string | null): string[] {
  return originAddress ? [`monitor erspan origin ip-address ${originAddress} global`] : [];
}

export function formatSourceLines({
  sourcePorts,
  sourceVlans,
}: Pick<SpanSession, 'sourcePorts' | 'sourceVlans'>): string[] {
  return [
    ...Object.entries(sourcePorts).map(([name, direction]) => `source interface ${name} ${direction}`),
    ...DIRECTIONS.flatMap((direction) => {
      const vlanIds = Object.keys(sourceVlans).filter((vlanId) => sourceVlans[vlanId] === direction);
      return vlanIds.length > 0 ? `source vlan ${formatVlanList(vlanIds.map(Number))} ${direction}` : [];
    }),
  ];
}

export function formatDestinationLines({
  destinationPortNames,
  destinationAddress,
  vrfName,
}: SpanSession): string[] {
  return [
    ...destinationPortNames.map((name) => `destination interface ${name}`),
    ...planValue('destination ip', null, destinationAddress),
    ...planValue('vrf', null, vrfName),
  ];
}

export function formatSessionLines(session: SpanSession): string[] {
  const remoteRole = session.type === 'rspanSource' ? 'destination' : 'source';
  return [
    ...formatSourceLines(session),
    ...planValue(`${remoteRole} remote vlan`, null, session.remoteVlanId),
    ...formatDestinationLines(session),
    ...planValue('erspan-id', null, session.erspanId),
    ...(session.isEnabled ? [] : ['shut']),
  ];
}
