import { addSimulatedProfile } from '../../dev/addSimulatedProfile';
import type { SwitchDefinition } from '../../dev/simulator/SwitchDefinition';
import { checkFleetHealth } from '../../src/lib/fleet/checkFleetHealth';
import { parseHostQuery } from '../../src/lib/hostSearch/parseHostQuery';
import { listHostResults, searchHost } from '../../src/lib/hostSearch/searchHost';
import { selectProfiles } from '../../src/lib/store/profilesSlice';
import { createTestEnvironment } from '../createTestEnvironment';

interface TestFleetOptions {
  /** Defaults to the simulator's default topology. */
  definitions?: SwitchDefinition[];
  getProfileOverrides?(switchName: string): Parameters<typeof addSimulatedProfile>[2];
}

/** A test environment in which every simulated switch is saved and trusted. */
export async function createTestFleet({ definitions, getProfileOverrides }: TestFleetOptions = {}) {
  const environment = createTestEnvironment({ definitions, isSubscriber: false });
  const { network, runtime } = environment;
  for (const simulatedSwitch of network.switches)
    await addSimulatedProfile(
      runtime,
      simulatedSwitch,
      getProfileOverrides?.(simulatedSwitch.definition.name),
    );
  const getProfiles = () => selectProfiles(runtime.store.getState());

  return {
    ...environment,
    getProfiles,
    listRequests: () => network.switches.flatMap(({ requestLog }) => requestLog),
    checkHealth: (options?: Parameters<typeof checkFleetHealth>[2]) =>
      checkFleetHealth(runtime, getProfiles(), options),
    async findHost(text: string, options?: Parameters<typeof searchHost>[3]) {
      const query = parseHostQuery(text);
      if ('error' in query) throw new Error(`text "${text}" is not a valid query: ${query.error}`);
      const search = await searchHost(runtime, getProfiles(), query, options);
      return { search, results: listHostResults(search) };
    },
  };
}
