import { parseMacAddress } from '../../../../src/lib/model/macAddress';
import type { SwitchDefinition } from '../../SwitchDefinition';
import { INVALID_COMMAND, refuseIf } from '../engine/cliError';
import { getInterfaceName, requireInterfaceNode } from '../engine/interfaceNodes';
import type { CommandContext, NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { isVlanActive, isVlanMember, readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

type MacEntry = SwitchDefinition['macEntries'][number];

const SUPERVISOR_PORT = 'sup-eth1(R)';

export function listLearnedEntries(state: NxosState): MacEntry[] {
  const ports = new Map(readInterfaceStates(state).map((port) => [port.name, port]));
  const initialSwitchports = new Map(
    state.definition.interfaces.map(({ name, switchport }) => [name, switchport]),
  );
  return state.definition.macEntries.flatMap((entry) => {
    const port = ports.get(entry.interfaceName);
    if (!port?.isUp) return [];
    // A host that sends untagged frames is learned in whichever VLAN its access port now has.
    const initialSwitchport = initialSwitchports.get(port.name);
    const isUntagged = initialSwitchport?.mode === 'access' && initialSwitchport.vlanId === entry.vlanId;
    const vlanId = isUntagged && port.mode === 'access' ? port.accessVlanId : entry.vlanId;
    if (!isVlanActive(state.config, vlanId) || !isVlanMember(port, vlanId)) return [];
    return [{ macAddress: entry.macAddress, vlanId, interfaceName: port.channelName ?? port.name }];
  });
}

function listGatewayEntries(state: NxosState): MacEntry[] {
  return readInterfaceStates(state)
    .filter(({ type, isUp }) => type === 'Vlan' && isUp)
    .map(({ name }) => ({
      macAddress: state.definition.bridgeMacAddress,
      vlanId: Number(name.slice('Vlan'.length)),
      interfaceName: SUPERVISOR_PORT,
    }));
}

function createMacRow({ macAddress, vlanId, interfaceName }: MacEntry): object {
  const isGateway = interfaceName === SUPERVISOR_PORT;
  return {
    disp_mac_addr: macAddress,
    disp_type: isGateway ? 'G' : 'dynamic',
    disp_vlan: String(vlanId),
    disp_is_static: isGateway ? 'enabled' : 'disabled',
    disp_age: isGateway ? '-' : '0',
    disp_is_secure: 'F',
    disp_is_ntfy: 'F',
    disp_port: interfaceName,
  };
}

function getMacTable({
  state,
  values: [addressFilter, interfaceFilter, vlanFilter],
}: CommandContext): object {
  const macAddress = addressFilter && parseMacAddress(addressFilter);
  refuseIf(macAddress === null, INVALID_COMMAND);
  const interfaceName =
    interfaceFilter && getInterfaceName(requireInterfaceNode(state.config, interfaceFilter));
  const entries = [...listLearnedEntries(state), ...listGatewayEntries(state)].filter(
    (entry) =>
      (!macAddress || entry.macAddress === macAddress) &&
      (!interfaceName || entry.interfaceName === interfaceName) &&
      (!vlanFilter || entry.vlanId === Number(vlanFilter)),
  );
  return createTable('mac_address', entries.map(createMacRow));
}

export const macTableModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show mac address-table(?: address (\S+))?(?: interface (\S+))?(?: vlan (\d+))?$/,
      getJson: getMacTable,
    },
  ],
};
