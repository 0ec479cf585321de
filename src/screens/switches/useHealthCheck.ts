import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useFleetOperation } from '../../hooks/useFleetOperation';
import { useRuntime } from '../../hooks/useRuntime';
import { checkFleetHealth } from '../../lib/fleet/checkFleetHealth';
import type { FleetProgress } from '../../lib/fleet/runFleetOperation';
import { selectProfiles } from '../../lib/store/profilesSlice';

export function useHealthCheck() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const { state: progress, isRunning, startOperation, cancelOperation } = useFleetOperation<FleetProgress>();

  async function startCheck(): Promise<void> {
    const state = runtime.store.getState();
    if (!state.connection.isLinkUp) return showToast(t('fleet.offline'), 'danger');
    if (!isRunning)
      await startOperation((options) => checkFleetHealth(runtime, selectProfiles(state), options));
  }

  return { progress, isRunning, startCheck, cancelCheck: cancelOperation };
}
