import { useQueryClient } from '@tanstack/react-query';
import { getSwitchQueryKey } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

/** Returns a pull-to-refresh handler that reads every resource on screen again. */
export function useRefreshSwitch(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { profile } = useSwitchSession();
  return () =>
    queryClient.refetchQueries(
      { queryKey: getSwitchQueryKey(profile.id), type: 'active' },
      { cancelRefetch: false },
    );
}
