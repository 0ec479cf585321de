import { createResponse } from '../../../../test/fakes/scriptedNxapi';
import {
  createDataResponse,
  createScriptedIosxeDriver,
  respondByPath,
} from '../../../../test/fakes/scriptedRestconf';
import { SwitchError } from '../../model/switchError';

const fanSensorResponse = createDataResponse('environment-sensor', [{ name: 'FAN 1', state: 'Norm' }]);

describe('getOverview', () => {
  it('needs five requests', async () => {
    const { driver, requests } = createScriptedIosxeDriver(
      respondByPath({ 'environment-sensor': fanSensorResponse }),
    );
    await driver.getOverview();
    expect(requests).toHaveLength(5);
  });

  it('supplies the release to later reads', async () => {
    const { driver, requests } = createScriptedIosxeDriver();
    await driver.getOverview();
    expect(await driver.configReader.getRelease()).toEqual({ major: 17, minor: 15, patch: 1 });
    expect(requests.filter(({ path }) => path.endsWith('/device-hardware'))).toHaveLength(1);
  });

  it('degrades only the part that the account may not read', async () => {
    const { driver } = createScriptedIosxeDriver(
      respondByPath({ 'device-hardware': createResponse(403, '') }),
    );
    expect(await driver.getOverview()).toMatchObject({
      platformInfo: { error: { kind: 'privilege' } },
      interfaces: { error: null },
      savedState: 'unknown',
    });
  });

  it('reads power supplies from the components when the sensors have none', async () => {
    const supply = {
      cname: 'PowerSupplyModule1',
      state: { type: 'comp-power-supply', status: 'status-disabled', 'part-no': 'C9600-PWR-2KWAC' },
    };
    const { driver } = createScriptedIosxeDriver(
      respondByPath({ components: createDataResponse('component', [supply]) }),
    );
    const { environment } = await driver.getOverview();
    expect(environment.data.powerSupplies).toMatchObject([{ status: 'unpowered', capacityWatts: 2000 }]);
  });
});

describe('getNeighbours', () => {
  it('sends no LLDP request on 26.1.1 without confirmation', async () => {
    const { driver, requests } = createScriptedIosxeDriver(undefined, { release: '26.01.1' });
    await expect(driver.getNeighbours('lldp')).rejects.toMatchObject({ kind: 'confirmationRequired' });
    expect(requests.filter(({ path }) => path.includes('lldp'))).toEqual([]);
  });

  it('reads LLDP on 26.1.1 after confirmation', async () => {
    const entries = createDataResponse('lldp-entry', [{ 'device-id': 'ap-1', 'local-interface': 'Gi1/0/2' }]);
    const { driver } = createScriptedIosxeDriver(respondByPath({ '/lldp-entry': entries }), {
      release: '26.01.1',
    });
    expect(await driver.getNeighbours('lldp', { isRiskConfirmed: true })).toMatchObject([
      { deviceName: 'ap-1' },
    ]);
  });
});

describe('getMacEntries', () => {
  function createTableResponse(vlanId) {
    const entries = [1, 2].map((port) => ({ mac: `00:00:5e:00:53:0${port}`, port: `Gi1/0/${port}` }));
    // Older releases send a keyed list entry as a bare object.
    return createDataResponse('matm-table', { 'vlan-id-number': vlanId, 'matm-mac-entry': entries });
  }

  it('reads a table that is too large for one reply per VLAN', async () => {
    const respond = respondByPath({
      'vlans/vlan': createDataResponse('vlan', [{ id: 10 }, { id: 20 }]),
      'matm-table=mat-vlan,10': createTableResponse(10),
      'matm-table=mat-vlan,20': createTableResponse(20),
    });
    const { driver } = createScriptedIosxeDriver((request) => {
      if (request.path.includes('matm-table?'))
        throw new SwitchError('responseTooLarge', 'reply exceeds 64 MB');
      return respond(request);
    });
    expect((await driver.getMacEntries()).map(({ vlanId }) => vlanId)).toEqual([10, 10, 20, 20]);
  });

  it.each([{ macAddress: '0000.5e00.5302' }, { interfaceName: 'GigabitEthernet1/0/2' }])(
    'applies the filter %j',
    async (filter) => {
      const { driver } = createScriptedIosxeDriver(respondByPath({ 'matm-table': createTableResponse(10) }));
      expect(await driver.getMacEntries(filter)).toMatchObject([filter]);
    },
  );
});

