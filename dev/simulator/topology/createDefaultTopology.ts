import { splitIpPrefix } from '../../../src/lib/model/ipAddress';
import { ALL_VLANS, isVlanInList } from '../../../src/lib/model/vlanList';
import type { SwitchDefinition } from '../SwitchDefinition';
import { createMacAddress, type CabledSwitch, type Endpoint } from './builders';
import { createLabSwitch } from './createLabSwitch';
import { createLeaf } from './createLeaf';
import { createOfficeStack } from './createOfficeStack';

interface Station extends Endpoint {
  switchName: string;
  macAddress: string;
}

/** Lower addresses belong to the switches. */
const FIRST_ENDPOINT_MAC_OCTET = 0x10;

function isSvi(interfaceName: string): boolean {
  return interfaceName.startsWith('Vlan');
}

/** Lists everything that has a MAC address: the cabled endpoints and the switches' own SVIs. */
function listStations(switches: CabledSwitch[]): Station[] {
  let nextMacOctet = FIRST_ENDPOINT_MAC_OCTET;
  return switches.flatMap(({ name: switchName, interfaces, bridgeMacAddress }) =>
    interfaces.flatMap(({ name: interfaceName, endpoints = [], addresses = [] }) => {
      if (!isSvi(interfaceName)) {
        return endpoints.map((endpoint) => ({
          ...endpoint,
          switchName,
          interfaceName,
          macAddress: createMacAddress(nextMacOctet++),
        }));
      }
      const ipAddresses = addresses.map((prefix) => splitIpPrefix(prefix).address);
      const vlanId = Number(interfaceName.slice('Vlan'.length));
      return [{ switchName, interfaceName, ipAddresses, vlanId, macAddress: bridgeMacAddress }];
    }),
  );
}

function createMacEntries(cabledSwitch: CabledSwitch, stations: Station[]): SwitchDefinition['macEntries'] {
  const switchports = new Map(cabledSwitch.interfaces.map(({ name, switchport }) => [name, switchport]));
  return stations.flatMap(({ switchName, macAddress, vlanId, interfaceName: attachedInterfaceName }) => {
    const interfaceName = cabledSwitch.interfaceNamesBySwitch[switchName] ?? attachedInterfaceName;
    const switchport = switchports.get(interfaceName);
    const isLearned =
      switchport &&
      (switchport.mode === 'access' || isVlanInList(vlanId, switchport.allowedVlans ?? ALL_VLANS));
    return isLearned ? [{ macAddress, vlanId, interfaceName }] : [];
  });
}

function createArpEntries(cabledSwitch: CabledSwitch, stations: Station[]): SwitchDefinition['arpEntries'] {
  return cabledSwitch.interfaces
    .filter(({ name }) => isSvi(name))
    .flatMap(({ name: interfaceName, addresses = [] }) => {
      const hasIpv6 = addresses.some((address) => address.includes(':'));
      return stations
        .filter(
          ({ vlanId, macAddress }) =>
            interfaceName === `Vlan${vlanId}` && macAddress !== cabledSwitch.bridgeMacAddress,
        )
        .flatMap(({ ipAddresses, macAddress }) =>
          ipAddresses.map((ipAddress) => ({ ipAddress, macAddress, interfaceName })),
        )
        .filter(({ ipAddress }) => hasIpv6 || !ipAddress.includes(':'));
    });
}

/** Two NX-OS leaves in a vPC, an IOS-XE stack attached to both, and an IOS-XE lab switch behind the stack. */
export function createDefaultTopology(): SwitchDefinition[] {
  const switches = [createLeaf(1), createLeaf(2), createOfficeStack(), createLabSwitch()];
  const stations = listStations(switches);
  return switches.map((cabledSwitch) => {
    const { interfaceNamesBySwitch, interfaces, ...definition } = cabledSwitch;
    return {
      ...definition,
      interfaces: interfaces.map(({ endpoints, ...interfaceDefinition }) => interfaceDefinition),
      macEntries: createMacEntries(cabledSwitch, stations),
      arpEntries: createArpEntries(cabledSwitch, stations),
    };
  });
}
