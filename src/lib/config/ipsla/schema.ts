import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { StaticRoute } from '../staticroute/schema';

export const PROBE_TYPES = ['icmp-echo', 'udp-jitter', 'tcp-connect'] as const;
export type ProbeType = (typeof PROBE_TYPES)[number];

export const DEFAULT_LIFE_SECONDS = 3600;

/** A switch accepts these once, when the operation is created. */
export interface SlaProbe {
  type: ProbeType;
  target: string;
  port: number | null;
  sourceAddress: string | null;
  /** Control messages open the port on a Cisco responder. Any other TCP target needs them off. */
  usesResponder: boolean;
}

export interface SlaSettings {
  vrfName: string;
  frequencySeconds: number;
  timeoutMs: number;
  thresholdMs: number;
}

export type SlaSchedule =
  | { type: 'stopped' | 'forever' }
  | { type: 'limited'; lifeSeconds: number }
  /** A start time, recurrence or age-out. It is restored unchanged after an edit: from `node` on IOS-XE. */
  | { type: 'custom'; text: string; node?: object };

export interface SlaOperation {
  probe: SlaProbe;
  settings: SlaSettings;
  schedule: SlaSchedule;
  unmodelledLines: string[];
}

export interface IpSlaConfig {
  /** Keyed by operation number. */
  operations: Record<string, SlaOperation>;
  context: {
    /** The configuration of operations of other types, by number. */
    otherOperations: Record<string, string>;
    /** The tracked objects that follow an operation. */
    tracks: { trackId: number; operationId: number }[];
    staticRoutes: StaticRoute[];
    enabledFeatures: string[];
  };
}

export function getDefaultSettings(type: ProbeType): SlaSettings {
  return {
    vrfName: DEFAULT_VRF_NAME,
    frequencySeconds: 60,
    timeoutMs: type === 'tcp-connect' ? 60_000 : 5000,
    thresholdMs: 5000,
  };
}

/** `life` is `forever`, a number of seconds, or absent for the default. */
export function createImmediateSchedule(life: unknown): SlaSchedule {
  return life === 'forever'
    ? { type: 'forever' }
    : { type: 'limited', lifeSeconds: Number(life ?? DEFAULT_LIFE_SECONDS) };
}
