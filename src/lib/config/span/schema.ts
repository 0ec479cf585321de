import type { ReplyObject } from '../../drivers/replyValues';

export const DIRECTIONS = ['both', 'rx', 'tx'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export type SessionType = 'local' | 'rspanSource' | 'rspanDestination' | 'erspanSource';

/** A field that the session's type does not use is empty or null. */
export interface SpanSession {
  type: SessionType;
  isEnabled: boolean;
  /** Keyed by interface name. */
  sourcePorts: Record<string, Direction>;
  /** Keyed by VLAN ID. */
  sourceVlans: Record<string, Direction>;
  /** In natural order. */
  destinationPortNames: string[];
  /** The RSPAN VLAN that the session sends to or receives from. */
  remoteVlanId: number | null;
  destinationAddress: string | null;
  erspanId: number | null;
  vrfName: string | null;
}

export const EMPTY_SESSION: SpanSession = {
  type: 'local',
  isEnabled: false,
  sourcePorts: {},
  sourceVlans: {},
  destinationPortNames: [],
  remoteVlanId: null,
  destinationAddress: null,
  erspanId: null,
  vrfName: null,
};

export interface SpanConfig {
  /** Keyed by session number. */
  sessions: Record<string, SpanSession>;
  settings: {
    /** The VLANs that have `remote-span`, ascending. */
    remoteVlanIds: number[];
    /** The source address of every ERSPAN session. */
    originAddress: string | null;
  };
  context: {
    sessionTypes: SessionType[];
    maxSessionId: number;
    maxSourceVlanCount: number;
    /** The lowest RSPAN VLAN that a session can send to. */
    minDestinationVlanId: number;
    /** Whether one session can have both ports and VLANs as sources. */
    canMixSources: boolean;
    canDisableSessions: boolean;
    /** The ports that can be a destination. */
    switchportNames: string[];
    /** The NX-OS ports that have `switchport monitor`. */
    monitorPortNames: string[];
    /** The IOS-XE list entry of each destination port. Its key can be a long name, a short name or a range. */
    destinationNodes: Record<string, ReplyObject>;
    /** Keyed by session number. A session that the form cannot represent is here and not in `sessions`. */
    unmodelledLines: Record<string, string[]>;
  };
}

/** Both platforms omit the default direction. */
export function parseDirection(value: unknown): Direction {
  return DIRECTIONS.find((direction) => direction === value) ?? 'both';
}

/** A source that is listed once for each direction has both. */
export function indexDirections(
  sources: (readonly [name: string | number, direction: Direction])[],
): Record<string, Direction> {
  const directions: Record<string, Direction> = {};
  for (const [name, direction] of sources) {
    directions[name] = (directions[name] ?? direction) === direction ? direction : 'both';
  }
  return directions;
}

export function listDestinationPortNames({ sessions }: SpanConfig): string[] {
  return Object.values(sessions).flatMap(({ destinationPortNames }) => destinationPortNames);
}

/** The ports that are a destination in `config` and not in `baseConfig`. */
export function listAddedDestinations(baseConfig: SpanConfig, config: SpanConfig): string[] {
  const baseNames = listDestinationPortNames(baseConfig);
  return listDestinationPortNames(config).filter((name) => !baseNames.includes(name));
}

export function setRemoteVlanIds(config: SpanConfig, vlanIds: number[]): SpanConfig {
  const remoteVlanIds = [...new Set(vlanIds)].sort((left, right) => left - right);
  return { ...config, settings: { ...config.settings, remoteVlanIds } };
}
