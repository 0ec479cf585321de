import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getAddressFamily } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createOptionalSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';
import { reportFieldErrors } from '../../validation/reportFieldErrors';
import type { StaticRoute } from '../staticroute/schema';

export const PROBE_TYPES = ['icmp-echo', 'udp-jitter', 'tcp-connect'] as const;
export type ProbeType = (typeof PROBE_TYPES)[number];

export const DEFAULT_LIFE_SECONDS = 3600;
const MAX_INT32 = 2147483647;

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

function createFieldsSchema({ operations, context }: IpSlaConfig, editedId: number | undefined) {
  return z.object({
    id: createIntegerSchema(1, MAX_INT32).refine(
      (id) => id === editedId || !(id in operations || id in context.otherOperations),
      t('routingAreas.ipSla.form.idExists'),
    ),
    type: z.enum(PROBE_TYPES),
    // The target of an existing operation cannot be edited, and may be a host name.
    target: editedId === undefined ? createIpAddressSchema() : createWordSchema(255),
    port: createOptionalSchema(createIntegerSchema(1, 65535)),
    sourceAddress: createOptionalSchema(createIpAddressSchema()),
    usesResponder: z.boolean(),
    vrfName: createWordSchema(32),
    frequencySeconds: createIntegerSchema(1, 604_800),
    timeoutMs: createOptionalSchema(createIntegerSchema(0, 604_800_000)),
    thresholdMs: createOptionalSchema(createIntegerSchema(0, 60_000)),
    scheduleType: z.enum(['forever', 'limited', 'stopped', 'custom']),
    lifeSeconds: createOptionalSchema(createIntegerSchema(1, MAX_INT32 - 1)),
  });
}

type SlaFields = z.output<ReturnType<typeof createFieldsSchema>>;

function createProbe({ type, target, port, sourceAddress, usesResponder }: SlaFields): SlaProbe {
  return {
    type,
    target,
    port: type === 'icmp-echo' ? null : port,
    sourceAddress,
    usesResponder: type === 'tcp-connect' ? usesResponder : type === 'udp-jitter',
  };
}

/** A switch requires threshold <= timeout <= frequency, so an empty field takes its default only where that fits. */
function createSettings({ type, vrfName, frequencySeconds, ...fields }: SlaFields): SlaSettings {
  const defaults = getDefaultSettings(type);
  const timeoutMs = fields.timeoutMs ?? Math.min(defaults.timeoutMs, frequencySeconds * 1000);
  return {
    vrfName,
    frequencySeconds,
    timeoutMs,
    thresholdMs: fields.thresholdMs ?? Math.min(defaults.thresholdMs, timeoutMs),
  };
}

function createSchedule(
  { scheduleType, lifeSeconds }: SlaFields,
  operation: SlaOperation | undefined,
): SlaSchedule {
  if (scheduleType === 'custom') return operation?.schedule ?? { type: 'stopped' };
  return scheduleType === 'limited' ? createImmediateSchedule(lifeSeconds) : { type: scheduleType };
}

/** `editedId` is undefined for a new operation. */
export function createIpSlaFormSchema(config: IpSlaConfig, editedId: number | undefined) {
  return createFieldsSchema(config, editedId)
    .transform(
      reportFieldErrors((fields) => {
        const { type, target, port, sourceAddress } = fields;
        const { frequencySeconds, timeoutMs, thresholdMs } = createSettings(fields);
        return {
          port: type !== 'icmp-echo' && port === null && t('validation.required'),
          sourceAddress:
            sourceAddress !== null &&
            getAddressFamily(sourceAddress) !== getAddressFamily(target) &&
            t('routingAreas.ipSla.form.otherFamily'),
          timeoutMs: timeoutMs > frequencySeconds * 1000 && t('routingAreas.ipSla.form.longTimeout'),
          thresholdMs: thresholdMs > timeoutMs && t('routingAreas.ipSla.form.longThreshold'),
        };
      }),
    )
    .transform((fields) => {
      const currentOperation = config.operations[fields.id];
      const operation: SlaOperation = {
        probe: currentOperation?.probe ?? createProbe(fields),
        settings: createSettings(fields),
        schedule: createSchedule(fields, currentOperation),
        unmodelledLines: currentOperation?.unmodelledLines ?? [],
      };
      return { id: String(fields.id), operation };
    });
}
