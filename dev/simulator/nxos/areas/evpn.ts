import { INVALID_COMMAND, refuseIf } from '../engine/cliError';
import type { NxosModule, RuleContext } from '../engine/NxosModule';

export function requireEvpn({ state }: RuleContext): void {
  refuseIf(!state.config.children.has('nv overlay evpn'), INVALID_COMMAND);
}

/** Only a VRF's automatic target is printed with `both`. */
function normalizeTarget({ parent, line, values: [direction, target] }: RuleContext): string[] {
  if (direction !== 'both' || (target === 'auto' && parent.text.startsWith('address-family'))) return [line];
  return ['import', 'export'].map((name) => line.replace('both', name));
}

/** EVPN settings, and only as much of BGP as shows that EVPN is configured. No session is simulated. */
export const evpnModule: NxosModule = {
  section: 'routers',
  rules: [
    { mode: 'config', pattern: /^nv overlay evpn$/, section: 'features', order: 10 },
    { mode: 'config', pattern: /^router bgp \d+$/, feature: 'bgp', subMode: 'bgp' },
    { mode: 'bgp', pattern: /^address-family l2vpn evpn$/ },
    { mode: 'config', pattern: /^evpn$/, subMode: 'evpn', isHiddenWhenEmpty: true, validate: requireEvpn },
    { mode: 'evpn', pattern: /^vni \d+ l2$/, subMode: 'evpnVni' },
    { mode: ['evpnVni', 'vrf'], pattern: /^rd (?:auto|[\d.]+:\d+)$/, key: 'rd', feature: 'bgp' },
    { mode: 'vrf', pattern: /^address-family ipv[46] unicast$/, subMode: 'vrfFamily', order: 90 },
    {
      mode: ['evpnVni', 'vrfFamily'],
      pattern: /^route-target (import|export|both) (auto|[\d.]+:\d+)(?: evpn)?$/,
      feature: 'bgp',
      normalize: normalizeTarget,
    },
  ],
};
