import type { Vrf } from '../../../model/layer3';
import { readString } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readIsUp } from '../nxosValues';

const UNSET_ROUTE_DISTINGUISHER = '0:0';

/** Parses `show vrf interface` into each interface's VRF name. */
export function parseVrfMembership(body: unknown): Map<string, string> {
  const entries = parseRows<[string, string]>(readBodyTable(body, 'if'), (row) => {
    const interfaceName = readInterfaceName(row.if_name);
    const vrfName = readString(row.vrf_name);
    return interfaceName && vrfName ? [interfaceName, vrfName] : null;
  });
  return new Map(entries);
}

export function parseVrfs(body: unknown, vrfNameByInterface = new Map<string, string>()): Vrf[] {
  const interfaceNames = [...vrfNameByInterface.keys()];
  return parseRows(readBodyTable(body, 'vrf'), (row) => {
    const name = readString(row.vrf_name);
    if (!name) return null;
    return {
      name,
      isUp: readIsUp(row.vrf_state),
      routeDistinguisher: row.rd === UNSET_ROUTE_DISTINGUISHER ? null : readString(row.rd),
      interfaceNames: interfaceNames.filter(
        (interfaceName) => vrfNameByInterface.get(interfaceName) === name,
      ),
    };
  });
}
