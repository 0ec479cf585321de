import { useNeighbours } from '../../../hooks/useNeighbours';
import type { PortDetail } from '../../../hooks/usePortDetail';
import { hasErrorKind } from '../../../lib/model/switchError';
import { listPortNeighbours } from '../../../lib/ports/portRelations';

/** The neighbours of a port, or of a port-channel's members. Returns undefined for a logical interface. */
export function usePortNeighbours({ switchInterface: { name, kind }, members }: PortDetail) {
  const isEnabled = kind === 'physical' || kind === 'management' || members.length > 0;
  const cdpQuery = useNeighbours('cdp', { isEnabled });
  const lldpQuery = useNeighbours('lldp', { isEnabled });
  if (!isEnabled) return undefined;

  const isLldpSkipped = hasErrorKind(lldpQuery.error, 'confirmationRequired');
  const sources = [
    { protocol: 'cdp', query: cdpQuery } as const,
    ...(isLldpSkipped ? [] : [{ protocol: 'lldp', query: lldpQuery } as const]),
  ];
  return {
    neighbours: listPortNeighbours(
      sources.flatMap(({ query }) => query.data ?? []),
      [name, ...members.map(({ interfaceName }) => interfaceName)],
    ),
    unreadSources: sources.filter(({ query }) => query.data === undefined),
    isLldpSkipped,
  };
}
