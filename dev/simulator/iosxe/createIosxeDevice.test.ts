import { createTestClient } from './createTestClient';

const NATIVE = 'data/Cisco-IOS-XE-native:native';
const FLASH =
  'data/Cisco-IOS-XE-platform-software-oper:cisco-platform-software/q-filesystem=fru-rp,0,0,-1/partitions=flash%3A';
const link = { speedMbps: 1000, inBitsPerSecond: 8e6, outBitsPerSecond: 8e6 };
const access = { mode: 'access', vlanId: 10 };
const trunk = { mode: 'trunk' };

let client;

function createSmallSwitch(overrides) {
  return createTestClient({
    vlans: [
      { id: 10, name: 'WEB' },
      { id: 20, name: 'DATABASE' },
    ],
    interfaces: [
      { name: 'GigabitEthernet1/0/1', switchport: access, link: { ...link, poeWatts: 6 } },
      { name: 'GigabitEthernet1/0/2', switchport: access, link: { ...link, errDisabledCause: 'bpduGuard' } },
      { name: 'GigabitEthernet1/0/3', switchport: trunk, channelGroupId: 1, link },
      { name: 'GigabitEthernet1/0/4', switchport: trunk, channelGroupId: 1, link },
      { name: 'Port-channel1', switchport: trunk },
      { name: 'Vlan10', addresses: ['198.51.100.2/28'] },
    ],
    macEntries: [{ macAddress: '0000.5e00.5310', vlanId: 10, interfaceName: 'GigabitEthernet1/0/1' }],
    ...overrides,
  });
}

function getPortPath(portNumber) {
  return `${NATIVE}/interface/GigabitEthernet=1%2F0%2F${portNumber}`;
}

function putNode(path, value) {
  return client.sendRequest('PUT', path, { [path.split('/').at(-1).split('=')[0]]: value }).status;
}

function putVlan(id) {
  return putNode(`${NATIVE}/vlan/vlan-list=${id}`, { id, name: `V${id}` });
}

function readInterfaceLeaf(name, leafPath) {
  return client.readValue(
    `data/Cisco-IOS-XE-interfaces-oper:interfaces/interface=${encodeURIComponent(name)}/${leafPath}`,
  );
}

function readRoute(prefix) {
  const ribPath = 'data/ietf-routing:routing-state/routing-instance=default/ribs/rib=ipv4-default';
  return client.readValue(`${ribPath}/routes/route=${encodeURIComponent(prefix)}`)?.[0];
}

function createCheckpoint() {
  return client.invokeRpc('Cisco-IOS-XE-rpc:copy', {
    'source-drop-node-name': 'running-config',
    'destination-drop-node-name': 'flash:before.cfg',
  });
}

function rollBackConfig() {
  return client.invokeRpc('cisco-ia:rollback', { 'target-url': 'flash:before.cfg' });
}

function hasUnsavedConfig() {
  return client.readValue(
    'data/Cisco-IOS-XE-device-hardware-oper:device-hardware-data/device-hardware/device-system-data/unsaved-config',
  );
}

beforeEach(() => {
  client = createSmallSwitch();
});

