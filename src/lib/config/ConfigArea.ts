import type { IosxeConfigReader } from '../drivers/iosxe/IosxeConfigReader';
import type { IosxeRelease } from '../drivers/iosxe/release';
import type { NxosConfigReader } from '../drivers/nxos/NxosConfigReader';
import type { CliCommand, RestconfWrite } from '../drivers/operation';
import type { SwitchDriver } from '../drivers/SwitchDriver';
import type { ChangeScope, Impact, LiveState } from './impact';

export const CONFIG_AREA_IDS = [
  'vlan',
  'interface',
  'portchannel',
  'stp',
  'span',
  'pvlan',
  'dhcpsnoop',
  'acl',
  'qos',
  'staticroute',
  'prefixlist',
  'routemap',
  'fhrp',
  'bfd',
  'ipsla',
  'vpc',
  'vxlan',
  'fex',
  'multicast',
  'snmp',
  'ntp',
  'logging',
  'aaa',
  'boot',
] as const;

export type ConfigAreaId = (typeof CONFIG_AREA_IDS)[number];

export interface NxosPlanner<Config> {
  /** One request where possible, and two at most. */
  readConfig(reader: NxosConfigReader): Promise<Config>;
  /** Pure. Returns the fewest commands, any needed `feature` command first, and touches nothing outside Config. */
  planChange(currentConfig: Config, desiredConfig: Config): CliCommand[];
}

export interface IosxePlanner<Config> {
  readConfig(reader: IosxeConfigReader): Promise<Config>;
  planChange(currentConfig: Config, desiredConfig: Config, release: IosxeRelease): RestconfWrite[];
  /** For an area that Network Essentials lacks. False once `config` shows that the switch runs the feature. */
  needsLicenceCheck?(config: Config): boolean;
}

export interface ChangeSummary {
  /** `Delete VLAN 30`. */
  title: string;
  /** What the user types to confirm a destructive change: `VLAN 30`. Never a secret. */
  objectName: string;
  isDestructive: boolean;
  scope: ChangeScope;
}

/** Something wrong in an area's operational state, in plain words. */
export interface AreaProblem {
  severity: 'critical' | 'warning';
  title: string;
  evidence: string;
}

/**
 * One configuration area. `Config` is platform-neutral JSON of two levels, `config[section][key]`. Each
 * second-level value is one object: the unit of drift checks, read-back and undo. Values are canonical, so that
 * what a form produces equals what is read back. Facts that planning needs and no form edits, such as enabled
 * features, go in a `context` section. Passwords, keys and communities are `Secret` values, never inside an array.
 */
export interface ConfigArea<Config extends object = object> {
  id: ConfigAreaId;
  /** null where the platform lacks the area. */
  nxos: NxosPlanner<Config> | null;
  iosxe: IosxePlanner<Config> | null;
  /** The configuration in command-line style, with SECRET_MASK for secrets. The preview shows its difference. */
  formatConfig(config: Config): string[];
  describeChange(currentConfig: Config, desiredConfig: Config): ChangeSummary;
  /** Why the change must not be made, in the user's words, or null. Checked in the form and again on fresh data. */
  findRefusal?(currentConfig: Config, desiredConfig: Config, login: { username: string }): string | null;
  assessImpact?(currentConfig: Config, desiredConfig: Config, liveState: LiveState): Impact[];
  /** For Diagnostics. An area that is switched off or not configured has no problems. */
  readProblems?(driver: SwitchDriver): Promise<AreaProblem[]>;
  /** Returns `desiredConfig` as it will read back, where that depends on secrets that a form cannot see. */
  normalizeConfig?(desiredConfig: Config): Config;
  /** Combines the user's and another operator's edit of one field, or returns undefined to report a conflict. */
  mergeField?(fieldName: string, values: { before: unknown; after: unknown; fresh: unknown }): unknown;
}
