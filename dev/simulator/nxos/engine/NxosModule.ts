import type { RequestKind } from '../../SimulatedDevice';
import type { SwitchDefinition } from '../../SwitchDefinition';
import type { NxosState } from '../NxosState';
import type { ConfigNode } from './configTree';

/** The top-level parts of `show running-config`, in order. */
export const SECTIONS = [
  'system',
  'features',
  'users',
  'aaaServers',
  'accessLists',
  'qos',
  'fex',
  'snmp',
  'ntp',
  'aaa',
  'routes',
  'multicast',
  'vlans',
  'spanningTree',
  'prefixLists',
  'routeMaps',
  'dhcp',
  'vrfs',
  'vpc',
  'interfaces',
  'boot',
  'routers',
  'monitor',
  'other',
  'logging',
] as const;

export type Section = (typeof SECTIONS)[number];

/** A pattern's capture groups. A group that did not take part is an empty string. */
export type Captures = [string, string, string, string, string, string, string, string, ...string[]];

export interface RuleContext {
  state: NxosState;
  /** The block being edited; the root in `config` mode. */
  parent: ConfigNode;
  /** The command without its leading `no`. */
  line: string;
  values: Captures;
  isNegated: boolean;
  /** The logged-in user. */
  username: string;
}

export interface ApplyContext extends RuleContext {
  /** Stores a line under this rule, as the engine does by default. */
  storeLine(line: string): void;
  /** Runs another command in the block being edited. */
  runCommand(command: string): void;
}

/** One configuration command. Hooks run in the order validate, normalize, apply, afterApply. */
export interface CommandRule {
  /** `config`, `interface`, `vlan`, `vrf`, or any rule's `subMode`. */
  mode: string | string[];
  /** Matches the whole positive form. `no` followed by the same text removes the line. */
  pattern: RegExp;
  /**
   * Names the line that this command replaces; `$1` is a capture. Defaults to the whole line, so that lines
   * accumulate. A key without captures is also accepted after `no`.
   */
  key?: string | ((values: Captures) => string);
  /** A shorter form accepted after `no`. Its captures must give the same key. */
  noPattern?: RegExp;
  /** The command is invalid without this feature, and disabling the feature deletes its lines. */
  feature?: string;
  /** Inclusive bounds for each capture, in order; null skips a capture. */
  ranges?: ([minimum: number, maximum: number] | null)[];
  /** This line is the default, so it is never stored. */
  defaultLine?: string;
  /** The positive form is the default, and the `no` form is stored. */
  isOnByDefault?: boolean;
  /** The line opens a block whose commands have this mode. */
  subMode?: string;

  /** In `interface` mode: the prefixes of the interface types that accept the command. Defaults to all. */
  interfaceTypes?: string[];
  /** In `interface` mode: accepted in this layer only, and deleted when the port changes layer. */
  layer?: 'switched' | 'routed';
  /** In `interface` mode: refused on a port-channel member, which receives it from its port-channel. */
  isChannelWide?: boolean;

  /** In `config` mode: overrides the module's section. */
  section?: Section;
  /** Position among siblings, 0 to 99; defaults to 50. Ties sort by rule, then naturally by key. */
  order?: number;
  /** Sorts by key alone among other sequenced lines, as ACL entries do. */
  isSequenced?: boolean;
  isHiddenWhenEmpty?: boolean;
  /** A line printed before this rule's first line. */
  formatSummary?(nodes: ConfigNode[]): string;

  /** Refuses the command by throwing a CliError. Also runs for the `no` form. */
  validate?(context: RuleContext): void;
  /** Returns the line as the switch prints it, or several lines for a range. Skipped for short `no` forms. */
  normalize?(context: RuleContext): string | string[];
  /** Replaces the default of storing or removing the line. */
  apply?(context: ApplyContext): void;
  afterApply?(context: ApplyContext): void;
}

export interface CommandContext {
  state: NxosState;
  values: Captures;
  username: string;
}

export interface ShowCommand {
  pattern: RegExp;
  feature?: string;
  requiresAdmin?: boolean;
  /** Returns null where the switch prints nothing. */
  getJson?(context: CommandContext): object | null;
  getText?(context: CommandContext): string;
}

/** A write outside configuration mode. */
export interface ExecCommand {
  pattern: RegExp;
  kind: Exclude<RequestKind, 'read' | 'config'>;
  execute(context: CommandContext): string;
}

export interface FeatureDefinition {
  /** As typed after `feature`. */
  name: string;
  /** As `show feature` lists it; defaults to `name`. */
  internalName?: string;
  /** Refuses `feature NAME` or its `no` form by throwing a CliError. */
  validate?(context: RuleContext): void;
}

export interface InterfaceType {
  /** As the configuration spells it, such as `port-channel`. */
  prefix: string;
  /** Position among interfaces: Vlan 10, port-channel 20, Ethernet 40, mgmt 50, loopback 60. */
  order: number;
  feature?: string;
  isValidNumber(number: string, state: NxosState): boolean;
  /** A switchport until `no switchport`. */
  isSwitchable?: boolean;
  isShutdownByDefault?: boolean;
  /** Has a cable and cannot be deleted. */
  isPhysical?: boolean;
}

/** One area of the switch. Register it in one of the areas/*Modules.ts lists. */
export interface NxosModule {
  /** Where its top-level lines are printed; defaults to `other`. */
  section?: Section;
  features?: FeatureDefinition[];
  interfaceTypes?: InterfaceType[];
  rules?: CommandRule[];
  showCommands?: ShowCommand[];
  execCommands?: ExecCommand[];
  /** Commands as typed. Every module's `feature` lines run first, then the rest in module order. */
  createInitialConfig?(definition: SwitchDefinition): string[];
}