describe('getRoutes', () => {
  it('takes equal-cost next hops from the forwarding table before 17.14', async () => {
    const route = { 'destination-prefix': '0.0.0.0/0', 'next-hop': { 'next-hop-address': '192.0.2.1' } };
    const fibEntry = {
      'ip-addr': '0.0.0.0/0',
      'fib-nexthop-entries': [{ 'nh-addr': '192.0.2.1/32' }, { 'nh-addr': '192.0.2.5/32' }],
    };
    const { driver } = createScriptedIosxeDriver(
      respondByPath({
        'routes/route': createDataResponse('route', [route]),
        'fib-ni-entry=IPv4%3ADefault': createDataResponse('fib-entries', [fibEntry]),
      }),
      { release: '17.12.4' },
    );
    const [{ nextHops }] = await driver.getRoutes('default', 'ipv4');
    expect(nextHops.map(({ ipAddress }) => ipAddress)).toEqual(['192.0.2.1', '192.0.2.5']);
  });

  it('encodes the VRF name once', async () => {
    const { driver, requests } = createScriptedIosxeDriver();
    await driver.getRoutes('a/b?c', 'ipv6');
    expect(requests.at(-1).path).toContain('/routing-instance=a%2Fb%3Fc/ribs/rib=ipv6-default/');
  });
});

describe('getLogs', () => {
  it('does not read the MIB when SNMP is not configured', async () => {
    const { driver, requests } = createScriptedIosxeDriver();
    expect(await driver.getLogs()).toEqual({ entries: [], missingSetting: 'snmp' });
    expect(requests.filter(({ path }) => path.includes('MIB'))).toEqual([]);
  });

  it('stays connected when only the MIB read times out', async () => {
    const onRequestSettled = jest.fn();
    const { driver } = createScriptedIosxeDriver(
      ({ path }) => {
        if (path.includes('MIB')) throw new SwitchError('timeout', 'request timed out');
        return path.includes('snmp-server') ? createDataResponse('snmp-server', {}) : undefined;
      },
      { onRequestSettled },
    );
    expect((await driver.getLogs()).missingSetting).toBe('snmp');
    expect(onRequestSettled).toHaveBeenLastCalledWith(null);
  });
});

describe('getBootInfo', () => {
  it('names the running image in bundle mode', async () => {
    const location = {
      'oper-state': { 'boot-mode': 'install-boot-mode-bundle' },
      'install-version-info': [
        { version: '17.12.04.0.1', 'src-filename': '/mnt/sd3/user/old.bin' },
        { version: '17.15.01.0.1', 'src-filename': '/mnt/sd3/user/current.bin' },
      ],
    };
    const { driver } = createScriptedIosxeDriver(
      respondByPath({ 'install-oper': createDataResponse('install-location-information', [location]) }),
    );
    expect(await driver.getBootInfo()).toMatchObject({
      isInstallMode: false,
      running: { systemImage: 'current.bin' },
    });
  });

  it('infers install mode from the boot variable on 16.12', async () => {
    const bootConfig = { 'Cisco-IOS-XE-switch:switch': { all: { flash: 'flash:packages.conf' } } };
    const { driver } = createScriptedIosxeDriver(
      respondByPath({ 'boot/system': createDataResponse('system', bootConfig) }),
      { release: '16.12.4' },
    );
    expect(await driver.getBootInfo()).toMatchObject({
      isInstallMode: true,
      nextReload: { systemImage: 'packages.conf' },
    });
  });
});

it('says which release a flash listing needs', async () => {
  const { driver } = createScriptedIosxeDriver(undefined, { release: '16.12.4' });
  await expect(driver.getFlashListing()).rejects.toMatchObject({
    kind: 'unsupported',
    switchMessage: expect.stringContaining('17.5'),
  });
});

it('keeps the connection usable after verifyLogin is refused', async () => {
  const responses = [createResponse(401, '')];
  const { driver } = createScriptedIosxeDriver(() => responses.pop());
  expect(await driver.verifyLogin()).toBe(false);
  expect(await driver.getVlans()).toEqual([]);
});

it.each([
  ['an empty file', { 'full-path': '/flash/app-20270101-000000.cfg', size: '0' }],
  ['another configuration file', { 'full-path': '/flash/bootstrap.cfg', size: '500' }],
])('does not list %s as a checkpoint', async (_description, file) => {
  const files = [file, { 'full-path': '/flash/app-20270102-000000.cfg', size: '9000' }];
  const { driver } = createScriptedIosxeDriver(
    respondByPath({ 'partition-content': createDataResponse('partition-content', files) }),
  );
  expect(await driver.getCheckpoints()).toMatchObject([{ name: 'app-20270102-000000' }]);
});
