import type { RequestKind } from '../SimulatedDevice';
import { CliError, INVALID_COMMAND, PERMISSION_DENIED, refuseIf } from './engine/cliError';
import { cloneNode, isFeatureEnabled, matchCaptures } from './engine/configTree';
import { createConfigSession, type ConfigSession } from './engine/createConfigSession';
import type { Registry } from './engine/createRegistry';
import type { NxosState } from './NxosState';
import { appendLog, recordLinkChanges } from './systemLog';

export interface Login {
  username: string;
  isAdmin: boolean;
}

export interface CliCommand {
  text: string;
  format: 'json' | 'text';
  /** From `cli_show` or `cli_show_ascii`, which cannot configure and which continue after a refusal. */
  isShowRequest?: boolean;
}

/** null when the command printed nothing. */
type CommandOutput = object | string | null;

export type CommandResult = { output: CommandOutput } | { error: CliError };

export function classifyCommand(registry: Registry, command: string): RequestKind {
  if (/^(show|dir)( |$)/.test(command)) return 'read';
  return registry.execCommands.find(({ pattern }) => pattern.test(command))?.kind ?? 'config';
}

/** Supports `section` and `include` with literal text, optionally anchored by `^`. */
function filterText(text: string, filter: string): string {
  const [filterName, anchor, searchText = ''] =
    matchCaptures(/^(section|include) ['"]?(\^?)([\w -]+)['"]?$/, filter) ?? [];
  refuseIf(!filterName, INVALID_COMMAND);
  return text
    .split(filterName === 'section' ? /\n(?! )/ : '\n')
    .filter((part) => (anchor ? part.startsWith(searchText) : part.includes(searchText)))
    .join('\n');
}

function runShowCommand(state: NxosState, login: Login, { text, format }: CliCommand): CommandOutput {
  const [command = '', filter] = text.split('|').map((part) => part.trim());
  for (const { pattern, feature, requiresAdmin, getJson, getText } of state.registry.showCommands) {
    const values = matchCaptures(pattern, command);
    if (!values || !isFeatureEnabled(state.config, feature)) continue;
    refuseIf(requiresAdmin && !login.isAdmin, PERMISSION_DENIED);

    const context = { state, values, username: login.username };
    if (format === 'json' || filter === 'json' || filter === 'json-pretty') {
      if (!getJson) throw new CliError('Structured output unsupported', '501');
      return format === 'json' ? getJson(context) : JSON.stringify(getJson(context) ?? {});
    }
    if (!getText) throw new CliError(`The simulator has no text output for '${command}'`, '501');
    return filter === undefined ? getText(context) : filterText(getText(context), filter);
  }
  throw new CliError(`Syntax error while parsing '${command}'\n\n\nCmd exec error.`);
}

function countConfigOperation({ faults }: NxosState): void {
  if (faults.failAfterOperationCount === null) return;
  const isRefused = faults.failAfterOperationCount === 0;
  faults.failAfterOperationCount = isRefused ? null : faults.failAfterOperationCount - 1;
  refuseIf(isRefused, 'ERROR: Service not responding');
}

function runCommand(
  state: NxosState,
  login: Login,
  session: ConfigSession,
  command: CliCommand,
): CommandOutput {
  if (classifyCommand(state.registry, command.text) === 'read') return runShowCommand(state, login, command);
  refuseIf(!login.isAdmin, PERMISSION_DENIED);
  for (const { pattern, execute } of state.registry.execCommands) {
    const values = matchCaptures(pattern, command.text);
    if (values) return execute({ state, values, username: login.username });
  }
  refuseIf(command.isShowRequest, INVALID_COMMAND);
  countConfigOperation(state);
  session.runCommand(command.text);
  return null;
}

/** Runs one request's commands. Commands before a refused one stay applied. */
export function runCommands(state: NxosState, login: Login, commands: CliCommand[]): CommandResult[] {
  const kinds = commands.map(({ text }) => classifyCommand(state.registry, text));
  const retainedConfig =
    state.faults.discardConfig && kinds.includes('config') ? cloneNode(state.config) : null;
  const session = createConfigSession(state, login.username);
  const results: CommandResult[] = [];
  for (const command of commands) {
    try {
      results.push({ output: runCommand(state, login, session, command) });
    } catch (error) {
      if (!(error instanceof CliError)) throw error;
      results.push({ error });
      if (!command.isShowRequest) break;
    }
  }

  state.config = retainedConfig ?? state.config;
  if (results.some((result, index) => 'output' in result && kinds[index] === 'config'))
    recordConfigChange(state, login.username);
  return results;
}

export function recordConfigChange(state: NxosState, username: string): void {
  recordLinkChanges(state);
  appendLog(state, `%VSHD-5-VSHD_SYSLOG_CONFIG_I: Configured from vty by ${username} on nginx`);
}
