import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { snoopingScenarios } from '../../../../test/areas/layer2Scenarios';
import {
  createFixedIosxeReader,
  createFixedNxosReader,
  createRelease,
} from '../../../../test/fakes/fixedConfigReaders';
import { buildLiveState } from '../../../../test/modelBuilders';
import { setPorts } from '../shared/layer2Ports';
import { dhcpSnoopingArea as area } from './area';
import { applySnoopingForm, snoopingFormSchema, snoopingPortFormSchema } from './schema';
import { listSnoopingProblems } from './status';

const NATIVE = '/restconf/data/Cisco-IOS-XE-native:native';
const SETTINGS_PATH = `${NATIVE}/ip/dhcp/Cisco-IOS-XE-dhcp:snooping-conf/snooping`;
const ENABLED_TEXT = 'feature dhcp\nip dhcp snooping\nip dhcp snooping vlan 10\ninterface port-channel1';
const ENABLED_VALUES = { isEnabled: true, vlanIds: [10], insertsOption82: false, trustedPortNames: [] };

function readNxos(text = 'interface port-channel1\ninterface Ethernet1/2') {
  return area.nxos.readConfig(createFixedNxosReader(text));
}

function readIosxe(snooping = {}) {
  return area.iosxe.readConfig(
    createFixedIosxeReader({
      ip: { dhcp: { 'Cisco-IOS-XE-dhcp:snooping-conf': { snooping } } },
      interface: { GigabitEthernet: [{ name: '1/0/1' }] },
    }),
  );
}

function editSettings(config, values) {
  return applySnoopingForm(config, { ...config.settings.global, trustedPortNames: [], ...values });
}

snoopingScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('trusts ports before it turns snooping on', async () => {
    const config = await readNxos();
    expect(
      area.nxos.planChange(
        config,
        editSettings(config, { ...ENABLED_VALUES, trustedPortNames: ['port-channel1'] }),
      ),
    ).toEqual([
      'feature dhcp',
      'interface port-channel1',
      '  ip dhcp snooping trust',
      'exit',
      'ip dhcp snooping vlan 10',
      'ip dhcp snooping',
    ]);
  });

  it('turns snooping off before ports lose trust', async () => {
    const config = await readNxos(`${ENABLED_TEXT}\n  ip dhcp snooping trust`);
    expect(area.nxos.planChange(config, editSettings(config, { isEnabled: false }))).toEqual([
      'no ip dhcp snooping',
      'interface port-channel1',
      '  no ip dhcp snooping trust',
      'exit',
    ]);
  });
});

describe('on IOS-XE', () => {
  it('turns off option 82, which is on by default', async () => {
    const config = await readIosxe();
    expect(
      area.iosxe.planChange(config, editSettings(config, { insertsOption82: false }), createRelease(15)),
    ).toEqual([
      {
        method: 'PUT',
        path: `${SETTINGS_PATH}/information/option`,
        body: { 'Cisco-IOS-XE-dhcp:option': false },
      },
    ]);
  });

  it('removes one VLAN on 17.15', async () => {
    const config = await readIosxe({ 'vlan-v2': [{ id: 10 }, { id: 11 }] });
    expect(area.iosxe.planChange(config, editSettings(config, { vlanIds: [10] }), createRelease(15))).toEqual(
      [{ method: 'DELETE', path: `${SETTINGS_PATH}/vlan-v2=11` }],
    );
  });

  it('replaces the key that holds a removed VLAN on 17.12', async () => {
    const config = await readIosxe({ 'vlan-list': [{ id: '10-11,20' }, { id: '30' }] });
    const dhcp = { 'Cisco-IOS-XE-dhcp:snooping-conf': { snooping: { 'vlan-list': [{ id: '10-11' }] } } };
    expect(
      area.iosxe.planChange(config, editSettings(config, { vlanIds: [10, 11, 30] }), createRelease(12)),
    ).toEqual([
      { method: 'DELETE', path: `${SETTINGS_PATH}/vlan-list=10-11%2C20` },
      { method: 'PATCH', path: NATIVE, body: { 'Cisco-IOS-XE-native:native': { ip: { dhcp } } } },
    ]);
  });

  it('refuses a change that needs over 200 deletions', async () => {
    const config = await readIosxe({
      'vlan-v2': Array.from({ length: 201 }, (_, index) => ({ id: index + 1 })),
    });
    expect(area.findRefusal(config, editSettings(config, { vlanIds: [] }))).toMatch('at most 200 VLANs');
  });

  it('masks the password in the URL of the binding database', async () => {
    const config = await readIosxe({ database: { url: 'ftp://backup:hunter2@192.0.2.9/bindings' } });
    expect(config.context.unmodelledLines.join()).toMatch(/^(?!.*hunter2).*192\.0\.2\.9/);
  });
});

