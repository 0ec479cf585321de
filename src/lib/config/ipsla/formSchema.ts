import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getAddressFamily } from '../../model/ipAddress';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createOptionalSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { reportFieldErrors } from '../../validation/reportFieldErrors';
import {
  createImmediateSchedule,
  DEFAULT_LIFE_SECONDS,
  getDefaultSettings,
  type IpSlaConfig,
  PROBE_TYPES,
  type SlaOperation,
  type SlaProbe,
  type SlaSchedule,
  type SlaSettings,
} from './schema';

const MAX_INT32 = 2147483647;

function createFieldsSchema({ operations, context }: IpSlaConfig, editedId: number | undefined) {
  return z
    .object({
      id: createIntegerSchema(1, MAX_INT32).refine(
        (id) => id === editedId || !(id in operations || id in context.otherOperations),
        t('routingAreas.ipSla.form.idExists'),
      ),
      type: z.enum(PROBE_TYPES),
      // The target of an existing operation cannot be edited, and may be a host name.
      target: editedId === undefined ? createIpAddressSchema() : createWordSchema(255),
      port: z.string(),
      sourceAddress: createOptionalSchema(createIpAddressSchema()),
      usesResponder: z.boolean(),
      vrfName: createWordSchema(32),
      frequencySeconds: createIntegerSchema(1, 604_800),
      timeoutMs: createOptionalSchema(createIntegerSchema(0, 604_800_000)),
      thresholdMs: createOptionalSchema(createIntegerSchema(0, 60_000)),
      scheduleType: z.enum(['forever', 'limited', 'stopped', 'custom']),
      lifeSeconds: z.string(),
    })
    .transform(({ port, lifeSeconds, ...fields }, refinement) => ({
      ...fields,
      // Text left in a hidden field must not block the form.
      port:
        fields.type === 'icmp-echo'
          ? null
          : parseField(createIntegerSchema(1, 65535), port, refinement, 'port'),
      lifeSeconds:
        fields.scheduleType === 'limited'
          ? parseField(createIntegerSchema(1, MAX_INT32 - 1), lifeSeconds, refinement, 'lifeSeconds')
          : null,
    }));
}

type SlaFields = z.output<ReturnType<typeof createFieldsSchema>>;

function createProbe({ type, target, port, sourceAddress, usesResponder }: SlaFields): SlaProbe {
  return {
    type,
    target,
    port,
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
        const { target, sourceAddress } = fields;
        const { frequencySeconds, timeoutMs, thresholdMs } = createSettings(fields);
        return {
          sourceAddress:
            editedId === undefined &&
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

export type IpSlaFormValues = z.input<ReturnType<typeof createFieldsSchema>>;

export function getIpSlaFormValues(
  { operations, context }: IpSlaConfig,
  editedId: number | undefined,
): IpSlaFormValues {
  const id =
    editedId ?? Math.max(0, ...Object.keys({ ...operations, ...context.otherOperations }).map(Number)) + 1;
  const { probe, settings, schedule } = operations[id] ?? {};
  const defaults = getDefaultSettings('icmp-echo');
  return {
    id: String(id),
    type: probe?.type ?? 'icmp-echo',
    target: probe?.target ?? '',
    port: String(probe?.port ?? ''),
    sourceAddress: probe?.sourceAddress ?? '',
    usesResponder: probe?.usesResponder ?? false,
    vrfName: (settings ?? defaults).vrfName,
    frequencySeconds: String((settings ?? defaults).frequencySeconds),
    timeoutMs: String(settings?.timeoutMs ?? ''),
    thresholdMs: String(settings?.thresholdMs ?? ''),
    scheduleType: schedule?.type ?? 'forever',
    lifeSeconds: String(schedule?.type === 'limited' ? schedule.lifeSeconds : DEFAULT_LIFE_SECONDS),
  };
}
