import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { privateVlanScenario } from '../../../../test/areas/layer2Scenarios';
import { createFixedIosxeReader, createFixedNxosReader } from '../../../../test/fakes/fixedConfigReaders';
import { buildInterface, buildLiveState } from '../../../../test/modelBuilders';
import { setPorts } from '../shared/layer2Ports';
import { privateVlanArea as area } from './area';
import {
  applyPrivateVlanForm,
  createPrivatePortFormSchema,
  privateVlanFormSchema,
  removePrivateVlan,
} from './schema';
import { listPrivateVlanProblems } from './status';

const NATIVE = '/restconf/data/Cisco-IOS-XE-native:native';
const NEW_VLAN = { primaryVlanId: 100, isolatedVlanId: 101, communityVlanIds: [] };
const CONFIGURED_TEXT = `feature private-vlan
vlan 100
  private-vlan primary
  private-vlan association 101
  private-vlan association add 102
vlan 101-102
  private-vlan community
interface Vlan100
  private-vlan mapping 101-102
interface Ethernet1/1
  switchport mode private-vlan promiscuous
  switchport private-vlan mapping 100 101`;

function readNxos(text = CONFIGURED_TEXT) {
  return area.nxos.readConfig(createFixedNxosReader(text));
}

function readIosxe(vtp = {}) {
  return area.iosxe.readConfig(createFixedIosxeReader({ vtp }));
}

describeAreaLifecycle(privateVlanScenario);

describe('on NX-OS', () => {
  it('sets the types before the association', async () => {
    const config = await readNxos('');
    expect(area.nxos.planChange(config, applyPrivateVlanForm(config, NEW_VLAN))).toEqual([
      'feature private-vlan',
      'vlan 100',
      '  private-vlan primary',
      'exit',
      'vlan 101',
      '  private-vlan isolated',
      'exit',
      'vlan 100',
      '  private-vlan association add 101',
      'exit',
    ]);
  });

  it('edits a mapping with remove and add, because a plain list appends', async () => {
    const config = await readNxos();
    const port = { mode: 'promiscuous', primaryVlanId: 100, secondaryVlanIds: [102] };
    expect(area.nxos.planChange(config, setPorts(config, ['Ethernet1/1'], port))).toEqual([
      'interface Ethernet1/1',
      '  switchport private-vlan mapping 100 remove 101',
      '  switchport private-vlan mapping 100 add 102',
    ]);
  });

  it('reads an association that continues on a second line', async () => {
    expect((await readNxos()).vlans[100].secondaryVlanIds).toEqual([101, 102]);
  });

  it('shows the mapping of a VLAN interface as text', async () => {
    expect((await readNxos()).context.unmodelledLines).toEqual([
      'interface Vlan100',
      '  private-vlan mapping 101-102',
    ]);
  });
});

it('gives an IOS-XE host port its VLANs before its mode', async () => {
  const config = await readIosxe();
  const path = `${NATIVE}/interface/GigabitEthernet=1%2F0%2F1/switchport-config/switchport/Cisco-IOS-XE-switch`;
  const port = { mode: 'host', primaryVlanId: 100, secondaryVlanIds: [101] };
  expect(area.iosxe.planChange(config, setPorts(config, ['GigabitEthernet1/0/1'], port))).toEqual([
    {
      method: 'PUT',
      path: `${path}:private-vlan/host-association`,
      body: { 'Cisco-IOS-XE-switch:host-association': { 'primary-range': 100, 'secondary-range': 101 } },
    },
    {
      method: 'PUT',
      path: `${path}:mode`,
      body: { 'Cisco-IOS-XE-switch:mode': { 'private-vlan': { host: [null] } } },
    },
  ]);
});

describe('the forms', () => {
  it.each([{ primaryVlanId: null }, { isolatedVlanId: 100 }, { communityVlanIds: [101] }])(
    'reject %j',
    (invalidValue) => {
      expect(privateVlanFormSchema.safeParse({ ...NEW_VLAN, ...invalidValue }).success).toBe(false);
    },
  );

  it('reject a secondary VLAN of another primary VLAN', async () => {
    const values = {
      interfaceNames: ['Ethernet1/1'],
      mode: 'host',
      primaryVlanId: 100,
      hostVlanId: 201,
      mappedVlanIds: [],
    };
    expect(createPrivatePortFormSchema(await readNxos()).safeParse(values).error.issues).toMatchObject([
      { path: ['hostVlanId'] },
    ]);
  });
});

describe('refusals', () => {
  it('refuses to remove an association that a port uses', async () => {
    const config = await readNxos();
    expect(area.findRefusal(config, removePrivateVlan(config, 100))).toMatch('needed by Eth1/1');
  });

  it('refuses a VTP server before version 3', async () => {
    const config = await readIosxe();
    expect(area.findRefusal(config, applyPrivateVlanForm(config, NEW_VLAN))).toMatch('Change VTP first');
  });
});

describe('impact', () => {
  it('warns that a version 3 server propagates the change', async () => {
    const config = await readIosxe({ 'Cisco-IOS-XE-vtp:version': 3 });
    expect(area.assessImpact(config, applyPrivateVlanForm(config, NEW_VLAN), buildLiveState())).toMatchObject(
      [{ title: 'This change reaches the whole VTP domain' }],
    );
  });

  it('is dangerous when a new secondary VLAN has an SVI', async () => {
    const config = await readNxos('');
    const ipInterfaces = [100, 101].map((vlanId) => ({
      interfaceName: `Vlan${vlanId}`,
      ipv4Addresses: [`10.0.${vlanId}.1/24`],
    }));
    expect(
      area.assessImpact(config, applyPrivateVlanForm(config, NEW_VLAN), buildLiveState({ ipInterfaces })),
    ).toMatchObject([{ severity: 'danger', title: 'Interface Vlan101 will go down' }]);
  });

  it('is dangerous when a converted VLAN has active access ports', async () => {
    const config = await readNxos('');
    const liveState = buildLiveState({
      interfaces: [buildInterface({ name: 'Ethernet1/2' })],
      switchports: [{ interfaceName: 'Ethernet1/2', mode: 'access', accessVlanId: 101 }],
    });
    expect(area.assessImpact(config, applyPrivateVlanForm(config, NEW_VLAN), liveState)).toMatchObject([
      { severity: 'danger', title: '1 active port will stop forwarding' },
    ]);
  });
});

it('reports a host port without VLANs', async () => {
  const config = await readNxos('interface Ethernet1/3\n  switchport mode private-vlan host');
  expect(listPrivateVlanProblems(config)).toMatchObject([{ title: 'Eth1/3 has an incomplete private VLAN' }]);
});
