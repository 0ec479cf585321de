import { z } from 'zod';
import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { getMember, readRows, readString, readStrings } from '../../drivers/replyValues';
import { t } from '../../i18n/i18n';
import { getInterfaceKind, type InterfaceKind } from '../../model/interfaceName';
import { parseIpPrefix } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';

/** The kinds that can lead to another router, and so run HSRP, VRRP or BFD. */
const TRANSIT_KINDS: InterfaceKind[] = ['physical', 'portChannel', 'svi', 'subinterface'];

function isTransitInterface({ interfaceName }: { interfaceName: string }): boolean {
  return TRANSIT_KINDS.includes(getInterfaceKind(interfaceName));
}

export function listNxosTransitInterfaces(runningConfig: ConfigNode[]) {
  return matchNodes(runningConfig, /^interface (\S+)$/)
    .map(({ groups: [interfaceName = ''], children }) => ({
      interfaceName,
      vrfName: findValue(children, 'vrf member') ?? DEFAULT_VRF_NAME,
      ipv4Addresses: matchNodes(children, /^ip address (\S+\/\d+)/).flatMap(({ groups }) => groups),
      isRouted: children.some(({ line }) => /^ip(v6)? (address|unnumbered)/.test(line)),
      nodes: children,
    }))
    .filter(isTransitInterface);
}

/** `interfaceLists` is the value of `native/interface`. */
export function listIosxeTransitInterfaces(interfaceLists: unknown) {
  return parseInterfaceConfigs(interfaceLists)
    .filter(isTransitInterface)
    .map(({ interfaceName, config }) => {
      const ipv4Addresses = ['primary', 'secondary']
        .flatMap((name) => readRows(getMember(config, 'ip', 'address', name), `ip/address/${name}`))
        .flatMap(({ address, mask }) => parseIpPrefix(readStrings([address, mask]).join(' ')) ?? []);
      return {
        interfaceName,
        vrfName: readString(getMember(config, 'vrf', 'forwarding')) ?? DEFAULT_VRF_NAME,
        ipv4Addresses,
        isRouted: ipv4Addresses.length > 0 || getMember(config, 'ipv6', 'address') !== undefined,
        config,
      };
    });
}

/** Validates a RoutedInterfaceField. */
export function createRoutedInterfaceSchema(interfaceNames: string[]) {
  return z.string().refine((name) => interfaceNames.includes(name), t('routingAreas.chooseInterface'));
}
