import { INVALID_COMMAND, INVALID_RANGE, refuseIf } from './cliError';
import { listMemberNodes } from './interfaceNodes';
import {
  SECTIONS,
  type CommandRule,
  type ExecCommand,
  type FeatureDefinition,
  type InterfaceType,
  type NxosModule,
  type ShowCommand,
} from './NxosModule';

export interface RegisteredRule extends CommandRule {
  sortPrefix: string;
  /** Set on the rule of an `interface` line. */
  declaredType?: InterfaceType;
}

export interface Registry {
  modules: NxosModule[];
  rulesByMode: Map<string, RegisteredRule[]>;
  features: FeatureDefinition[];
  showCommands: ShowCommand[];
  execCommands: ExecCommand[];
}

const DEFAULT_ORDER = 50;

function createInterfaceRule(type: InterfaceType): CommandRule & { declaredType: InterfaceType } {
  return {
    mode: 'config',
    pattern: new RegExp(
      `^interface (${type.prefix.slice(0, 2)}[a-z-]*) ?((?:\\d+/)*)(\\d{1,4})(?:-(\\d{1,4}))?$`,
      'i',
    ),
    subMode: 'interface',
    section: 'interfaces',
    order: type.order,
    feature: type.feature,
    declaredType: type,
    normalize({ state, values: [typedPrefix, slot, firstPort, lastPort] }) {
      refuseIf(!type.prefix.toLowerCase().startsWith(typedPrefix.toLowerCase()), INVALID_COMMAND);
      const portCount = Number(lastPort || firstPort) - Number(firstPort) + 1;
      const numbers = Array.from({ length: portCount }, (_, index) => slot + (Number(firstPort) + index));
      refuseIf(portCount < 1 || !numbers.every((number) => type.isValidNumber(number, state)), INVALID_RANGE);
      return numbers.map((number) => `interface ${type.prefix}${number}`);
    },
    apply({ parent, line, isNegated, storeLine }) {
      if (!isNegated) return storeLine(line);
      refuseIf(type.isPhysical, INVALID_RANGE);
      const node = parent.children.get(line);
      for (const member of node ? listMemberNodes(parent, node) : []) member.children.delete('channel-group');
      parent.children.delete(line);
    },
  };
}

export function createRegistry(modules: NxosModule[]): Registry {
  const rules = modules.flatMap(({ section, rules = [], interfaceTypes = [] }) =>
    [...interfaceTypes.map(createInterfaceRule), ...rules].map((rule) => ({ section, ...rule })),
  );
  const rulesByMode = new Map<string, RegisteredRule[]>();
  rules.forEach((rule, ruleIndex) => {
    for (const mode of [rule.mode].flat()) {
      const sectionIndex = mode === 'config' ? SECTIONS.indexOf(rule.section ?? 'other') : 0;
      const sortPrefix = [
        sectionIndex,
        rule.order ?? DEFAULT_ORDER,
        rule.isSequenced ? rules.length : ruleIndex,
      ]
        .map((position) => String(position).padStart(4, '0'))
        .join('');
      rulesByMode.set(mode, [...(rulesByMode.get(mode) ?? []), { ...rule, sortPrefix }]);
    }
  });
  return {
    modules,
    rulesByMode,
    features: modules.flatMap(({ features = [] }) => features),
    showCommands: modules.flatMap(({ showCommands = [] }) => showCommands),
    execCommands: modules.flatMap(({ execCommands = [] }) => execCommands),
  };
}
