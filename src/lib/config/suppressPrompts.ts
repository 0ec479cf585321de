import type { CliCommand } from '../drivers/operation';

/** For NX-OS commands that ask for confirmation, which NX-API cannot give. */
export function suppressPrompts(commands: CliCommand[]): CliCommand[] {
  return ['terminal dont-ask', ...commands, 'no terminal dont-ask'];
}
