import { parseSwitchports } from '../../drivers/nxos/parsers/parseSwitchports';
import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import { indentLines } from '../shared/commandText';
import { planFlag, planMode } from '../shared/nxos/planning';
import { formatAclHeading, formatAclLines, formatBindingLine, formatEntryLines } from './formatConfig';
import { parseNxosAclConfig, STATISTICS_COMMAND } from './nxosReading';
import { type AclStep, planAclSteps } from './planSteps';
import { type AclConfig, SEQUENCE_STEP } from './schema';

function planCommands(step: AclStep, context: AclConfig['context']): CliCommand[] {
  if ('binding' in step) {
    const line = formatBindingLine(step.binding, context);
    return planMode(`interface ${step.binding.interfaceName}`, [step.type === 'bind' ? line : `no ${line}`]);
  }
  const { acl } = step;
  const heading = formatAclHeading(acl, context);
  switch (step.type) {
    case 'create':
      return [heading, ...indentLines(formatAclLines({ ...acl, entries: step.entries }))];
    case 'addEntries':
      return planMode(heading, step.entries.flatMap(formatEntryLines));
    case 'removeEntries':
      return planMode(
        heading,
        step.entries.map(({ sequence }) => `no ${sequence}`),
      );
    case 'setStatistics':
      return planMode(heading, planFlag(STATISTICS_COMMAND, !acl.hasStatistics, acl.hasStatistics));
    case 'resequence':
      return [`resequence ${heading} ${SEQUENCE_STEP} ${SEQUENCE_STEP}`];
    case 'delete':
      return [`no ${heading}`];
  }
}

/** Consecutive steps on one ACL or interface share its mode. */
function removeRepeatedModes(commands: CliCommand[]): CliCommand[] {
  let modeCommand = '';
  return commands.filter((command) => {
    const isRepeated = command === modeCommand;
    if (!command.startsWith(' ')) modeCommand = command;
    return !isRepeated;
  });
}

export const nxosAclPlanner: NxosPlanner<AclConfig> = {
  async readConfig(reader) {
    // A port's default layer depends on the model, so the configuration alone does not identify switchports.
    const [runningConfig, [switchportBody]] = await Promise.all([
      reader.readRunningConfig(),
      reader.readStructured(['show interface switchport']),
    ]);
    const switchportNames = parseSwitchports(switchportBody).map(({ interfaceName }) => interfaceName);
    return parseNxosAclConfig(runningConfig, switchportNames);
  },

  planChange(currentConfig, desiredConfig) {
    const steps = planAclSteps(currentConfig, desiredConfig);
    return removeRepeatedModes(steps.flatMap((step) => planCommands(step, currentConfig.context)));
  },
};
