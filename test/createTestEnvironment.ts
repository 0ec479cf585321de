import { randomUUID } from 'node:crypto';
import { addSimulatedProfile } from '../dev/addSimulatedProfile';
import { FakeDeviceAuthenticator } from '../dev/FakeDeviceAuthenticator';
import { FakeEntitlementStore } from '../dev/FakeEntitlementStore';
import { FakeNetworkMonitor } from '../dev/FakeNetworkMonitor';
import { createSimulatedNetwork } from '../dev/simulator/createSimulatedNetwork';
import type { SwitchDefinition } from '../dev/simulator/SwitchDefinition';
import { createDefaultTopology } from '../dev/simulator/topology/createDefaultTopology';
import { createSwitchConnection } from '../src/lib/connection/createSwitchConnection';
import { createAppRuntime } from '../src/lib/createAppRuntime';
import type { AppServices } from '../src/lib/services/AppServices';
import { cacheEntitlement } from '../src/lib/store/entitlementSlice';
import type { Credential } from '../src/lib/transport/credential';
import { FakeClock } from './fakes/FakeClock';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { FakeSecureStore } from './fakes/FakeSecureStore';
import { FakeShareService } from './fakes/FakeShareService';
import { FakeSyncApi } from './fakes/FakeSyncApi';

/** One simulated switch per platform, for `describe.each`. */
export const PLATFORM_SWITCHES = [
  { platform: 'nxos', switchName: 'dc1-leaf-01' },
  { platform: 'iosxe', switchName: 'hq-floor2' },
] as const;

export interface TestEnvironmentOptions {
  definitions?: SwitchDefinition[];
  /** Defaults to true. */
  isSubscriber?: boolean;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** A fresh install with fake services on a simulated network. */
export function createTestEnvironment({ definitions, isSubscriber = true }: TestEnvironmentOptions = {}) {
  const clock = new FakeClock();
  const network = createSimulatedNetwork({ definitions, getCurrentTime: () => clock.getCurrentTime() });
  const services = {
    switchTransport: network.transport,
    secureStore: new FakeSecureStore(),
    keyValueStorage: new FakeKeyValueStorage(),
    entitlementStore: new FakeEntitlementStore(clock, new FakeKeyValueStorage()),
    networkMonitor: new FakeNetworkMonitor(),
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    shareService: new FakeShareService(),
    filePicker: new FakeFilePicker(),
    syncApi: new FakeSyncApi({ getCurrentTimeMs: () => clock.getCurrentTime() }),
    deviceName: 'Test phone',
    clock,
    createUuid: (): string => randomUUID(),
    runUninterrupted: (runTask) => runTask(),
  } satisfies AppServices;
  const runtime = createAppRuntime(services);
  if (isSubscriber) runtime.store.dispatch(cacheEntitlement(services.entitlementStore.setExpiry(365)));
  return { network, services, runtime };
}

export interface TestSwitchOptions {
  /** Overrides the default topology's definition, for example its `osVersion`. */
  definition?: Partial<SwitchDefinition>;
  credential?: Credential;
  isSubscriber?: boolean;
}

/** A test environment with one saved, trusted switch of the default topology. */
export async function createTestSwitch(
  switchName: string,
  { definition, credential, isSubscriber }: TestSwitchOptions = {},
) {
  const definitions = createDefaultTopology().map((defaultDefinition) =>
    defaultDefinition.name === switchName ? { ...defaultDefinition, ...definition } : defaultDefinition,
  );
  const environment = createTestEnvironment({ definitions, isSubscriber });
  const simulatedSwitch = environment.network.getSwitch(switchName);
  const profile = await addSimulatedProfile(environment.runtime, simulatedSwitch, { credential });
  return { ...environment, simulatedSwitch, profile };
}

export type TestConnection = Awaited<ReturnType<typeof createTestConnection>>;

export async function createTestConnection(switchName: string, options?: TestSwitchOptions) {
  const testSwitch = await createTestSwitch(switchName, options);
  return { ...testSwitch, connection: await createSwitchConnection(testSwitch.runtime, testSwitch.profile) };
}
