import isEqual from 'fast-deep-equal';
import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import type { ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planFlag, planLines, planMode } from '../shared/nxos/planning';
import { parseNxosQosConfig } from './nxosReading';
import { listClassChanges, planQosChange } from './planQosChange';
import {
  type Attachment,
  type ClassMap,
  createClassMap,
  createPolicyClass,
  getSpellingKey,
  type PolicyClass,
  type PolicyMap,
  type QosConfig,
} from './schema';
import { formatRate } from './values';

export function formatAclMatch(aclName: string): string {
  return `match access-group name ${aclName}`;
}

function planClassMap(
  { key: name, before = createClassMap(), after }: ObjectChange<ClassMap>,
  { spellings }: QosConfig['context'],
): CliCommand[] {
  if (!after) return [`no class-map type qos ${name}`];
  const valueCommands = (['dscp', 'cos'] as const).flatMap((setting) => {
    const values = after[`${setting}Values`];
    if (isEqual(before[`${setting}Values`], values)) return [];
    const desiredLines = values.length > 0 ? [`match ${setting} ${values.join(',')}`] : [];
    return planLines(spellings[getSpellingKey(setting, name)] ?? [], desiredLines);
  });
  const aclCommands = planLines(before.aclNames.map(formatAclMatch), after.aclNames.map(formatAclMatch));
  return [
    `class-map type qos match-${after.matchType} ${name}`,
    ...indentLines([...valueCommands, ...aclCommands]),
  ];
}

/** The switch refuses `no set cos` and `no police` without the rest of the line. */
function planClass(
  policyName: string,
  { key: className, before = createPolicyClass(className), after }: ObjectChange<PolicyClass>,
  { spellings }: QosConfig['context'],
): CliCommand[] {
  if (!after) return [`no class ${className}`];
  const commands = (['dscp', 'cos'] as const)
    .filter((setting) => before[setting] !== after[setting])
    .map((setting) =>
      after[setting] === null ? `no set ${setting} ${before[setting]}` : `set ${setting} ${after[setting]}`,
    );
  const rate = after.policeBitsPerSecond;
  if (rate !== before.policeBitsPerSecond) {
    const desiredLines =
      rate === null ? [] : [`police cir ${formatRate(rate)} conform transmit violate drop`];
    const currentLines =
      before.policeBitsPerSecond === null ? [] : spellings[getSpellingKey('police', policyName, className)];
    commands.push(...planLines(currentLines ?? [], desiredLines));
  }
  return [`class ${className}`, ...indentLines(commands)];
}

function planPolicyMap(
  { key: name, before, after }: ObjectChange<PolicyMap>,
  context: QosConfig['context'],
): CliCommand[] {
  if (!after) return [`no policy-map type qos ${name}`];
  const classChanges = listClassChanges(before?.classes ?? [], after.classes);
  return [
    `policy-map type qos ${name}`,
    ...indentLines(classChanges.flatMap((change) => planClass(name, change, context))),
  ];
}

function planAttachment(
  { interfaceName, direction, policyName }: Attachment,
  isAttached: boolean,
): CliCommand[] {
  const command = `service-policy type qos ${direction}put ${policyName}`;
  return planMode(`interface ${interfaceName}`, planFlag(command, !isAttached, isAttached));
}

export const nxosQosPlanner: NxosPlanner<QosConfig> = {
  readConfig: async (reader) => parseNxosQosConfig(await reader.readRunningConfig()),
  planChange: (currentConfig, desiredConfig) =>
    planQosChange(currentConfig, desiredConfig, { planClassMap, planPolicyMap, planAttachment }),
};
