import type { AddressFamily } from '../../model/layer3';
import type { InterfaceDirection, InterfacesByDirection } from '../shared/direction';

export const ACL_KINDS = ['extended', 'standard', 'ipv6'] as const;
export type AclKind = (typeof ACL_KINDS)[number];

export const SEQUENCE_STEP = 10;

export interface AclSettings {
  kind: AclKind;
  /** NX-OS `statistics per-entry`. Always false on a platform that needs no such setting. */
  hasStatistics: boolean;
  /** Lines without a sequence number, such as `fragments deny-all`. */
  unmodelledLines: string[];
}

export interface AclEntry {
  sequence: number;
  /**
   * A rule or a remark in command-line style, canonical where the form can represent it. On IOS-XE, remarks that
   * share a rule's sequence number precede it on lines of their own.
   */
  text: string;
}

export interface Acl extends AclSettings {
  name: string;
  /** In sequence order. */
  entries: AclEntry[];
}

export interface AclBinding extends InterfaceDirection {
  family: AddressFamily;
  aclName: string;
}

export interface AclConfig {
  /** Keyed by name, which both platforms keep unique across address families. */
  lists: Record<string, AclSettings>;
  /**
   * Entry texts keyed by `name sequence`. One object per entry keeps a change record proportional to the edit,
   * and a string cannot be merged field by field with another operator's rule.
   */
  entries: Record<string, string>;
  /** Keyed by `interface family direction`. */
  bindings: Record<string, AclBinding>;
  context: {
    /** Has a member for each kind of ACL that the platform supports. */
    maxSequences: Partial<Record<AclKind, number>>;
    hasStatisticsSetting: boolean;
    hasResequenceCommand: boolean;
    acceptsDuplicateRules: boolean;
    /** True where a name that starts with a digit must be a number in its kind's range. */
    hasNumberedLists: boolean;
    bindableInterfaces: InterfacesByDirection;
    /** Uses that the planner cannot rebind. `location` is the owner, such as `line vty` or `route-map EDGE`. */
    references: { aclName: string; location: string }[];
    /** NX-OS: interfaces whose binding commands need the `port` keyword. */
    switchportNames?: string[];
    /** IOS-XE: the native node of each rule that the form cannot represent, keyed by the rule's text. */
    unmodelledRuleNodes?: Record<string, object>;
  };
}

export function getAclFamily(kind: AclKind): AddressFamily {
  return kind === 'ipv6' ? 'ipv6' : 'ipv4';
}
