import { z } from 'zod';
import { applyConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import {
  EVPN_SETTINGS,
  prepareNve,
  setLayer2Vni,
  setLayer3Vni,
  vxlanScenarios,
} from '../../../../test/areas/vxlanScenarios';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { buildLiveState } from '../../../../test/modelBuilders';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { removeObject, setObject } from '../objectChanges';
import { vxlanArea } from './area';
import { createLayer2FormSchema, createLayer3FormSchema } from './formSchemas';
import { parseVxlanConfig } from './nxosReading';
import { NO_EVPN_SETTINGS } from './schema';
import { readVxlanStatus } from './status';

const config = parseVxlanConfig(
  parseConfigTree(`
vlan 10
  vn-segment 10010
vlan 31
  vn-segment 10031
vrf context LAB
interface Vlan40
  ip address 192.0.2.1/24
interface nve1
  no shutdown
  host-reachability protocol bgp
  source-interface loopback0
  member vni 10010
    mcast-group 239.1.1.1
  member vni 10030-10039
    mcast-group 239.1.1.3
`),
);

function addLayer2Vni(vni, vlanId) {
  return setObject(config, 'layer2Vnis', vni, {
    vlanId,
    replication: { type: 'bgp' },
    evpn: NO_EVPN_SETTINGS,
  });
}

function addLayer3Vni(vrfName, vni, vlanId) {
  return setObject(config, 'vrfs', vrfName, { layer3Vni: { vni, vlanId }, evpn: NO_EVPN_SETTINGS });
}

const sourceEdit = setObject(config, 'endpoints', 'nve1', {
  ...config.endpoints.nve1,
  sourceInterfaceName: 'loopback1',
});

vxlanScenarios.forEach(describeAreaLifecycle);

it.each([
  ['deleting an NVE that has VNIs', removeObject(config, 'endpoints', 'nve1'), 'Delete every VNI'],
  ['editing a VNI of a range', removeObject(config, 'layer2Vnis', '10031'), 'part of a range'],
  ['a second VNI on one VLAN', addLayer2Vni('10011', 10), 'already belongs to VNI 10010'],
  ['moving a VNI to another VLAN', addLayer2Vni('10010', 11), 'already uses VLAN 10'],
  ['one VNI in both layers', addLayer3Vni('LAB', 10_010, 900), 'already in use'],
  ['a layer 3 VNI on an addressed SVI', addLayer3Vni('LAB', 50_000, 40), 'has an address'],
  ['a layer 3 VNI in a missing VRF', addLayer3Vni('RED', 50_000, 900), 'does not exist'],
])('refuses %s', (_, desiredConfig, expectedText) => {
  expect(vxlanArea.findRefusal(config, desiredConfig)).toContain(expectedText);
});

describe('the impact', () => {
  const liveState = buildLiveState({
    vpcStatus: { vpcs: [] },
    ipInterfaces: [{ interfaceName: 'loopback1', ipv4Addresses: ['192.0.2.9/32'] }],
  });

  it.each([
    ['a VNI', true, addLayer2Vni('10020', 20)],
    ['an explicit route distinguisher', false, setLayer2Vni(config, { type: 'bgp' }, EVPN_SETTINGS)],
    ['the NVE source', false, sourceEdit],
  ])('offers %s to the vPC peer: %s', (_, isOffered, desiredConfig) => {
    expect(
      vxlanArea
        .assessImpact(config, desiredConfig, liveState)
        .some(({ needsVpcPeerChange }) => needsVpcPeerChange),
    ).toBe(isOffered);
  });

  it('warns that a vPC pair needs a secondary source address', () => {
    expect(vxlanArea.assessImpact(config, sourceEdit, liveState)[0].title).toBe(
      'Lo1 has no secondary address',
    );
  });

  it('is dangerous when a layer 3 VNI takes a VLAN that has hosts', () => {
    const macEntries = [{ vlanId: 20, type: 'dynamic' }];
    expect(
      vxlanArea.assessImpact(config, addLayer3Vni('LAB', 50_000, 20), buildLiveState({ macEntries }))[0],
    ).toMatchObject({ severity: 'danger', title: 'VLAN 20 has hosts' });
  });

  it('puts the VLAN of a new layer 3 VNI in the scope', () => {
    expect(vxlanArea.describeChange(config, addLayer3Vni('LAB', 50_000, 20)).scope.vlanIds).toEqual([20]);
  });

  it('puts every extended VLAN in the scope of an NVE change', () => {
    expect(vxlanArea.describeChange(config, sourceEdit).scope.vlanIds).toEqual([10, 31]);
  });
});

describe('the forms', () => {
  const fields = {
    vni: '10020',
    routeDistinguisher: '65000:1',
    importTargets: '65000:1',
    exportTargets: '65000:1',
    group: '239.1.1.1',
    peerAddresses: '192.0.2.1',
  };

  /** The forms nest their fields; each nested schema ignores the others'. */
  function acceptFlatValues(schema) {
    return z.preprocess((values) => ({ vlanId: 20, ...values, replication: values, evpn: values }), schema);
  }

  const layer3Schema = acceptFlatValues(createLayer3FormSchema(config, 'LAB'));

  function planOperations(desiredConfig) {
    return [
      ...vxlanArea.nxos.planChange(config, desiredConfig),
      ...vxlanArea.iosxe.planChange(config, desiredConfig, { major: 17, minor: 15 }),
    ];
  }

  it('normalise route targets as the switch prints them', () => {
    const { evpn } = layer3Schema.parse({
      ...fields,
      importTargets: '65000:020, 192.0.2.1:7 65000:3,65000:20',
    });
    expect(evpn.importTargets).toEqual(['192.0.2.1:7', '65000:3', '65000:20']);
  });

  it.each(['65000', '70000:70000', '192.0.2.1:70000', '1.2:3'])(
    'refuse the route target %s',
    (importTargets) => {
      expect(layer3Schema.safeParse({ ...fields, importTargets }).success).toBe(false);
    },
  );

  it.each(['multicast', 'static'])('keep the text of a %s layer 2 VNI as text', (type) => {
    expectTextStaysText({
      formSchema: acceptFlatValues(createLayer2FormSchema(config)),
      validValues: { ...fields, type },
      textFieldNames: Object.keys(fields),
      planOperations: ({ vni, ...settings }) =>
        planOperations(setObject(config, 'layer2Vnis', vni, settings)),
    });
  });

  it('keep the text of a layer 3 VNI as text', () => {
    expectTextStaysText({
      formSchema: layer3Schema,
      validValues: fields,
      textFieldNames: ['vni', 'routeDistinguisher', 'importTargets', 'exportTargets'],
      planOperations: (vrf) => planOperations(setObject(config, 'vrfs', 'LAB', vrf)),
    });
  });
});

describe.each(PLATFORM_SWITCHES)('the status on $platform', ({ platform, switchName }) => {
  async function createOverlay(editConfig) {
    const testConnection = await createTestConnection(switchName);
    await prepareNve(testConnection, platform);
    await applyConfigChange(testConnection, vxlanArea, editConfig);
    return testConnection.connection.driver;
  }

  it('has no problems without VXLAN', async () => {
    const { connection } = await createTestConnection(switchName);
    expect(await vxlanArea.readProblems(connection.driver)).toEqual([]);
  });

  it('lists peers and the VNIs of both layers', async () => {
    const driver = await createOverlay((currentConfig) =>
      setLayer2Vni(setLayer3Vni(currentConfig, EVPN_SETTINGS), {
        type: 'static',
        peerAddresses: ['192.0.2.61'],
      }),
    );
    expect(await readVxlanStatus(driver)).toMatchObject({
      peers: [{ address: '192.0.2.61', isUp: true }],
      vnis: [
        { vni: 10_020, vlanId: 20, isUp: true },
        { vni: 50_900, vrfName: 'LAB', isUp: true },
      ],
    });
  });

  it('reports a VNI without a VLAN', async () => {
    const driver = await createOverlay((currentConfig) =>
      setObject(currentConfig, 'layer2Vnis', '10020', {
        vlanId: null,
        replication: { type: 'bgp' },
        evpn: NO_EVPN_SETTINGS,
      }),
    );
    expect(await vxlanArea.readProblems(driver)).toMatchObject([{ title: '1 VNI is down' }]);
  });
});

it('has no status on an IOS-XE release without the model', async () => {
  const { connection } = await createTestConnection('lab-9300');
  expect(await readVxlanStatus(connection.driver)).toBeNull();
});
