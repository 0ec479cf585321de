import { parseVlans } from '../../drivers/nxos/parsers/parseVlans';
import type { CliCommand } from '../../drivers/operation';
import { getMember, readString } from '../../drivers/replyValues';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planValue } from '../shared/nxos/planning';
import { indexVlanSettings, type VlanConfig, type VlanSettings, VTP_MODES, type VtpMode } from './schema';

const NEW_VLAN: VlanSettings = { name: null, state: 'active' };

/** `state` and `shutdown` are separate settings, and `show vlan` reports a VLAN with both as suspended. */
const STATE_COMMANDS = {
  active: ['state active'],
  suspended: ['state suspend'],
  shutdown: ['state active', 'shutdown'],
};

function parseVtpMode(body: unknown): VtpMode | null {
  const modeText = readString(getMember(body, 'oper_mode'))?.toLowerCase();
  return VTP_MODES.find((mode) => modeText?.includes(mode)) ?? null;
}

function planVlan({ key: vlanId, before = NEW_VLAN, after }: ObjectChange<VlanSettings>): CliCommand[] {
  if (!after) return [`no vlan ${vlanId}`];
  const subcommands = planValue('name', before.name, after.name);
  if (before.state === 'shutdown' && after.state === 'active') subcommands.push('no shutdown');
  else if (after.state !== before.state) subcommands.push(...STATE_COMMANDS[after.state]);
  // The switch applies a VLAN's settings when its mode is left.
  return [`vlan ${vlanId}`, ...indentLines(subcommands), 'exit'];
}

export const nxosVlanPlanner: NxosPlanner<VlanConfig> = {
  async readConfig(reader) {
    const [vlanResult, vtpResult] = await reader.readStructuredResults([
      'show vlan brief',
      'show vtp status',
    ]);
    if (vlanResult?.error) throw vlanResult.error;
    const vtpMode = vtpResult?.error?.kind === 'featureDisabled' ? 'off' : parseVtpMode(vtpResult?.data);
    return {
      vlans: indexVlanSettings(parseVlans(vlanResult?.data)),
      context: {
        vtpMode,
        allowsSpacesInName: false,
        reservedVlans: '3968-4094',
        fixedVlans: '1',
        alwaysActiveVlans: '1006-4094',
      },
    };
  },

  planChange(currentConfig, desiredConfig) {
    return listObjectChanges(currentConfig.vlans, desiredConfig.vlans).flatMap(planVlan);
  },
};
