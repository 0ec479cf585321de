import { getAddressFamily, parseIpAddress } from '../../../../src/lib/model/ipAddress';
import type { AddressFamily } from '../../../../src/lib/model/layer3';
import { hashText } from '../../counters';
import { INVALID_ADDRESS, refuseIf } from '../engine/cliError';
import type { CommandContext, NxosModule } from '../engine/NxosModule';
import { createTable, formatIsoDuration } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import { listLearnedEntries } from './macTable';
import { selectVrfNames } from './vrfs';

const REFRESH_INTERVAL_SECONDS = 1125;

function listEntries({ state, values: [addressFilter, vrfArgument] }: CommandContext, family: AddressFamily) {
  const selectedAddress = addressFilter && parseIpAddress(addressFilter);
  refuseIf(selectedAddress === null, INVALID_ADDRESS);
  const vrfNames = selectVrfNames(state.config, vrfArgument);
  const ports = readInterfaceStates(state).filter(
    ({ isUp, vrfName, addresses }) =>
      isUp && vrfNames.includes(vrfName) && addresses.some((address) => getAddressFamily(address) === family),
  );
  const entries = state.definition.arpEntries.filter(
    ({ ipAddress }) =>
      getAddressFamily(ipAddress) === family && (!selectedAddress || ipAddress === selectedAddress),
  );
  return ports.flatMap(({ name, vrfName }) =>
    entries
      .filter(({ interfaceName }) => interfaceName === name)
      .map((entry) => {
        const ageSeconds =
          (state.getCurrentTime() / 1000 + hashText(entry.ipAddress)) % REFRESH_INTERVAL_SECONDS;
        return { ...entry, vrfName, age: formatIsoDuration(ageSeconds + 1) };
      }),
  );
}

function getArpTable(context: CommandContext): object {
  const {
    state,
    values: [, vrfArgument],
  } = context;
  const learnedPortNames = new Map(
    listLearnedEntries(state).map((entry) => [
      `Vlan${entry.vlanId} ${entry.macAddress}`,
      entry.interfaceName,
    ]),
  );
  const rows = listEntries(context, 'ipv4').map(({ interfaceName, ipAddress, macAddress, vrfName, age }) => ({
    'intf-out': interfaceName,
    'ip-addr-out': ipAddress,
    'time-stamp': age,
    mac: macAddress,
    'phy-intf': learnedPortNames.get(`${interfaceName} ${macAddress}`) ?? interfaceName,
    flags: '',
    'adj-vrf-name': vrfName,
  }));
  return createTable('vrf', [
    { 'vrf-name-out': vrfArgument || 'default', 'cnt-total': rows.length, ...createTable('adj', rows) },
  ]);
}

function getIpv6Neighbours(context: CommandContext): object {
  const entries = listEntries(context, 'ipv6');
  const vrfRows = selectVrfNames(context.state.config, context.values[1]).map((vrfName) => {
    const rows = entries
      .filter((entry) => entry.vrfName === vrfName)
      .map(({ interfaceName, ipAddress, macAddress, age }) => ({
        'intf-out': interfaceName,
        'ipv6-addr': ipAddress,
        'time-stamp': age,
        mac: macAddress,
        pref: 50,
        owner: 'icmpv6',
      }));
    return {
      'vrf-name-out': vrfName,
      ...createTable('afi', [{ afi: 'ipv6', count: rows.length, ...createTable('adj', rows) }]),
    };
  });
  return createTable('vrf', vrfRows);
}

export const arpTableModule: NxosModule = {
  showCommands: [
    { pattern: /^show ip arp(?: ([\d.]+))?(?: detail)?(?: vrf (\S+))?$/, getJson: getArpTable },
    { pattern: /^show ipv6 neighbor(?: (\S*:\S*))?(?: vrf (\S+))?$/, getJson: getIpv6Neighbours },
  ],
};
