import type { Secret } from '../../model/secret';

export const AAA_PROTOCOLS = ['tacacs', 'radius'] as const;
export type AaaProtocol = (typeof AAA_PROTOCOLS)[number];

/** Also the name of the built-in group that holds every server of the protocol. */
export const PROTOCOL_KEYWORDS = { tacacs: 'tacacs+', radius: 'radius' };
export const STANDARD_PORTS = { tacacs: 49, radius: 1812, accounting: 1813 };
export const DEFAULT_LIST_NAME = 'default';
export const LOCAL_METHOD = 'local';

/** NX-OS accounts have roles, and IOS-XE accounts a privilege level. */
export interface LocalUser {
  password: Secret | null;
  /** Sorted. */
  roles: string[];
  privilege: number | null;
}

export interface AaaServer {
  protocol: AaaProtocol;
  /** The host itself where servers have no names. */
  name: string;
  host: string;
  /** null when the server uses the switch-wide key. */
  key: Secret | null;
  port: number;
  /** RADIUS only. */
  accountingPort: number | null;
  timeoutSeconds: number | null;
}

export interface ServerGroup {
  protocol: AaaProtocol;
  /** In the order in which they are tried. */
  serverNames: string[];
  vrfName: string;
  sourceInterface: string | null;
}

export interface AaaConfig {
  /** Keyed by username. */
  users: Record<string, LocalUser>;
  /** Keyed by getServerKey. */
  servers: Record<string, AaaServer>;
  groups: Record<string, ServerGroup>;
  /** Login methods in order, such as `['group OPS', 'local']`. The default list is always present. */
  methodLists: Record<string, string[]>;
  context: {
    /** Empty where accounts have privilege levels. */
    roleNames: string[];
    /** Accounts that the platform does not delete. */
    fixedUsernames: string[];
    /** IOS-XE accounts with a `password`, which cannot also have a `secret`. */
    reversiblePasswordUsernames: string[];
    hasServerNames: boolean;
    maxTimeoutSeconds: number;
    /** Protocols that have a built-in group. */
    builtInProtocols: AaaProtocol[];
    /** Groups that authorisation, accounting or 802.1X refer to. */
    otherUsedGroupNames: string[];
    /** null where lists can have any name. */
    allowedListNames: string[] | null;
    /** Otherwise every method but the last must be a group. */
    allowsAnyMethodOrder: boolean;
    /** NX-OS lists with `no … fallback error local`. */
    fallbackDisabledListNames: string[];
    enabledFeatures: string[];
    /** IOS-XE without `aaa new-model`. */
    needsNewModel: boolean;
    /** A remote account gets no privilege level, because exec authorisation asks no server. */
    isAuthorisationLocal: boolean;
    unmodelledLines: string[];
  };
}

export function getServerKey({ protocol, name }: Pick<AaaServer, 'protocol' | 'name'>): string {
  return `${protocol} ${name}`;
}

export function formatGroupMethod(groupName: string): string {
  return `group ${groupName}`;
}

export function getMethodGroupName(method: string): string | null {
  return /^group (\S+)$/.exec(method)?.[1] ?? null;
}

export function hasLocalFallback(methods: string[]): boolean {
  return methods.includes(LOCAL_METHOD) || methods.includes('local-case');
}

/** Returns null while the stored secret is kept. */
export function getChangedSecret(before: Secret | null | undefined, after: Secret | null): string | null {
  return after && after.secret !== before?.secret ? after.secret : null;
}
