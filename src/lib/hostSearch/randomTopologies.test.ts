import fc from 'fast-check';
import { buildTopology, DEVICE_KINDS } from '../../../test/fleet/buildTopology';
import { createTestFleet } from '../../../test/fleet/createTestFleet';

const switchPlanArbitrary = fc.record({
  platform: fc.constantFrom('nxos', 'iosxe'),
  stackMemberCount: fc.integer({ min: 1, max: 2 }),
  uplinkType: fc.constantFrom('vpc', 'portChannel', 'singleLink'),
  parentIndex: fc.nat(59),
  uplinkProtocols: fc.constantFrom(['cdp'], ['lldp'], ['cdp', 'lldp'], []),
  deviceKinds: fc.array(fc.constantFrom(...DEVICE_KINDS), { minLength: 1, maxLength: 2 }),
});
const plansArbitrary = fc.array(switchPlanArbitrary, { minLength: 2, maxLength: 5 });

/** Runs `assertProperty` on seeded topologies in which one switch is unreachable. */
function checkTopologies(assertProperty, seed) {
  const property = fc.asyncProperty(plansArbitrary, fc.nat(419), async (plans, unreachableIndex) => {
    const { definitions, hosts } = buildTopology(plans, 8);
    const fleet = await createTestFleet({ definitions });
    const unreachableName = definitions[unreachableIndex % definitions.length].name;
    fleet.network.getSwitch(unreachableName).faults.connectionError = 'unreachable';
    await assertProperty({ fleet, hosts, unreachableName });
  });
  return fc.assert(property, { seed, numRuns: 10, unbiased: true, endOnFailure: true });
}

function listExpectedAnswers(hosts, unreachableName) {
  return hosts
    .flatMap(({ attachments, vlanId, isConfirmable }) =>
      attachments
        .filter(({ switchName }) => switchName !== unreachableName)
        .map(({ switchName, interfaceName }) =>
          [isConfirmable ? 'edge' : 'unconfirmed', switchName, interfaceName, vlanId].join(' '),
        ),
    )
    .sort();
}

/** True for a link between switches that runs neither CDP nor LLDP, which no search can recognise. */
function isUnadvertisedUplink({ network }, { profile, interfaceName }) {
  return network.getSwitch(profile.name).definition.interfaces.some(({ name, channelGroupId, link }) => {
    const isSameLink = name === interfaceName || interfaceName.endsWith(`-channel${channelGroupId}`);
    return isSameLink && link?.neighbour?.protocols.length === 0;
  });
}

/** Every port that is presented as an answer. An unadvertised uplink may appear, but only as unconfirmed. */
async function listAnswers(fleet, queryText) {
  const { results } = await fleet.findHost(queryText);
  expect(results).not.toEqual([]);
  return results
    .filter(({ kind }) => kind !== 'incompletePath')
    .filter(({ kind, observation }) => kind !== 'unconfirmed' || !isUnadvertisedUplink(fleet, observation))
    .map(({ kind, observation: { profile, interfaceName, vlanId } }) =>
      [kind, profile.name, interfaceName, vlanId].join(' '),
    )
    .sort();
}

it(
  'answers every IP address with the port of its host and with no uplink',
  () =>
    checkTopologies(async ({ fleet, hosts, unreachableName }) => {
      for (const [index, host] of hosts.entries()) {
        expect(await listAnswers(fleet, host.ipAddresses[index % 2])).toEqual(
          listExpectedAnswers([host], unreachableName),
        );
      }
    }, 1),
  120_000,
);

it(
  'answers every MAC address with its port in each VLAN and with no uplink',
  () =>
    checkTopologies(async ({ fleet, hosts, unreachableName }) => {
      for (const macAddress of new Set(hosts.map((host) => host.macAddress))) {
        const addressHosts = hosts.filter((host) => host.macAddress === macAddress);
        expect(await listAnswers(fleet, macAddress)).toEqual(
          listExpectedAnswers(addressHosts, unreachableName),
        );
      }
    }, 2),
  120_000,
);