describe('operational state', () => {
  it('reports a shut port as down', () => {
    putNode(`${getPortPath(1)}/shutdown`, [null]);

    expect(readInterfaceLeaf('GigabitEthernet1/0/1', 'oper-status')).toBe('if-oper-state-no-pass');
  });

  it('logs a shutdown', () => {
    putNode(`${getPortPath(1)}/shutdown`, [null]);

    const entries = client.readValue(
      'data/CISCO-SYSLOG-MIB:CISCO-SYSLOG-MIB/clogHistoryTable/clogHistoryEntry',
    );
    expect(entries.map((entry) => entry.clogHistMsgText)).toContain(
      'Interface GigabitEthernet1/0/1, changed state to administratively down',
    );
  });

  it('recovers an err-disabled port after a bounce', () => {
    expect(readInterfaceLeaf('GigabitEthernet1/0/2', 'intf-ext-state/port-error-reason')).toBe(
      'port-err-bpduguard',
    );

    putNode(`${getPortPath(2)}/shutdown`, [null]);
    client.sendRequest('DELETE', `${getPortPath(2)}/shutdown`);

    expect(readInterfaceLeaf('GigabitEthernet1/0/2', 'oper-status')).toBe('if-oper-state-ready');
  });

  it('drops the MAC addresses of a port that leaves their VLAN', () => {
    const portsPath =
      'data/Cisco-IOS-XE-matm-oper:matm-oper-data/matm-table=mat-vlan,10/matm-mac-entry?fields=port';
    expect(client.readValue(portsPath)).toContainEqual({ port: 'GigabitEthernet1/0/1' });

    putNode(`${getPortPath(1)}/switchport-config/switchport/access/vlan/vlan`, 20);

    expect(client.readValue(portsPath)).toEqual([{ port: 'Vlan10' }]);
  });

  it('withdraws the routes through the SVI of a deleted VLAN', () => {
    expect(readRoute('0.0.0.0/0')).toBeDefined();

    client.sendRequest('DELETE', `${NATIVE}/vlan/vlan-list=10`);

    expect(readRoute('0.0.0.0/0')).toBeUndefined();
  });

  it('installs the static path with the lowest distance', () => {
    putNode(`${NATIVE}/ip/route/ip-route-interface-forwarding-list=192.0.2.0,255.255.255.0`, {
      prefix: '192.0.2.0',
      mask: '255.255.255.0',
      'fwd-list': [{ fwd: '198.51.100.3', metric: 200 }, { fwd: '198.51.100.4' }],
    });

    expect(readRoute('192.0.2.0/24')['next-hop']['next-hop-address']).toBe('198.51.100.4');
  });

  it('powers a device off when PoE is disabled', () => {
    const portsPath = 'data/Cisco-IOS-XE-poe-oper:poe-oper-data/poe-port-detail';
    expect(client.readValue(portsPath)).toHaveLength(1);

    putNode(`${getPortPath(1)}/power/inline/never-choice`, [null]);

    expect(client.sendRequest('GET', portsPath).status).toBe(204);
  });

  it('reduces the speed of a port-channel that loses a member', () => {
    client.sendRequest('DELETE', `${getPortPath(3)}/channel-group`);

    expect(readInterfaceLeaf('Port-channel1', 'speed')).toBe('1000000000');
  });

  it('repeats a layer 2 edit of a port-channel on its members', () => {
    const leafPath = 'switchport-config/switchport/trunk/native/vlan/vlan-id';
    putNode(`${NATIVE}/interface/Port-channel=1/${leafPath}`, 20);

    expect(client.readValue(`${getPortPath(3)}/${leafPath}`)).toBe(20);
  });

  it('suspends a member whose settings differ from its port-channel', () => {
    putNode(`${getPortPath(3)}/switchport-config/switchport/trunk/native/vlan/vlan-id`, 20);

    const members = client.readValue(
      'data/Cisco-IOS-XE-lacp-oper:lag-oper-data/lacp-port-channel=1/lacp-member-state',
    );
    expect(members.map(({ state }) => state)).toEqual(['lacp-susp', 'lacp-bndl']);
  });

  it('becomes the STP root with the best priority', () => {
    const rootPortPath = 'data/Cisco-IOS-XE-spanning-tree-oper:stp-details/stp-detail=VLAN0010/root-port';
    expect(client.readValue(rootPortPath)).toBeGreaterThan(0);

    putNode(`${NATIVE}/spanning-tree/vlan=10`, { id: '10', priority: 0 });

    expect(client.readValue(rootPortPath)).toBe(0);
  });

  it('disables STP on a VLAN whose spanning-tree entry is deleted', () => {
    putNode(`${NATIVE}/spanning-tree/vlan=10`, { id: '10', priority: 0 });
    client.sendRequest('DELETE', `${NATIVE}/spanning-tree/vlan=10`);

    const instances = client.readValue('data/Cisco-IOS-XE-spanning-tree-oper:stp-details/stp-detail');
    expect(instances.map(({ instance }) => instance)).toEqual(['VLAN0001', 'VLAN0020']);
  });

  it('advances counters with the clock', () => {
    const firstOctets = Number(readInterfaceLeaf('GigabitEthernet1/0/1', 'statistics/in-octets'));
    client.clock.timeMs += 30_000;

    expect(Number(readInterfaceLeaf('GigabitEthernet1/0/1', 'statistics/in-octets'))).toBeGreaterThan(
      firstOctets,
    );
  });

  it('clears the counters of the named interface only', () => {
    client.invokeRpc('Cisco-IOS-XE-rpc:clear', { count: 'GigabitEthernet1/0/1' });

    expect(readInterfaceLeaf('GigabitEthernet1/0/1', 'statistics/in-octets')).toBe('0');
    expect(Number(readInterfaceLeaf('GigabitEthernet1/0/3', 'statistics/in-octets'))).toBeGreaterThan(0);
  });
});

