import type { QueryClient } from '@tanstack/react-query';
import type { AppRuntime } from '../../src/lib/createAppRuntime';
import { selectProfiles } from '../../src/lib/store/profilesSlice';
import { addSimulatedProfile } from '../addSimulatedProfile';
import type { DevEnvironment } from '../createDevEnvironment';

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  /** The dev menu's controls, for the debugger console and the Chromium tests. */
  var trunklineDev: DevControls & { hideMenu(): void };
}

export function createDevControls(
  { network, services }: DevEnvironment,
  runtime: AppRuntime,
  queryClient: QueryClient,
) {
  return {
    network,
    services,
    runtime,

    async loadSimulatedSwitches(): Promise<void> {
      const savedHosts = selectProfiles(runtime.store.getState()).map(({ host }) => host);
      for (const simulatedSwitch of network.switches) {
        const { host, name } = simulatedSwitch.definition;
        if (savedHosts.includes(host)) continue;
        await addSimulatedProfile(
          runtime,
          simulatedSwitch,
          name.startsWith('lab-') ? { trustMode: 'lab' } : {},
        );
      }
    },

    /** Skips ahead by one default poll interval at a time, which fills the charts on screen. */
    async simulatePolls(pollCount: number): Promise<void> {
      for (let pollIndex = 0; pollIndex < pollCount; pollIndex++) {
        services.clock.advanceTime(30_000);
        await queryClient.refetchQueries({ type: 'active' });
      }
    },
  };
}
