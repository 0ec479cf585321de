import { isAddressInPrefix } from '../../../src/lib/model/ipAddress';
import { createDefaultTopology } from './createDefaultTopology';

const switches = createDefaultTopology();
const switchesByName = new Map(switches.map((definition) => [definition.name, definition]));
const arpEntries = switches.flatMap((definition) => definition.arpEntries);
const switchLinks = switches.flatMap(({ name: switchName, interfaces }) =>
  interfaces
    .filter(({ link }) => link?.neighbour?.kind === 'switch')
    .map(({ name, link }) => ({ switchName, name, neighbour: link.neighbour })),
);

/** Follows MAC tables across switches to the port or SVI where the address is attached. */
function traceMacAddress(definition, macAddress, vlanId) {
  if (definition.bridgeMacAddress === macAddress) return definition.name;
  const { interfaceName } = definition.macEntries.find(
    (entry) => entry.macAddress === macAddress && entry.vlanId === vlanId,
  );
  const port = definition.interfaces.find(
    ({ name, link, channelGroupId }) =>
      link && (name === interfaceName || interfaceName.toLowerCase() === `port-channel${channelGroupId}`),
  );
  const nextSwitch = switchesByName.get(port.link.neighbour?.deviceName);
  return nextSwitch ? traceMacAddress(nextSwitch, macAddress, vlanId) : `${definition.name} ${interfaceName}`;
}

it('reports each link between simulated switches from both ends', () => {
  const simulatedLinks = switchLinks.filter(({ neighbour }) => switchesByName.has(neighbour.deviceName));
  const localEnds = simulatedLinks.map(({ switchName, name, neighbour }) => [
    switchName,
    name,
    neighbour.deviceName,
    neighbour.interfaceName,
  ]);
  const remoteEnds = localEnds.map((ends) => [...ends.slice(2), ...ends.slice(0, 2)]);
  expect(remoteEnds.sort()).toEqual(localEnds.sort());
});

it('has one neighbour switch that is not simulated', () => {
  const neighbourNames = switchLinks.map(({ neighbour }) => neighbour.deviceName);
  expect(neighbourNames.filter((name) => !switchesByName.has(name))).toEqual(['hq-floor3']);
});

it('leads from every switch to the same port for each MAC address', () => {
  for (const definition of switches) {
    for (const { macAddress, vlanId } of definition.macEntries) {
      expect(traceMacAddress(definition, macAddress, vlanId)).toBe(
        traceMacAddress(switches[0], macAddress, vlanId),
      );
    }
  }
});

it('resolves each IP address to the same MAC address on every switch', () => {
  const distinctPairs = new Set(arpEntries.map(({ ipAddress, macAddress }) => `${ipAddress} ${macAddress}`));
  expect(distinctPairs.size).toBe(new Set(arpEntries.map(({ ipAddress }) => ipAddress)).size);
});

it('keeps each ARP entry inside a subnet of its interface', () => {
  const misplacedEntries = switches.flatMap(({ arpEntries: entries, interfaces }) =>
    entries.filter(
      ({ ipAddress, interfaceName }) =>
        !interfaces
          .find(({ name }) => name === interfaceName)
          .addresses.some((prefix) => isAddressInPrefix(ipAddress, prefix)),
    ),
  );
  expect(misplacedEntries).toEqual([]);
});

it('leads from the first leaf to the printer', () => {
  const { macAddress } = switches[0].arpEntries.find(({ ipAddress }) => ipAddress === '198.51.100.87');
  expect(traceMacAddress(switches[0], macAddress, 110)).toBe('hq-floor2 GigabitEthernet1/0/14');
});

it('uses documentation addresses only', () => {
  const addresses = JSON.stringify(switches).match(/\d+(\.\d+){3}|[\da-f]{4}\.[\da-f]{4}\.[\da-f]+/g);
  const documentationPattern = /^((192\.0\.2|198\.51\.100|203\.0\.113)\.\d+|0\.0\.0\.0|0000\.5e00\.53..)$/;
  expect(addresses.filter((address) => !documentationPattern.test(address))).toEqual([]);
});