describe('refusals', () => {
  it.each([
    ['a duplicate VLAN name', `${NATIVE}/vlan/vlan-list=30`, { id: 30, name: 'WEB' }],
    ['a name for VLAN 1', `${NATIVE}/vlan/vlan-list=1`, { id: 1, name: 'FIRST' }],
    ['a port that the hardware lacks', getPortPath(9), { name: '1/0/9' }],
    [
      'an address on a switchport',
      `${getPortPath(1)}/ip/address/primary`,
      { address: '192.0.2.1', mask: '255.255.255.0' },
    ],
    [
      'a channel group without its port-channel',
      `${getPortPath(1)}/channel-group`,
      { number: 2, mode: 'active' },
    ],
    ['a static member in an LACP channel', `${getPortPath(1)}/channel-group`, { number: 1, mode: 'on' }],
    ['an undefined VRF', `${NATIVE}/interface/Vlan=10/vrf/forwarding`, 'GUEST'],
    ['a bridge priority between increments', `${NATIVE}/spanning-tree/vlan=10`, { id: '10', priority: 100 }],
  ])('refuses %s', (_description, path, value) => {
    expect(putNode(path, value)).toBe(400);
  });

  it('refuses a VLAN in VTP client mode', () => {
    client = createSmallSwitch({ vtpMode: 'client' });

    expect(putVlan(30)).toBe(400);
  });
});

describe('checkpoints', () => {
  it('finds a copied configuration on flash by its bare name', () => {
    createCheckpoint();

    expect(client.readValue(`${FLASH}/partition-content=before.cfg/type`)).toBe('file');
  });

  it('deletes a checkpoint file', () => {
    client.device.addCheckpoint('other');
    createCheckpoint();
    client.invokeRpc('Cisco-IOS-XE-rpc:delete', { 'filename-drop-node-name': 'flash:before.cfg' });

    expect(client.device.getCheckpointNames()).toEqual(['other']);
  });

  it.each([
    ['transparent', undefined],
    ['server', 'V30'],
  ])('in VTP %s mode leaves a rolled-back VLAN as %s', (vtpMode, expectedName) => {
    client = createSmallSwitch({ vtpMode });
    createCheckpoint();
    putVlan(30);
    rollBackConfig();

    expect(client.readValue('data/Cisco-IOS-XE-vlan-oper:vlans/vlan=30/name')).toBe(expectedName);
  });

  it('refuses a rollback to a missing file', () => {
    expect(JSON.stringify(rollBackConfig().body)).toMatch('Could not open file');
  });

  it('reports unsaved configuration until it is saved', () => {
    putVlan(30);
    expect(hasUnsavedConfig()).toBe(true);

    client.invokeRpc('cisco-ia:save-config');

    expect(hasUnsavedConfig()).toBe(false);
  });
});

describe('faults', () => {
  it('writes no file under failCheckpoint', () => {
    client.faults.failCheckpoint = true;

    expect(createCheckpoint().status).toBe(400);
    expect(client.device.getCheckpointNames()).toEqual([]);
  });

  it.each([
    ['failRollback', rollBackConfig],
    ['failSave', () => client.invokeRpc('cisco-ia:save-config')],
  ])('leaves an edit unsaved under %s', (faultName, invokeFailingRpc) => {
    createCheckpoint();
    putVlan(30);
    client.faults[faultName] = true;

    expect(invokeFailingRpc().status).toBe(400);
    expect(hasUnsavedConfig()).toBe(true);
  });

  it('refuses one edit after failAfterOperationCount edits', () => {
    client.faults.failAfterOperationCount = 1;

    expect([putVlan(30), putVlan(31), putVlan(32)]).toEqual([201, 400, 201]);
  });

  it('acknowledges and drops an edit under discardConfig', () => {
    client.faults.discardConfig = true;

    expect(putVlan(30)).toBe(201);
    expect(hasUnsavedConfig()).toBe(false);
  });
});
