import type { Secret } from '../../model/secret';
import type { UnmodelledOptions } from '../shared/unmodelledOptions';

/** Readable, because removing a community means naming it. IOS-XE can report it encrypted. */
export interface CommunityString extends Secret {
  encryptionType?: string;
}

export interface SnmpCommunity extends UnmodelledOptions {
  string: CommunityString;
  /** `ro`, `rw`, or another NX-OS role. */
  access: string;
  aclName: string | null;
}

export interface SnmpUser extends UnmodelledOptions {
  groupName: string | null;
  authAlgorithm: string | null;
  /** Precedes the other secret, because on NX-OS it is also the account's login password. */
  authPassword: Secret | null;
  privacyAlgorithm: string | null;
  privacyPassword: Secret | null;
}

export const AUTH_ALGORITHMS = ['sha', 'sha-256', 'md5'];
export const SNMP_VERSIONS = ['1', '2c', '3'] as const;
export const SECURITY_LEVELS = ['priv', 'auth', 'noauth'] as const;
export const DEFAULT_TRAP_PORT = 162;

export interface TrapHost extends UnmodelledOptions {
  version: (typeof SNMP_VERSIONS)[number];
  /** Versions 1 and 2c only. */
  community: CommunityString | null;
  /** Version 3 only. */
  user: { username: string; securityLevel: (typeof SECURITY_LEVELS)[number] } | null;
  usesInforms: boolean;
  port: number;
  vrfName: string;
}

export interface SnmpConfig {
  settings: { location: string | null; contact: string | null };
  /** One object, because adding or removing a community renumbers the others. See communities.ts. */
  communities: { byNumber: Record<string, SnmpCommunity>; editedRevision?: number };
  /** Keyed by username. */
  users: Record<string, SnmpUser>;
  /** Keyed by address or host name. */
  hosts: Record<string, TrapHost>;
  context: {
    communityRevision: number;
    aclNames: string[];
    /** The first is the default. A group with `isMissing` is created with its first user. */
    groups: { name: string; requiresPrivacy?: boolean; isMissing?: boolean }[];
    privacyAlgorithms: string[];
    /** Set where every SNMP user is also a login account. Otherwise users are kept outside the configuration. */
    accounts: { usernames: string[]; administratorNames: string[] } | null;
    areTrapsEnabled: boolean;
    /** NX-OS options that have a line of their own, such as `source-interface mgmt0`, and no form field. */
    hostOptions: { host: string; keywords: string }[];
    /** Hosts with several entries. The form cannot represent them, so they are among `unmodelledLines`. */
    unmodelledHosts: string[];
    unmodelledLines: string[];
  };
}
