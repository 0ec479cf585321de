import { useQueryClient } from '@tanstack/react-query';
import { type DiagnosticReads, readDiagnostics } from '../lib/diagnostics/readDiagnostics';
import { getSwitchQueryKey, useSwitchQuery } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

const DIAGNOSTICS_KEY = ['diagnostics'];

/** `data` grows as replies arrive. During a refresh, each result stays until its successor replaces it. */
export function useDiagnosticReads() {
  const queryClient = useQueryClient();
  const queryKey = getSwitchQueryKey(useSwitchSession().profile.id, DIAGNOSTICS_KEY);

  function publishReads(reads: DiagnosticReads): void {
    queryClient.setQueryData<DiagnosticReads>(queryKey, (previousReads) => ({ ...previousReads, ...reads }));
  }

  return useSwitchQuery(DIAGNOSTICS_KEY, (driver) => readDiagnostics(driver, publishReads), {
    isPolled: false,
    isReadOncePerMount: true,
  });
}
