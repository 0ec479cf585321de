import { createSimulatedNetwork } from '../../dev/simulator/createSimulatedNetwork';
import { adminCredential } from '../../dev/testCredentials';
import { createDriver } from '../../src/lib/drivers/createDriver';
import { PLAYBOOK_TIMEOUT_MS, runAnsibleTasks } from './ansiblePlaybook';

const network = createSimulatedNetwork();

function readVlansWithDriver({ definition: { platform, host } }) {
  return createDriver(platform, {
    transport: network.transport,
    endpoint: { host, port: 443 },
    trustPolicy: { mode: 'lab' },
    credential: adminCredential,
    assertWriteAllowed: () => undefined,
    getCurrentTime: Date.now,
    waitForDelay: async () => undefined,
  }).getVlans();
}

describe('cisco.nxos over httpapi', () => {
  const leaf = network.getSwitch('dc1-leaf-01');
  const createVlanTask = {
    'cisco.nxos.nxos_vlans': { config: [{ vlan_id: 30, name: 'USERS' }], state: 'merged' },
  };
  let readResult, createResult, repeatResult;

  beforeAll(async () => {
    [readResult, createResult, repeatResult] = await runAnsibleTasks(leaf, [
      { 'cisco.nxos.nxos_vlans': { state: 'gathered' } },
      createVlanTask,
      createVlanTask,
    ]);
  }, PLAYBOOK_TIMEOUT_MS);

  it('reads the VLANs', () => {
    expect(readResult.gathered).toContainEqual(expect.objectContaining({ vlan_id: 10, name: 'WEB' }));
  });

  it('reports a change on the first run only', () => {
    expect([createResult.changed, repeatResult.changed]).toEqual([true, false]);
  });

  it('creates a VLAN that the driver reads', async () => {
    expect(await readVlansWithDriver(leaf)).toContainEqual(
      expect.objectContaining({ id: 30, name: 'USERS' }),
    );
  });
});

describe('restconf_get and restconf_config', () => {
  const stack = network.getSwitch('hq-floor2');
  const path = '/data/Cisco-IOS-XE-native:native/vlan';
  let readResult;

  beforeAll(async () => {
    const content = JSON.stringify({
      'Cisco-IOS-XE-native:vlan': { 'Cisco-IOS-XE-vlan:vlan-list': [{ id: 30, name: 'USERS' }] },
    });
    [readResult] = await runAnsibleTasks(stack, [
      { 'ansible.netcommon.restconf_get': { path } },
      { 'ansible.netcommon.restconf_config': { path, method: 'patch', content } },
    ]);
  }, PLAYBOOK_TIMEOUT_MS);

  it('reads the VLANs', () => {
    expect(readResult.response['Cisco-IOS-XE-native:vlan']['Cisco-IOS-XE-vlan:vlan-list']).toContainEqual({
      id: 10,
      name: 'WEB',
    });
  });

  it('creates a VLAN that the driver reads', async () => {
    expect(await readVlansWithDriver(stack)).toContainEqual(
      expect.objectContaining({ id: 30, name: 'USERS' }),
    );
  });
});
