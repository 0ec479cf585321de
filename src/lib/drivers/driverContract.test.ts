import { createSimulatedNetwork } from '../../../dev/simulator/createSimulatedNetwork';
import { adminCredential, readOnlyCredential } from '../../../dev/testCredentials';
import { SECRET_MASK } from '../model/secret';
import { SwitchError } from '../model/switchError';
import { ALL_VLANS } from '../model/vlanList';
import { createDriver } from './createDriver';
import { detectPlatform } from './detectPlatform';
import { NATIVE_PATH } from './iosxe/paths';

const CHECKPOINT = 'app-20260102-030405';
const NEXT_CHECKPOINT = 'app-20260102-030406';
const ROLLBACK = { type: 'rollback', checkpointName: CHECKPOINT };

function expectRows(rows, expectedRows) {
  expect(expectedRows).not.toHaveLength(0);
  for (const expectedRow of expectedRows) expect(rows).toContainEqual(expect.objectContaining(expectedRow));
}

function listNames(items) {
  return items.map(({ name }) => name);
}

describe.each([
  ['nxos', 'dc1-leaf-01'],
  ['iosxe', 'hq-floor2'],
])('the %s driver', (platform, switchName) => {
  const isNxos = platform === 'nxos';
  let options, driver, definition, device, faults, requestLog;

  beforeEach(() => {
    const network = createSimulatedNetwork();
    ({ definition, device, faults, requestLog } = network.getSwitch(switchName));
    options = {
      transport: network.transport,
      endpoint: { host: definition.host, port: 443 },
      trustPolicy: { mode: 'lab' },
      credential: adminCredential,
      assertWriteAllowed: () => {},
      getCurrentTime: Date.now,
      waitForDelay: async () => {},
    };
    driver = createDriver(platform, options);
  });

  function planVlan(id) {
    if (isNxos) return [`vlan ${id}`, '  name USERS', 'exit'];
    const body = { 'Cisco-IOS-XE-native:vlan': { 'Cisco-IOS-XE-vlan:vlan-list': [{ id, name: 'USERS' }] } };
    return [{ method: 'PATCH', path: `${NATIVE_PATH}/vlan`, body }];
  }

  function listLinkedPorts() {
    return definition.interfaces.filter(({ link }) => link && !link.errDisabledCause);
  }

  it('is detected', async () => {
    expect(await detectPlatform(options)).toBe(platform);
  });

  it('is not detected with a wrong password, which is sent once', async () => {
    const credential = { ...adminCredential, password: 'incorrect' };
    await expect(detectPlatform({ ...options, credential })).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(requestLog.filter(({ status }) => status === 401)).toHaveLength(1);
  });

  it.each([
    [adminCredential.password, true],
    ['incorrect', false],
  ])('verifies the password %s as %s', async (password, isAccepted) => {
    const credential = { ...adminCredential, password };
    expect(await createDriver(platform, { ...options, credential }).verifyLogin()).toBe(isAccepted);
  });

  it('reads the overview', async () => {
    const { model, osVersion, serial } = definition;
    expect(await driver.getOverview()).toMatchObject({
      platformInfo: { data: { model, osVersion, serial } },
      interfaces: { error: null },
      resources: { data: { cpuPercent: expect.any(Number), memoryTotalBytes: expect.any(Number) } },
      environment: { data: { fans: expect.arrayContaining([expect.objectContaining({ status: 'ok' })]) } },
    });
  });

  it('reads the linked interfaces', async () => {
    const expectedRows = listLinkedPorts().map(({ name, description = null, link }) => ({
      name,
      description,
      status: 'up',
      speedMbps: link.speedMbps,
    }));
    expectRows(await driver.getInterfaces(), expectedRows);
  });

  it('names the cause of an err-disabled port', async () => {
    expectRows(await driver.getInterfaces(), [{ status: 'errDisabled', statusReason: 'BPDU guard' }]);
  });

  it('reads the switchports', async () => {
    const expectedRows = definition.interfaces
      .filter(({ switchport }) => switchport)
      .map(({ name, switchport: { mode, vlanId, allowedVlans = ALL_VLANS } }) => ({
        interfaceName: name,
        mode,
        ...(mode === 'access' ? { accessVlanId: vlanId } : { allowedVlans }),
      }));
    const switchports = await driver.getSwitchports();
    expectRows(switchports, expectedRows);
    expect(switchports).toHaveLength(expectedRows.length);
  });

  it('reads the IPv4 and IPv6 addresses', async () => {
    const addresses = (await driver.getIpInterfaces()).flatMap((row) => [
      ...row.ipv4Addresses,
      ...row.ipv6Addresses,
    ]);
    expect(addresses.sort()).toEqual(definition.interfaces.flatMap((port) => port.addresses ?? []).sort());
  });

  it('reads optical levels', async () => {
    const { name, link } = listLinkedPorts().find((port) => port.link.receiveDbm);
    const transceiver = (await driver.getTransceivers()).find(({ interfaceName }) => interfaceName === name);
    expect(transceiver.lanes[0].receiveDbm.value).toBeCloseTo(link.receiveDbm, 0);
  });

  it('reads the powered ports', async () => {
    const poweredPorts = (await driver.getPoePorts()).filter(({ status }) => status === 'on');
    expect(poweredPorts.map(({ interfaceName }) => interfaceName)).toEqual(
      listNames(listLinkedPorts().filter(({ link }) => link.poeWatts)),
    );
  });

  it('reads port-channel members', async () => {
    const members = definition.interfaces
      .filter(({ channelGroupId }) => channelGroupId === 1)
      .map(({ name }) => ({ interfaceName: name, state: 'bundled' }));
    expectRows(await driver.getPortChannels(), [{ id: 1, isUp: true, protocol: 'lacp', members }]);
  });

  it('reads the VLANs', async () => {
    expectRows(await driver.getVlans(), definition.vlans);
  });

  it('reads the MAC table', async () => {
    expectRows(await driver.getMacEntries(), definition.macEntries);
  });

  it.each(['macAddress', 'vlanId', 'interfaceName'])('filters the MAC table by %s', async (key) => {
    const value = definition.macEntries[0][key];
    const expectedEntries = (await driver.getMacEntries()).filter((entry) => entry[key] === value);
    expect(await driver.getMacEntries({ [key]: value })).toEqual(expectedEntries);
  });

  it('reads ARP entries and IPv6 neighbours', async () => {
    expectRows(
      [...(await driver.getArpEntries('ipv4')), ...(await driver.getArpEntries('ipv6'))],
      definition.arpEntries,
    );
  });

  it('filters ARP entries by address', async () => {
    const [entry] = definition.arpEntries;
    expect(await driver.getArpEntries('ipv4', { ipAddress: entry.ipAddress })).toMatchObject([
      { ...entry, vrfName: 'default' },
    ]);
  });

  it('reads the VRFs, including the default one', async () => {
    const { name, vrfName } = definition.interfaces.find((port) => port.vrfName);
    expectRows(await driver.getVrfs(), [{ name: 'default' }, { name: vrfName, interfaceNames: [name] }]);
  });

  it('reads routes with every next hop', async () => {
    const routes = [
      ...(await driver.getRoutes('default', 'ipv4')),
      ...(await driver.getRoutes('default', 'ipv6')),
    ];
    expectRows(
      routes.map((route) => ({
        ...route,
        vrfName: 'default',
        nextHops: route.nextHops.map((hop) => hop.ipAddress),
      })),
      definition.routes.filter(({ vrfName }) => vrfName === 'default'),
    );
  });

  it('reads the spanning tree root', async () => {
    const { stpRoot, bridgeMacAddress } = definition;
    expectRows((await driver.getSpanningTree()).instances, [
      {
        name: 'VLAN0010',
        isRoot: !stpRoot,
        rootMacAddress: stpRoot?.macAddress ?? bridgeMacAddress,
        rootInterfaceName: stpRoot?.interfaceName ?? null,
      },
    ]);
  });

  it.each(['lldp', 'cdp'])('reads the %s neighbours', async (protocol) => {
    const expectedRows = listLinkedPorts()
      .filter(({ link }) => link.neighbour?.protocols.includes(protocol))
      .map(({ name, link }) => ({ localInterfaceName: name, deviceName: link.neighbour.deviceName }));
    expectRows(await driver.getNeighbours(protocol), expectedRows);
  });

  it('reads the vPC peer where there is one', async () => {
    expect((await driver.getVpcStatus())?.peerKeepaliveAddress).toBe(definition.vpc?.peerAddress);
  });

  it('reads the processes', async () => {
    expectRows(await driver.getProcesses(), [{ name: expect.any(String), cpuPercent: expect.any(Number) }]);
  });

  it('reads the inventory', async () => {
    expectRows((await driver.getInventory()).modules, [
      { model: definition.model, serial: definition.serial },
    ]);
  });

  it('lists the newest log entry first', async () => {
    await driver.sendOperations(planVlan(30));
    expect((await driver.getLogs()).entries[0].mnemonic).toMatch(/CONFIG_I$/);
  });

  it('masks the secrets of the running configuration', async () => {
    const configText = await driver.getRunningConfig();
    expect(configText).toContain(SECRET_MASK);
    expect(configText).not.toMatch(/\$\d\$|Simulated-/);
  });

  it('finds the running image on flash', async () => {
    const { running } = await driver.getBootInfo();
    expect(listNames((await driver.getFlashListing()).files)).toContain(running.systemImage);
  });

  it('applies operations', async () => {
    expect(await driver.sendOperations(planVlan(30))).toEqual({
      appliedCount: planVlan(30).length,
      failure: null,
    });
    expectRows(await driver.getVlans(), [{ id: 30, name: 'USERS' }]);
  });

  it('stops at a refused operation', async () => {
    faults.failAfterOperationCount = 1;
    expect(await driver.sendOperations([30, 31, 32].flatMap(planVlan))).toMatchObject({
      appliedCount: 1,
      failure: { kind: 'rejected' },
    });
    expect((await driver.getVlans()).map(({ id }) => id)).not.toContain(32);
  });

  it('reports a read-only role as a privilege failure', async () => {
    const viewer = createDriver(platform, { ...options, credential: readOnlyCredential });
    await viewer.getVlans();
    expect(await viewer.sendOperations(planVlan(30))).toMatchObject({
      appliedCount: 0,
      failure: { kind: 'privilege' },
    });
  });

  it('rejects a write whose reply is lost, without resending it', async () => {
    await driver.getVlans();
    faults.selectRequestFault = ({ kind }) => (kind === 'config' ? 'lostReply' : null);
    await expect(driver.sendOperations(planVlan(30))).rejects.toBeInstanceOf(SwitchError);
    expect(requestLog.filter(({ kind }) => kind === 'config')).toHaveLength(1);
  });

  it('sends no write that the guard blocks', async () => {
    function assertWriteAllowed() {
      throw new SwitchError('readOnly', 'No entitlement');
    }
    const viewer = createDriver(platform, { ...options, assertWriteAllowed });
    const results = await Promise.allSettled([
      viewer.sendOperations(planVlan(30)),
      viewer.createCheckpoint(CHECKPOINT, []),
      viewer.deleteCheckpoint(CHECKPOINT),
      viewer.runAction({ type: 'saveConfig' }),
    ]);
    expect(results.map(({ value, reason }) => (reason ?? value.failure).kind)).toEqual(
      Array(4).fill('readOnly'),
    );
    expect(requestLog.filter(({ kind }) => kind !== 'read')).toEqual([]);
  });

  it('replaces an obsolete checkpoint', async () => {
    await driver.createCheckpoint(CHECKPOINT, []);
    await driver.createCheckpoint(NEXT_CHECKPOINT, [CHECKPOINT]);
    expect(listNames((await driver.getCheckpoints()).filter(({ isSystem }) => !isSystem))).toEqual([
      NEXT_CHECKPOINT,
    ]);
  });

  it('deletes a checkpoint', async () => {
    await driver.createCheckpoint(CHECKPOINT, []);
    await driver.deleteCheckpoint(CHECKPOINT);
    expect(device.getCheckpointNames()).not.toContain(CHECKPOINT);
  });

  it.each([
    ['failCheckpoint', () => driver.createCheckpoint(NEXT_CHECKPOINT, [])],
    ['failRollback', () => driver.runAction(ROLLBACK)],
    ['failSave', () => driver.runAction({ type: 'saveConfig' })],
  ])("reports %s with the switch's message", async (fault, runWrite) => {
    await driver.createCheckpoint(CHECKPOINT, []);
    faults[fault] = true;
    await expect(runWrite()).rejects.toMatchObject({ kind: 'rejected', switchMessage: expect.any(String) });
  });

  describe('after a checkpoint and a change', () => {
    let originalConfig;

    beforeEach(async () => {
      originalConfig = device.getRunningConfig();
      await driver.createCheckpoint(CHECKPOINT, []);
      await driver.sendOperations(planVlan(30));
    });

    it('previews the rollback where the platform can', async () => {
      expect(await driver.getRollbackPatch(CHECKPOINT)).toEqual(isNxos ? ['no vlan 30'] : null);
    });

    it('rolls back', async () => {
      await driver.runAction(ROLLBACK);
      expect(device.getRunningConfig()).toBe(originalConfig);
    });

    it('sends the rollback that it planned', async () => {
      const [operation] = await driver.planAction(ROLLBACK);
      await driver.runAction(ROLLBACK);
      expect(requestLog.find(({ kind }) => kind === 'rollback').body).toContain(
        JSON.stringify(operation.body ?? operation),
      );
    });

    it('shows the unsaved difference where the platform can', async () => {
      expect(await driver.getUnsavedDiff()).toEqual(isNxos ? expect.stringContaining('name USERS') : null);
    });

    it('is unsaved until it saves', async () => {
      expect(await driver.getSavedState()).toBe('unsaved');
      await driver.runAction({ type: 'saveConfig' });
      expect(await driver.getSavedState()).toBe('saved');
    });
  });

  it('deletes a file', async () => {
    const { running } = await driver.getBootInfo();
    const fileName = listNames((await driver.getFlashListing()).files).find(
      (name) => name.endsWith('.bin') && name !== running.systemImage,
    );
    await driver.runAction({ type: 'deleteFile', fileName });
    expect(listNames((await driver.getFlashListing()).files)).not.toContain(fileName);
  });

  it('clears counters', async () => {
    const interfaceName = listLinkedPorts().find(({ link }) => link.crcErrorsPerSecond).name;
    const readCrcErrors = async () =>
      (await driver.getInterfaces()).find(({ name }) => name === interfaceName).counters.crcErrors;
    const previousCrcErrors = await readCrcErrors();
    await driver.runAction({ type: 'clearCounters', interfaceName });
    expect(await readCrcErrors()).toBeLessThan(previousCrcErrors);
  });
});
