import { createScriptedSwitch, createShowResponse } from '../../../../test/fakes/scriptedNxapi';
import { createTable, getSampleOutputs, SAMPLE_BODIES } from '../../../../test/fakes/nxosSampleBodies';
import { createNxosDriver } from './createNxosDriver';

const INVALID_COMMAND = { code: '400', msg: 'Input CLI command error', clierror: '% Invalid command\n' };
const TOO_LARGE = { code: '413', msg: 'Response size too large' };

/** A switch that replies from `outputs`, then from the samples, and stops a batch at its first failure. */
function createReader(outputs = {}) {
  const batches = [];
  const { options } = createScriptedSwitch((request) => {
    const { commands, bodies } = getSampleOutputs(request);
    batches.push(commands);
    const results = commands.map((command, index) => outputs[command] ?? { body: bodies[index] });
    return createShowResponse(results.slice(0, results.findIndex(({ code }) => code) + 1 || undefined));
  });
  return { driver: createNxosDriver(options), batches };
}

it.each(['getOverview', 'getIpInterfaces', 'getVrfs', 'getVpcStatus', 'getBootInfo', 'getMacEntries'])(
  'needs one request for %s',
  async (methodName) => {
    const { driver, batches } = createReader();
    await driver[methodName]();
    expect(batches).toHaveLength(1);
  },
);

it('sends at most ten commands per request', async () => {
  const { driver, batches } = createReader();
  await driver.configReader.readStructured(
    Array.from({ length: 12 }, (_, index) => `show vlan id ${index + 1}`),
  );
  expect(batches.map((batch) => batch.length)).toEqual([10, 2]);
});

describe('getOverview', () => {
  it('reads the commands after a failed one', async () => {
    const { driver } = createReader({ 'show system resources': INVALID_COMMAND });
    expect(await driver.getOverview()).toMatchObject({
      platformInfo: { error: null },
      interfaces: { error: null },
      resources: { error: { kind: 'unsupported' } },
      environment: { error: null },
    });
  });

  it("prefers the chassis serial to the supervisor's", async () => {
    const { platformInfo } = await createReader().driver.getOverview();
    expect(platformInfo.data).toMatchObject({ model: 'N9K-C9504', serial: 'CHASSIS1' });
  });
});

it.each([
  [INVALID_COMMAND, 'featureDisabled'],
  [{ code: '400', clierror: 'Error: AAA authorization failed for command' }, 'privilege'],
  [{ body: '% Permission denied for the role\n' }, 'privilege'],
  [{ code: '501', msg: 'Structured output unsupported' }, 'unsupported'],
  [{ clierror: '% Permission denied for the role\n' }, 'privilege'],
  [TOO_LARGE, 'responseTooLarge'],
])('classifies the output %j as %s', async (output, kind) => {
  const { driver } = createReader({ 'show lldp neighbors detail': output });
  await expect(driver.getNeighbours('lldp')).rejects.toMatchObject({ kind });
});

it.each([{}, { body: '' }, { body: null }, { code: '400', clierror: 'ERROR: No neighbour information' }])(
  'reads the output %j as an empty table',
  async (output) => {
    expect(await createReader({ 'show lldp neighbors detail': output }).driver.getNeighbours('lldp')).toEqual(
      [],
    );
  },
);

it('has no vPC status while the feature is disabled', async () => {
  const { driver } = createReader({
    'show vpc': INVALID_COMMAND,
    'show vpc peer-keepalive': INVALID_COMMAND,
  });
  expect(await driver.getVpcStatus()).toBeNull();
});

it('lists IPv4 interfaces on a model without IPv6', async () => {
  const { driver } = createReader({ 'show ipv6 interface vrf all': INVALID_COMMAND });
  expect(await driver.getIpInterfaces()).toMatchObject([{ interfaceName: 'Vlan10', ipv6Addresses: [] }]);
});

it('reports an unknown saved state when the role may not read it', async () => {
  const { driver } = createReader({
    'show running-config diff': { code: '400', clierror: '% Permission denied for the role' },
  });
  expect(await driver.getSavedState()).toBe('unknown');
});

it('refuses an empty running configuration', async () => {
  const { driver } = createReader({ 'show running-config': { body: {} } });
  await expect(driver.configReader.readRunningConfig()).rejects.toMatchObject({ kind: 'unexpectedReply' });
});

it('reads a MAC table that is too large per VLAN', async () => {
  const { driver } = createReader({
    'show mac address-table': TOO_LARGE,
    'show vlan brief': {
      body: createTable('vlanbriefxbrief', [{ 'vlanshowbr-vlanid': 1 }, { 'vlanshowbr-vlanid': 10 }]),
    },
    'show mac address-table vlan 10': { body: SAMPLE_BODIES['show mac address-table'] },
  });
  expect(await driver.getMacEntries()).toMatchObject([{ vlanId: 10 }]);
});

it('reads an ARP table that is too large per VRF', async () => {
  const { driver } = createReader({
    'show ip arp detail vrf all': TOO_LARGE,
    'show ip arp detail vrf LAB': { body: SAMPLE_BODIES['show ip arp detail vrf all'] },
  });
  expect(await driver.getArpEntries('ipv4')).toMatchObject([{ ipAddress: '192.0.2.9' }]);
});

it('takes the VRF of an ARP entry listed under "all" from its interface', async () => {
  expect(await createReader().driver.getArpEntries('ipv4')).toMatchObject([{ vrfName: 'LAB' }]);
});

it('finds an IPv6 neighbour by any spelling of its address', async () => {
  expect(await createReader().driver.getArpEntries('ipv6', { ipAddress: '2001:DB8:0::9' })).toHaveLength(1);
});

it.each(['a ;reload', 'a>bootflash:nxos.bin', 'a|vsh'])(
  'sends nothing for the VRF name %j',
  async (vrfName) => {
    const { driver, batches } = createReader();
    await expect(driver.getRoutes(vrfName, 'ipv4')).rejects.toMatchObject({ kind: 'unsafeText' });
    expect(batches).toEqual([]);
  },
);
