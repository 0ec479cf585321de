import type { CliCommand } from '../../drivers/operation';
import { getAddressFamily } from '../../model/ipAddress';
import type { NxosPlanner } from '../ConfigArea';
import { planWithFeature } from '../shared/nxos/features';
import { planFlag, planMode } from '../shared/nxos/planning';
import { planInVrf } from '../shared/nxos/vrfBlocks';
import { FAMILY_KEYWORDS } from '../staticroute/schema';
import { type BfdChanges, listBfdChanges } from './listBfdChanges';
import { readNxosBfdConfig } from './nxosReading';
import type { BfdConfig, BfdNextHop, BfdTimers } from './schema';

export function formatTimersCommand({ transmitMs, receiveMs, multiplier }: BfdTimers): CliCommand {
  return `bfd interval ${transmitMs} min_rx ${receiveMs} multiplier ${multiplier}`;
}

export function formatNextHopCommand({ interfaceName, nextHop }: BfdNextHop): CliCommand {
  return `${FAMILY_KEYWORDS[getAddressFamily(nextHop)]} route static bfd ${interfaceName} ${nextHop}`;
}

function planInterface(interfaceName: string, changes: BfdChanges, { context }: BfdConfig): CliCommand[] {
  const { before, after } = changes.interfaces.find(({ key }) => key === interfaceName) ?? {};
  const hsrpChange = changes.hsrpBindings.find(({ key }) => key === interfaceName);
  const usesBfd =
    after ||
    hsrpChange?.after ||
    changes.addedNextHops.some((nextHop) => nextHop.interfaceName === interfaceName);

  const commands = planFlag('hsrp bfd', hsrpChange?.before ?? false, hsrpChange?.after ?? false);
  if (after?.timers) commands.unshift(formatTimersCommand(after.timers));
  else if (before?.timers) commands.push(`no ${formatTimersCommand(before.timers)}`);
  if (usesBfd && context.redirectingInterfaceNames.includes(interfaceName))
    commands.unshift('no ip redirects');
  return planMode(`interface ${interfaceName}`, commands);
}

export const nxosBfdPlanner: NxosPlanner<BfdConfig> = {
  readConfig: readNxosBfdConfig,

  planChange(currentConfig, desiredConfig) {
    const changes = listBfdChanges(currentConfig, desiredConfig);
    // An interface has a `bfd interval` command too, so the global one precedes every mode.
    const commands = [
      ...(changes.globalTimers ? [formatTimersCommand(changes.globalTimers)] : []),
      ...changes.removedNextHops.flatMap((nextHop) =>
        planInVrf(nextHop.vrfName, [`no ${formatNextHopCommand(nextHop)}`]),
      ),
      ...Object.keys(currentConfig.context.interfaceVrfs).flatMap((name) =>
        planInterface(name, changes, currentConfig),
      ),
      ...changes.addedNextHops.flatMap((nextHop) =>
        planInVrf(nextHop.vrfName, [formatNextHopCommand(nextHop)]),
      ),
    ];
    return planWithFeature(currentConfig.context.enabledFeatures, 'bfd', commands);
  },
};
