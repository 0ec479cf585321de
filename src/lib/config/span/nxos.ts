import type { CliCommand } from '../../drivers/operation';
import { formatVlanList } from '../../model/vlanList';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planFlag, planLines, planMode, planValue } from '../shared/nxos/planning';
import {
  formatDestinationLines,
  formatOriginLines,
  formatSessionHeading,
  formatSourceLines,
} from './formatConfig';
import { readNxosSpan } from './nxosReading';
import {
  type Direction,
  EMPTY_SESSION,
  listAddedDestinations,
  type SpanConfig,
  type SpanSession,
} from './schema';

type Sources = Record<string, Direction>;

function subtractSources(sources: Sources, excludedSources: Sources): Sources {
  return Object.fromEntries(
    Object.entries(sources).filter(([name, direction]) => excludedSources[name] !== direction),
  );
}

/** Directions accumulate, so a source whose direction changes is removed first. */
function planSources(before: SpanSession, after: SpanSession): CliCommand[] {
  const removedPortNames = Object.keys(subtractSources(before.sourcePorts, after.sourcePorts));
  const removedVlanIds = Object.keys(subtractSources(before.sourceVlans, after.sourceVlans)).map(Number);
  return [
    ...removedPortNames.map((name) => `no source interface ${name}`),
    ...(removedVlanIds.length > 0 ? [`no source vlan ${formatVlanList(removedVlanIds)}`] : []),
    ...formatSourceLines({
      sourcePorts: subtractSources(after.sourcePorts, before.sourcePorts),
      sourceVlans: subtractSources(after.sourceVlans, before.sourceVlans),
    }),
  ];
}

function planSession({ key, before, after }: ObjectChange<SpanSession>): CliCommand[] {
  if (!after) return [`no monitor session ${key}`];
  if (before && before.type !== after.type)
    return [...planSession({ key, before }), ...planSession({ key, after })];

  const current = before ?? EMPTY_SESSION;
  const subcommands = [
    ...planSources(current, after),
    ...planLines(formatDestinationLines(current), formatDestinationLines(after)),
    ...planValue('erspan-id', current.erspanId, after.erspanId),
    ...planFlag('shut', !current.isEnabled, !after.isEnabled),
  ];
  return [formatSessionHeading(key, after), ...indentLines(subcommands)];
}

export const nxosSpanPlanner: NxosPlanner<SpanConfig> = {
  readConfig: readNxosSpan,

  planChange(currentConfig, desiredConfig) {
    const { switchportNames, monitorPortNames } = currentConfig.context;
    const addedNames = listAddedDestinations(currentConfig, desiredConfig).filter(
      (name) => switchportNames.includes(name) && !monitorPortNames.includes(name),
    );
    // A port does not forward again until it loses `switchport monitor`.
    const releasedNames = listAddedDestinations(desiredConfig, currentConfig).filter((name) =>
      monitorPortNames.includes(name),
    );
    return [
      ...planLines(
        formatOriginLines(currentConfig.settings.originAddress),
        formatOriginLines(desiredConfig.settings.originAddress),
      ),
      ...addedNames.flatMap((name) => planMode(`interface ${name}`, ['switchport monitor'])),
      ...listObjectChanges(currentConfig.sessions, desiredConfig.sessions).flatMap(planSession),
      ...releasedNames.flatMap((name) => planMode(`interface ${name}`, ['no switchport monitor'])),
    ];
  },
};