describe('typed text', () => {
  it('stays text in the settings form', async () => {
    const config = await readIosxe();
    expectTextStaysText({
      formSchema: snoopingFormSchema,
      validValues: { ...ENABLED_VALUES, vlanIds: '10' },
      textFieldNames: ['vlanIds'],
      planOperations: (values) =>
        [area.nxos, area.iosxe].flatMap((planner) =>
          planner.planChange(config, editSettings(config, values), createRelease(12)),
        ),
    });
  });

  it('stays text in the port form', async () => {
    const config = await readIosxe();
    expectTextStaysText({
      formSchema: snoopingPortFormSchema,
      validValues: { interfaceNames: ['GigabitEthernet1/0/1'], isTrusted: false, rateLimit: '15' },
      textFieldNames: ['rateLimit'],
      planOperations: ({ interfaceNames, ...port }) =>
        area.iosxe.planChange(config, setPorts(config, interfaceNames, port), createRelease(15)),
    });
  });
});

describe('impact', () => {
  const ports = [
    { interfaceName: 'port-channel1', role: 'root' },
    { interfaceName: 'Ethernet1/2', role: 'alternate' },
  ];

  it.each([
    [[], [{ severity: 'danger', title: 'No uplink is trusted' }]],
    [['port-channel1'], [{ severity: 'warning', title: 'Not every uplink is trusted' }]],
    [['port-channel1', 'Ethernet1/2'], []],
  ])('judges turning snooping on with %j trusted', async (trustedPortNames, expectedImpacts) => {
    const config = await readNxos();
    const liveState = buildLiveState({ spanningTree: { instances: [{ ports }] } });
    expect(
      area.assessImpact(config, editSettings(config, { ...ENABLED_VALUES, trustedPortNames }), liveState),
    ).toMatchObject(expectedImpacts);
  });

  it('finds the uplinks of the root bridge through its neighbours', async () => {
    const config = await readNxos();
    const liveState = buildLiveState({
      neighbours: [
        { localInterfaceName: 'Ethernet1/1', capabilities: ['router', 'switch'] },
        { localInterfaceName: 'Ethernet1/2', capabilities: ['phone', 'switch'] },
      ],
      portChannels: [{ name: 'port-channel1', members: [{ interfaceName: 'Ethernet1/1' }] }],
    });
    expect(area.assessImpact(config, editSettings(config, ENABLED_VALUES), liveState)[0].detail).toMatch(
      'arriving on Po1 will',
    );
  });
});

it('reports snooping without a trusted port', async () => {
  expect(listSnoopingProblems(await readNxos(ENABLED_TEXT))).toMatchObject([
    { title: 'DHCP snooping has no trusted port' },
  ]);
});

it.each([
  ['switch', 'danger'],
  ['phone', 'info'],
])('rates a limit on the port of a %s as %s', async (capability, severity) => {
  const config = await readIosxe();
  const desiredConfig = setPorts(config, ['GigabitEthernet1/0/1'], { isTrusted: false, rateLimit: 15 });
  const liveState = buildLiveState({
    neighbours: [{ localInterfaceName: 'GigabitEthernet1/0/1', capabilities: [capability] }],
  });
  expect(area.assessImpact(config, desiredConfig, liveState)).toMatchObject([{ severity }]);
});
