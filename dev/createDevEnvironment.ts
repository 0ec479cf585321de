import { Platform } from 'react-native';
import type { AppServices } from '../src/lib/services/AppServices';
import { createPhoneServices } from '../src/lib/services/createPhoneServices';
import { createHttpSyncApi } from '../src/lib/sync/createHttpSyncApi';
import type { SwitchEndpoint, SwitchTransport } from '../src/lib/transport/SwitchTransport';
import { AdjustableClock } from './AdjustableClock';
import { createBrowserServices } from './createBrowserServices';
import { FakeEntitlementStore } from './FakeEntitlementStore';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { getSyncServerUrl } from './getSyncServerUrl';
import { createSimulatedNetwork } from './simulator/createSimulatedNetwork';
import type { SimulatedNetwork } from './simulator/SimulatedSwitch';

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;

/** Sends every host that is not simulated to the native transport, so that a lab switch can be used. */
function createRoutingTransport(
  network: SimulatedNetwork,
  nativeTransport: SwitchTransport,
): SwitchTransport {
  function selectTransport({ host }: SwitchEndpoint): SwitchTransport {
    const isSimulated = network.switches.some(
      ({ definition }) => definition.host === host || definition.name === host,
    );
    return isSimulated ? network.transport : nativeTransport;
  }
  return {
    sendRequest: (request) => selectTransport(request.endpoint).sendRequest(request),
    fetchCertificate: (request) => selectTransport(request.endpoint).fetchCertificate(request),
  };
}

export function createDevEnvironment() {
  const phoneServices = Platform.OS === 'web' ? null : createPhoneServices();
  const clock = new AdjustableClock(phoneServices?.clock);
  const network = createSimulatedNetwork({ getCurrentTime: () => clock.getCurrentTime() });
  const deviceServices = phoneServices ?? createBrowserServices();
  const services = {
    ...deviceServices,
    clock,
    switchTransport: phoneServices
      ? createRoutingTransport(network, phoneServices.switchTransport)
      : network.transport,
    entitlementStore: new FakeEntitlementStore(clock, deviceServices.keyValueStorage),
    networkMonitor: new FakeNetworkMonitor(),
    syncApi: createHttpSyncApi(getSyncServerUrl()),
  } satisfies AppServices;
  phoneServices?.networkMonitor.addLinkListener((isLinkUp) => services.networkMonitor.setLinkState(isLinkUp));
  return { network, services };
}
