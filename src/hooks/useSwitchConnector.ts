import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type ConnectResult, connectToSwitch } from '../lib/connection/connectToSwitch';
import { selectConnectionStatus } from '../lib/store/connectionSlice';
import { selectProfile } from '../lib/store/profilesSlice';
import { seedOverview } from './useOverview';
import { useRuntime } from './useRuntime';
import { getSwitchQueryKey } from './useSwitchQuery';
import type { SwitchSession } from './useSwitchSession';

export type ConnectStep = ConnectResult | { outcome: 'connecting' };

/**
 * Connects on mount. `session` outlives a later login refusal or certificate change, so that the screens
 * behind the prompt keep their state.
 */
export function useSwitchConnector(profileId: string) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<ConnectStep>({ outcome: 'connecting' });
  const [latestSession, setLatestSession] = useState<Omit<SwitchSession, 'isSuspended'> | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const openConnection = useCallback(() => {
    const profile = selectProfile(runtime.store.getState(), profileId);
    if (!profile) return;
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    void connectToSwitch(runtime, profile, signal).then((result) => {
      if (signal.aborted) return;
      if (result.outcome === 'connected') {
        seedOverview(queryClient, profileId, result.overview);
        setLatestSession({ profile, connection: result.connection });
      }
      setStep(result);
    });
  }, [runtime, queryClient, profileId]);

  const retryConnection = useCallback(() => {
    setStep({ outcome: 'connecting' });
    openConnection();
  }, [openConnection]);

  useEffect(() => {
    openConnection();
    return () => {
      abortControllerRef.current?.abort();
      // The profile may point at another switch by the time it is opened again.
      queryClient.removeQueries({ queryKey: getSwitchQueryKey(profileId) });
    };
  }, [openConnection, queryClient, profileId]);

  const isConnected = step.outcome === 'connected';
  useEffect(() => {
    if (!isConnected) return;
    const unsubscribe = runtime.store.subscribe(() => {
      const status = selectConnectionStatus(runtime.store.getState(), profileId);
      if (status !== 'loginRefused' && status !== 'certificateChanged') return;
      unsubscribe();
      // Connecting again fetches the new certificate; after a refusal it would repeat the failed login.
      if (status === 'certificateChanged') retryConnection();
      else setStep({ outcome: 'loginRefused' });
    });
    return unsubscribe;
  }, [isConnected, runtime, profileId, retryConnection]);

  const session = useMemo(
    () => latestSession && { ...latestSession, isSuspended: !isConnected },
    [latestSession, isConnected],
  );
  return { step, session, retryConnection };
}
