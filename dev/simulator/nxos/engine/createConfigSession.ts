import type { NxosState } from '../NxosState';
import { CliError, INVALID_COMMAND, INVALID_NUMBER, refuseIf } from './cliError';
import { EMPTY_CAPTURES, isFeatureEnabled, matchCaptures, setChild, type ConfigNode } from './configTree';
import type { RegisteredRule } from './createRegistry';
import { getChannelName, getInterfaceName, isSwitched, listMemberNodes } from './interfaceNodes';
import type { ApplyContext, Captures, RuleContext } from './NxosModule';

/** An open mode. It has several blocks after a range such as `interface Ethernet1/1-4`. */
interface ModeFrame {
  mode: string;
  nodes: ConfigNode[];
}

export interface ConfigSession {
  /** Throws a CliError when the switch refuses the command. */
  runCommand(command: string): void;
}

function isRuleAvailable(rule: RegisteredRule, root: ConfigNode, node: ConfigNode): boolean {
  return (
    isFeatureEnabled(root, rule.feature) &&
    (!rule.interfaceTypes || rule.interfaceTypes.includes(node.rule?.declaredType?.prefix ?? '')) &&
    (!rule.layer || (rule.layer === 'switched') === isSwitched(node))
  );
}

function matchRule(rule: RegisteredRule, line: string, isNegated: boolean): Captures | null {
  const values = matchCaptures(rule.pattern, line);
  if (values || !isNegated) return values;
  if (rule.key === line) return EMPTY_CAPTURES;
  return rule.noPattern ? matchCaptures(rule.noPattern, line) : null;
}

function getLineKey({ key, pattern }: RegisteredRule, line: string, typedValues: Captures): string {
  if (key === undefined) return line;
  const values = matchCaptures(pattern, line) ?? typedValues;
  return typeof key === 'function'
    ? key(values)
    : key.replace(/\$(\d)/g, (_, position) => values[position - 1] ?? '');
}

function validateRanges({ ranges = [] }: RegisteredRule, values: Captures): void {
  ranges.forEach((range, index) => {
    if (!range || !values[index]) return;
    const value = Number(values[index]);
    refuseIf(
      value < range[0] || value > range[1],
      `${INVALID_NUMBER} (${range[0]}:${range[1]}) at '^' marker.`,
    );
  });
}

/** Applies one command to one block, and returns the lines that it stored. */
function applyRule(rule: RegisteredRule, mode: string, context: RuleContext): ConfigNode[] {
  const { state, parent, values, isNegated, username } = context;
  const lines =
    rule.normalize && rule.pattern.test(context.line) ? [rule.normalize(context)].flat() : [context.line];

  function storeLine(line: string): void {
    const key = getLineKey(rule, line, values);
    if (line === rule.defaultLine) parent.children.delete(key);
    else setChild(parent, rule, key, line);
  }

  return lines.flatMap((line) => {
    const key = getLineKey(rule, line, values);
    const { runCommand } = createConfigSession(state, username, { mode, nodes: [parent] });
    const applyContext: ApplyContext = { ...context, line, storeLine, runCommand };
    if (rule.apply) rule.apply(applyContext);
    else if (isNegated && rule.isOnByDefault) setChild(parent, rule, key, `no ${line}`);
    else if (isNegated || rule.isOnByDefault) parent.children.delete(key);
    else storeLine(line);
    rule.afterApply?.(applyContext);
    return parent.children.get(key) ?? [];
  });
}

function applyRuleWithMembers(rule: RegisteredRule, mode: string, context: RuleContext): ConfigNode[] {
  const { state, parent } = context;
  if (!rule.isChannelWide) return applyRule(rule, mode, context);
  refuseIf(
    getChannelName(parent),
    `ERROR: ${getInterfaceName(parent)}: port already in a port-channel, no config allowed`,
  );
  const nodes = applyRule(rule, mode, context);
  for (const member of listMemberNodes(state.config, parent))
    applyRule(rule, mode, { ...context, parent: member });
  return nodes;
}

export function createConfigSession(
  state: NxosState,
  username: string,
  openFrame?: ModeFrame,
): ConfigSession {
  let subModeFrames = openFrame ? [openFrame] : [];

  function runCommand(command: string): void {
    if (command === 'exit' || command === 'end' || /^conf(ig(ure)?)?( t(erminal)?)?$/.test(command)) {
      subModeFrames = command === 'exit' ? subModeFrames.slice(0, -1) : [];
      return;
    }
    const isNegated = command.startsWith('no ');
    const line = isNegated ? command.slice('no '.length) : command;
    const frames = [{ mode: 'config', nodes: [state.config] }, ...subModeFrames];

    // As on a switch, a command that the open mode lacks is tried in each enclosing mode.
    for (const frame of [...frames].reverse()) {
      for (const rule of state.registry.rulesByMode.get(frame.mode) ?? []) {
        const values = matchRule(rule, line, isNegated);
        if (!values || !frame.nodes.every((node) => isRuleAvailable(rule, state.config, node))) continue;

        validateRanges(rule, values);
        const contexts = frame.nodes.map((parent) => ({ state, parent, line, values, isNegated, username }));
        for (const context of contexts) rule.validate?.(context);
        const nodes = contexts.flatMap((context) => applyRuleWithMembers(rule, frame.mode, context));
        subModeFrames = subModeFrames.slice(0, frames.indexOf(frame));
        if (rule.subMode && !isNegated) subModeFrames.push({ mode: rule.subMode, nodes });
        return;
      }
    }
    throw new CliError(INVALID_COMMAND);
  }

  return { runCommand };
}
