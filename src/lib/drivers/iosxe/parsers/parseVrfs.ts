import { expandInterfaceName } from '../../../model/interfaceName';
import type { IpInterface } from '../../../model/interfaces';
import { DEFAULT_VRF_NAME, type Vrf } from '../../../model/layer3';
import { readRows, readString, readStrings, requireObject } from '../../replyValues';
import { isInternalVrf, requireString } from './leafValues';

type VrfDefinition = Pick<Vrf, 'name' | 'routeDistinguisher'>;

export function parseVrfDefinitions(vrfConfig: unknown): VrfDefinition[] {
  return readRows(requireObject(vrfConfig ?? {}, 'vrf').definition, 'vrf/definition').map((definition) => ({
    name: requireString(definition.name, 'vrf/definition/name'),
    routeDistinguisher: readString(definition.rd),
  }));
}

/** The switch does not list the global VRF, so its members come from `ipInterfaces`. IOS has no VRF state. */
export function parseVrfs(
  entries: unknown,
  definitions: VrfDefinition[],
  ipInterfaces: IpInterface[],
): Vrf[] {
  const defaultVrf: Vrf = {
    name: DEFAULT_VRF_NAME,
    isUp: null,
    routeDistinguisher: null,
    interfaceNames: ipInterfaces
      .filter(({ vrfName }) => vrfName === DEFAULT_VRF_NAME)
      .map(({ interfaceName }) => interfaceName),
  };
  const namedVrfs = readRows(entries, 'vrf-entry').map((entry): Vrf => {
    const name = requireString(entry['vrf-name'], 'vrf-entry/vrf-name');
    return {
      name,
      isUp: null,
      routeDistinguisher:
        definitions.find((definition) => definition.name === name)?.routeDistinguisher ?? null,
      interfaceNames: readStrings(entry.interface).map((member) => expandInterfaceName(member, 'iosxe')),
    };
  });
  return [defaultVrf, ...namedVrfs.filter(({ name }) => !isInternalVrf(name))];
}
