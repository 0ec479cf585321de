import { type ConfigNode, matchNodes } from '../drivers/nxos/configTree';
import type { CliCommand } from '../drivers/operation';

/** The subcommands, indented below their mode command. Without subcommands there is nothing to send. */
export function planMode(modeCommand: CliCommand, subcommands: CliCommand[]): CliCommand[] {
  return subcommands.length === 0 ? [] : [modeCommand, ...indentLines(subcommands)];
}

export function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

/** `keywords value`, or `no keywords` when the value returns to its default, which is null. */
export function planValue<Value extends string | number>(
  keywords: string,
  before: Value | null,
  after: Value | null,
): CliCommand[] {
  if (before === after) return [];
  return [after === null ? `no ${keywords}` : `${keywords} ${after}`];
}

export function planFlag(command: CliCommand, wasSet: boolean, isSet: boolean): CliCommand[] {
  if (wasSet === isSet) return [];
  return [isSet ? command : `no ${command}`];
}

/** Negates each line that is no longer desired, then adds each new one. */
export function planLines(currentLines: string[], desiredLines: string[]): CliCommand[] {
  const currentSet = new Set(currentLines);
  const desiredSet = new Set(desiredLines);
  return [
    ...currentLines.filter((line) => !desiredSet.has(line)).map((line) => `no ${line}`),
    ...desiredLines.filter((line) => !currentSet.has(line)),
  ];
}

export function parseEnabledFeatures(runningConfig: ConfigNode[]): string[] {
  return matchNodes(runningConfig, /^feature (.+)$/).flatMap(({ groups }) => groups);
}

export function planFeatures(enabledFeatures: string[], requiredFeatures: string[]): CliCommand[] {
  return [...new Set(requiredFeatures)]
    .filter((name) => !enabledFeatures.includes(name))
    .map((name) => `feature ${name}`);
}
