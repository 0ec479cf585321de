import { refuseIf } from '../engine/cliError';
import { getValue, listChildren } from '../engine/configTree';
import { isShutdown, requireInterfaceNode } from '../engine/interfaceNodes';
import type { CommandRule, NxosModule, RuleContext } from '../engine/NxosModule';
import { requireEvpn } from './evpn';
import { createNumberCheck } from './interfaces';
import { findVlanId, nveShowCommands } from './vxlanStatus';

const VNI_RANGE: [number, number] = [1, 16_777_214];
const NVE_RULE = { mode: 'interface', interfaceTypes: ['nve'] } satisfies Partial<CommandRule>;

function validateSegment({ state, parent, isNegated, values: [vni] }: RuleContext): void {
  if (isNegated || getValue(parent, 'vn-segment') === vni) return;
  refuseIf(parent.children.has('vn-segment'), 'ERROR: Remove the existing vn-segment first');
  refuseIf(findVlanId(state.config, vni), 'ERROR: The vn-segment is mapped to another VLAN');
}

function refuseSecondReplication({ parent, line, isNegated }: RuleContext): void {
  const hasOtherLine = listChildren(parent).some(
    ({ text }) => /^(mcast-group|ingress-replication) /.test(text) && text !== line,
  );
  refuseIf(!isNegated && hasOtherLine, 'ERROR: Remove the existing replication first');
}

export const vxlanModule: NxosModule = {
  features: [
    { name: 'nv overlay', internalName: 'nve' },
    { name: 'vn-segment-vlan-based', internalName: 'vnseg_vlan' },
  ],
  interfaceTypes: [
    {
      prefix: 'nve',
      order: 30,
      feature: 'nv overlay',
      isShutdownByDefault: true,
      isValidNumber: createNumberCheck(1, 1),
    },
  ],
  rules: [
    {
      mode: 'vlan',
      pattern: /^vn-segment (\d+)$/,
      key: 'vn-segment',
      feature: 'vn-segment-vlan-based',
      ranges: [VNI_RANGE],
      validate: validateSegment,
    },
    { mode: 'vrf', pattern: /^vni (\d+)$/, key: 'vni', feature: 'nv overlay', ranges: [VNI_RANGE], order: 5 },
    { mode: 'interface', interfaceTypes: ['Vlan'], pattern: /^ip forward$/ },
    { ...NVE_RULE, pattern: /^host-reachability protocol bgp$/, validate: requireEvpn },
    { ...NVE_RULE, pattern: /^advertise virtual-rmac$/ },
    {
      ...NVE_RULE,
      pattern: /^source-interface (loopback\d+)$/,
      key: 'source-interface',
      validate({ state, parent, isNegated, values: [name] }) {
        refuseIf(
          !isShutdown(parent) && parent.children.has('source-interface'),
          'ERROR: Shut down the NVE interface first',
        );
        if (!isNegated) requireInterfaceNode(state.config, name);
      },
    },
    { ...NVE_RULE, pattern: /^member vni (\d+)(?: associate-vrf)?$/, ranges: [VNI_RANGE], subMode: 'nveVni' },
    { mode: 'nveVni', pattern: /^suppress-arp$/ },
    {
      mode: 'nveVni',
      pattern: /^mcast-group [\d.]+$/,
      key: 'mcast-group',
      validate: refuseSecondReplication,
    },
    { mode: 'nveVni', pattern: /^ingress-replication protocol bgp$/, validate: refuseSecondReplication },
    {
      mode: 'nveVni',
      pattern: /^ingress-replication protocol static$/,
      subMode: 'nvePeers',
      validate: refuseSecondReplication,
    },
    { mode: 'nvePeers', pattern: /^peer-ip [\d.]+$/ },
  ],
  showCommands: nveShowCommands,
};
