import { EVPN_SETTINGS, setLayer2Vni, setLayer3Vni } from '../../../../test/areas/vxlanScenarios';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setObject } from '../objectChanges';
import { iosxeVxlanPlanner } from './iosxe';
import { parseVxlanNodes } from './iosxeReading';
import { nxosVxlanPlanner } from './nxos';
import { parseVxlanConfig } from './nxosReading';

describe('the NX-OS planner', () => {
  const automaticSettings = { routeDistinguisher: 'auto', importTargets: ['auto'], exportTargets: ['auto'] };
  const config = parseVxlanConfig(
    parseConfigTree(`
feature interface-vlan
feature vn-segment-vlan-based
feature nv overlay
vrf context LAB
interface nve1
  no shutdown
  host-reachability protocol bgp
  source-interface loopback0
`),
  );
  const layer2Config = setLayer2Vni(config, { type: 'bgp' }, automaticSettings);

  it('shuts the NVE down around a change of its source', () => {
    const desiredConfig = setObject(config, 'endpoints', 'nve1', {
      ...config.endpoints.nve1,
      sourceInterfaceName: 'loopback1',
    });
    expect(nxosVxlanPlanner.planChange(config, desiredConfig)).toEqual([
      'terminal dont-ask',
      'interface nve1',
      '  shutdown',
      '  source-interface loopback1',
      '  no shutdown',
      'no terminal dont-ask',
    ]);
  });

  it('creates a layer 2 VNI', () => {
    expect(nxosVxlanPlanner.planChange(config, layer2Config)).toEqual([
      'vlan 20',
      '  vn-segment 10020',
      'exit',
      'interface nve1',
      '  member vni 10020',
      '    ingress-replication protocol bgp',
      'evpn',
      '  vni 10020 l2',
      '    rd auto',
      '    route-target import auto',
      '    route-target export auto',
    ]);
  });

  it('deletes a layer 2 VNI and keeps its VLAN', () => {
    expect(nxosVxlanPlanner.planChange(layer2Config, config)).toEqual([
      'interface nve1',
      '  no member vni 10020',
      'evpn',
      '  no vni 10020 l2',
      'vlan 20',
      '  no vn-segment',
      'exit',
    ]);
  });

  it('does not read a layer 3 VNI back until the NVE has it', () => {
    expect(parseVxlanConfig(parseConfigTree('vrf context LAB\n  vni 50900')).vrfs.LAB.layer3Vni).toBeNull();
  });

  it('creates a layer 3 VNI with its SVI', () => {
    expect(nxosVxlanPlanner.planChange(config, setLayer3Vni(config, automaticSettings))).toEqual([
      'vlan 900',
      '  vn-segment 50900',
      'exit',
      'vrf context LAB',
      '  vni 50900',
      '  rd auto',
      '  address-family ipv4 unicast',
      '    route-target both auto evpn',
      'interface Vlan900',
      '  vrf member LAB',
      '  ip forward',
      '  no shutdown',
      'interface nve1',
      '  member vni 50900 associate-vrf',
    ]);
  });
});

describe('the IOS-XE planner', () => {
  const instancesPath = `${NATIVE_PATH}/l2vpn/Cisco-IOS-XE-l2vpn:evpn_cont/evpn-instance/evpn/instance/instance`;
  const config = parseVxlanNodes({
    interfaces: {
      nve: [
        { name: 1, 'source-interface': { Loopback: 0 }, 'host-reachability': { protocol: { bgp: [null] } } },
      ],
    },
    vrf: { definition: [{ name: 'LAB' }] },
  });

  function planLayer2Vni(currentConfig, minor = 15) {
    return iosxeVxlanPlanner.planChange(currentConfig, setLayer2Vni(currentConfig, { type: 'bgp' }), {
      major: 17,
      minor,
      patch: 1,
    });
  }

  function createMappingWrite(vlanId, member) {
    const vlan = { 'Cisco-IOS-XE-vlan:configuration-entry': [{ 'vlan-id': vlanId, member }] };
    return { method: 'PATCH', path: NATIVE_PATH, body: { 'Cisco-IOS-XE-native:native': { vlan } } };
  }

  it('creates the EVPN instance, then the mapping, then the member', () => {
    expect(planLayer2Vni(config)).toEqual([
      {
        method: 'PUT',
        path: `${instancesPath}=20`,
        body: {
          'Cisco-IOS-XE-l2vpn:instance': [
            {
              'evpn-instance-num': 20,
              'vlan-based': { encapsulation: 'vxlan', 'replication-type': { ingress: [null] } },
            },
          ],
        },
      },
      createMappingWrite('20', {
        'evi-member': { 'evpn-instance': { 'manual-evi-config': { evi: 20, vni: 10_020 } } },
      }),
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/interface/nve=1/member/vni=10020`,
        body: {
          'Cisco-IOS-XE-native:vni': [
            { 'vni-range': '10020', 'ir-cp-config': { 'ingress-replication': [null] } },
          ],
        },
      },
    ]);
  });

  it('maps a VLAN with the older node on 17.12', () => {
    expect(planLayer2Vni(config, 12)[1]).toEqual(
      createMappingWrite('20', { 'evpn-instance': { 'evpn-instance': 20, vni: 10_020 } }),
    );
  });

  it('does not overwrite an EVPN instance that has the number of the VLAN', () => {
    const currentConfig = setObject(config, 'context', 'evpnInstances', [{ instanceId: 20, vni: null }]);
    expect(planLayer2Vni(currentConfig)[0].path).toBe(`${instancesPath}=21`);
  });

  it('creates a layer 3 VNI with stitching targets and an unnumbered SVI', () => {
    const target = { 'Cisco-IOS-XE-native:with-stitching': [{ 'asn-ip': '65000:10', stitching: [null] }] };
    const svi = { name: 900, autostate: false, vrf: { forwarding: 'LAB' }, ip: { unnumbered: 'Loopback0' } };
    expect(
      iosxeVxlanPlanner.planChange(config, setLayer3Vni(config, EVPN_SETTINGS)).map(({ body }) => body),
    ).toEqual([
      { 'Cisco-IOS-XE-native:rd': '65000:1' },
      target,
      target,
      createMappingWrite('900', { vni: 50_900 }).body,
      { 'Cisco-IOS-XE-native:native': { interface: { Vlan: [svi] } } },
      { 'Cisco-IOS-XE-native:vni': [{ 'vni-range': '50900', vrf: 'LAB' }] },
    ]);
  });
});
