import { useFleetOperation } from '../../hooks/useFleetOperation';
import { useRuntime } from '../../hooks/useRuntime';
import { probeCertificates } from '../../lib/fleet/probeCertificates';
import type { ProfileProbe } from '../../lib/inventory/fingerprintReview';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';

interface ProbeState {
  /** In order of arrival, so that a row never moves under the user's finger. */
  probes: readonly ProfileProbe[];
  finishedCount: number;
  switchCount: number;
}

/** `probes` is null until the first run. It omits profiles that have left `unpinnedProfiles` since. */
export function useCertificateProbes(unpinnedProfiles: readonly SwitchProfile[]) {
  const { switchTransport } = useRuntime().services;
  const { state, isRunning, startOperation, cancelOperation } = useFleetOperation<ProbeState>();
  const unpinnedIds = new Set(unpinnedProfiles.map(({ id }) => id));
  const currentProbes = state?.probes.filter(({ target }) => unpinnedIds.has(target.id)) ?? null;

  /** A retry skips switches that have answered, so that a fingerprint cannot change after it was compared. */
  function startProbes(): void {
    const probes = currentProbes?.filter(({ certificate }) => certificate) ?? [];
    const answeredIds = new Set(probes.map(({ target }) => target.id));
    const targets = unpinnedProfiles.filter(({ id }) => !answeredIds.has(id));
    const getState = () => ({
      probes,
      finishedCount: probes.length - answeredIds.size,
      switchCount: targets.length,
    });

    void startOperation(async ({ signal, onProgress }) => {
      onProgress(getState());
      await probeCertificates(switchTransport, targets, {
        signal,
        onResult(probe) {
          probes.push(probe);
          onProgress(getState());
        },
      });
      return getState();
    });
  }

  return {
    probes: currentProbes,
    progress: isRunning ? state : undefined,
    startProbes,
    cancelProbes: cancelOperation,
  };
}
