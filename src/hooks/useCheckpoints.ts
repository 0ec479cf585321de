import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ChangeContext } from '../lib/changes/ChangeDefinition';
import { createManualCheckpoint, deleteCheckpoint } from '../lib/changes/checkpoints/checkpointCommands';
import { listCheckpointEntries } from '../lib/changes/checkpoints/listCheckpointEntries';
import { useRuntime } from './useRuntime';
import { getSwitchQueryKey, useSwitchQuery } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

const CHECKPOINTS_KEY = ['checkpoints'];

export function useCheckpoints({ isEnabled = true } = {}) {
  const { labels } = useRuntime().changeStore;
  const { connection } = useSwitchSession();
  return useSwitchQuery(
    CHECKPOINTS_KEY,
    async (driver) =>
      listCheckpointEntries(await driver.getCheckpoints(), labels.listDocuments(connection.profileId)),
    { isEnabled, isPolled: connection.driver.capabilities.canPollLldpAndFlash },
  );
}

function useCheckpointMutation(runCommand: (context: ChangeContext, argument: string) => Promise<unknown>) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { connection } = useSwitchSession();
  return useMutation({
    mutationFn: (argument: string) => runCommand({ runtime, connection }, argument),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: getSwitchQueryKey(connection.profileId, CHECKPOINTS_KEY) }),
  });
}

/** The mutation takes the label. */
export function useCreateCheckpoint() {
  return useCheckpointMutation(createManualCheckpoint);
}

/** The mutation takes the checkpoint's name. */
export function useDeleteCheckpoint() {
  return useCheckpointMutation(deleteCheckpoint);
}
