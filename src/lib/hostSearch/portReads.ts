import type { SwitchReads } from '../drivers/SwitchDriver';
import { getInterfaceKind } from '../model/interfaceName';
import type { PortChannel, SwitchInterface } from '../model/interfaces';
import type { Neighbour, Vlan } from '../model/layer2';
import { captureReadResult } from '../model/readResult';
import type { PortDetails } from './observations';

/** For evidence that a result can do without: a disabled protocol or a refused read gives no rows. */
export async function readOptionalRows<Row>(readRows: () => Promise<Row[]>): Promise<Row[]> {
  return (await captureReadResult(readRows)).data ?? [];
}

/** Sends no request unless one of `interfaceNames` is a port-channel. */
export async function readPortChannels(
  driver: SwitchReads,
  interfaceNames: string[],
): Promise<PortChannel[]> {
  const hasPortChannel = interfaceNames.some((name) => getInterfaceKind(name) === 'portChannel');
  return hasPortChannel ? readOptionalRows(() => driver.getPortChannels()) : [];
}

function listMemberNames(portChannels: readonly PortChannel[], interfaceName: string): string[] {
  const portChannel = portChannels.find(({ name }) => name === interfaceName);
  return portChannel?.members.map((member) => member.interfaceName) ?? [];
}

/** A port-channel's neighbours are reported on its members. */
export function selectPortNeighbours(
  neighbours: readonly Neighbour[],
  portChannels: readonly PortChannel[],
  interfaceName: string,
): Neighbour[] {
  const portNames = [interfaceName, ...listMemberNames(portChannels, interfaceName)];
  return neighbours.filter(({ localInterfaceName }) => portNames.includes(localInterfaceName));
}

export function buildPortDetails(
  interfaceName: string,
  tables: { interfaces: SwitchInterface[]; vlans: Vlan[]; portChannels: PortChannel[] },
): PortDetails {
  const port = tables.interfaces.find(({ name }) => name === interfaceName);
  return {
    description: port?.description ?? null,
    status: port?.status ?? null,
    speedMbps: port?.speedMbps ?? null,
    vlans: tables.vlans,
    memberNames: listMemberNames(tables.portChannels, interfaceName),
    panelPortNames: tables.interfaces.filter(({ kind }) => kind === 'physical').map(({ name }) => name),
  };
}
