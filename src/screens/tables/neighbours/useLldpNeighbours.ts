import { useNeighbours } from '../../../hooks/useNeighbours';
import { hasErrorKind } from '../../../lib/model/switchError';

/** Where an LLDP read may reload the switch, each confirmation allows exactly one read. */
export function useLldpNeighbours() {
  const guardedQuery = useNeighbours('lldp');
  // Never enabled, so that neither focus, reconnection nor pull-to-refresh repeats the read.
  const confirmedQuery = useNeighbours('lldp', { isRiskConfirmed: true, isEnabled: false });
  const isConfirmedRead = confirmedQuery.isFetching || confirmedQuery.isFetched;
  const query = isConfirmedRead ? confirmedQuery : guardedQuery;
  return {
    query,
    isConfirmedRead,
    needsConfirmation: hasErrorKind(query.error, 'confirmationRequired'),
    readOnce: () => void confirmedQuery.refetch({ cancelRefetch: false }),
  };
}
