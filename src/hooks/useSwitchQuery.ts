import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SwitchDriver } from '../lib/drivers/SwitchDriver';
import { useAppSelector } from './useAppStore';
import { useSwitchSession } from './useSwitchSession';

export interface SwitchQueryOptions {
  /** When false, the resource is read when its view opens and on pull-to-refresh only. Defaults to true. */
  isPolled?: boolean;
  /** For a costly read that is not polled: returning from another screen repeats it only after an invalidation. */
  isReadOncePerMount?: boolean;
  isEnabled?: boolean;
}

/** Without a `resourceKey`, it matches every query of the switch. */
export function getSwitchQueryKey(profileId: string, resourceKey: QueryKey = []): QueryKey {
  return ['switch', profileId, ...resourceKey];
}

/** Reads one resource of the connected switch, polling only while its screen and the app are in the foreground. */
export function useSwitchQuery<Data>(
  resourceKey: QueryKey,
  readResource: (driver: SwitchDriver) => Promise<Data>,
  { isPolled = true, isReadOncePerMount = false, isEnabled = true }: SwitchQueryOptions = {},
): UseQueryResult<Data> {
  const { connection, isSuspended } = useSwitchSession();
  const isFocused = useIsFocused();
  const isLinkUp = useAppSelector((state) => state.connection.isLinkUp);
  const pollIntervalMs = useAppSelector((state) => state.settings.pollIntervalSeconds) * 1000;
  // Polling continues while the switch is unreachable, because that is how the connection recovers.
  const canSendRequests = isLinkUp && !isSuspended;

  return useQuery({
    queryKey: getSwitchQueryKey(connection.profileId, resourceKey),
    queryFn: () => readResource(connection.driver),
    enabled: isEnabled && isFocused && canSendRequests,
    staleTime: isPolled ? pollIntervalMs : 0,
    refetchInterval: isPolled && pollIntervalMs,
    refetchOnWindowFocus: isPolled,
    ...(isReadOncePerMount && { staleTime: Infinity, gcTime: 0 }),
  });
}
