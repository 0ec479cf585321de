import type { CliCommand } from '../../../drivers/operation';
import { indentLines } from '../commandText';

/** The subcommands, indented below their mode command. Without subcommands there is nothing to send. */
export function planMode(modeCommand: CliCommand, subcommands: CliCommand[]): CliCommand[] {
  return subcommands.length === 0 ? [] : [modeCommand, ...indentLines(subcommands)];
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

/** For NX-OS commands that ask for confirmation, which NX-API cannot give. */
export function suppressPrompts(commands: CliCommand[]): CliCommand[] {
  return ['terminal dont-ask', ...commands, 'no terminal dont-ask'];
}
