import { joinDetails } from '../../../lib/format/joinDetails';
import { t } from '../../../lib/i18n/i18n';
import type {
  Environment,
  Fan,
  HardwareModule,
  Inventory,
  PowerSupply,
  ProcessUsage,
  StackMember,
  TemperatureSensor,
} from '../../../lib/model/hardware';
import type { SearchFields } from '../../../lib/search/createRowSearch';

export type PartKind = 'powerSupplies' | 'fans' | 'temperatures' | 'processes' | 'stackMembers' | 'modules';

export const STATUS_TONES = {
  ok: 'success',
  ready: 'success',
  failed: 'danger',
  major: 'danger',
  unpowered: 'warning',
  minor: 'warning',
  notReady: 'warning',
  absent: 'muted',
  unknown: 'muted',
} as const;

/** Anything that the Hardware screen lists, in the form that its tile or row, its sheet and the search share. */
export interface HardwarePart {
  kind: PartKind;
  /** Identifies the part among those of its kind across polls. Names can repeat. */
  id: number;
  name: string;
  status?: keyof typeof STATUS_TONES;
  summary?: string | null;
  reading?: string | null;
  loadPercent?: number;
  sensor?: TemperatureSensor;
  fields: { label: string; value: string | number | null; isMono?: boolean }[];
}

function formatQuantity(value: number | null, unit: 'W' | '°C'): string | null {
  return value === null ? null : `${Math.round(value)} ${unit}`;
}

function describePowerSupply(
  { name, model, status, outputWatts, capacityWatts }: PowerSupply,
  id: number,
): HardwarePart {
  const used = formatQuantity(outputWatts, 'W');
  const total = formatQuantity(capacityWatts, 'W');
  const hasLoad = status === 'ok' && outputWatts !== null && capacityWatts !== null && capacityWatts > 0;
  return {
    kind: 'powerSupplies',
    id,
    name,
    status,
    summary: hasLoad && used && total ? t('hardware.usedOfTotal', { used, total }) : model,
    loadPercent: hasLoad ? (outputWatts / capacityWatts) * 100 : undefined,
    fields: [
      { label: t('hardware.fields.model'), value: model, isMono: true },
      { label: t('hardware.fields.output'), value: used },
      { label: t('hardware.fields.capacity'), value: total },
    ],
  };
}

function describeFan({ name, status }: Fan, id: number): HardwarePart {
  return { kind: 'fans', id, name, status, fields: [{ label: t('common.name'), value: name }] };
}

function describeSensor(sensor: TemperatureSensor, id: number): HardwarePart {
  const reading = formatQuantity(sensor.celsius, '°C');
  const minorThreshold = formatQuantity(sensor.minorThresholdCelsius, '°C');
  const majorThreshold = formatQuantity(sensor.majorThresholdCelsius, '°C');
  const thresholds = joinDetails(
    minorThreshold && t('hardware.minorAt', { temperature: minorThreshold }),
    majorThreshold && t('hardware.majorAt', { temperature: majorThreshold }),
  );
  return {
    kind: 'temperatures',
    id,
    name: sensor.name,
    status: sensor.status,
    summary: thresholds || t('hardware.noThresholds'),
    reading,
    sensor,
    fields: [
      { label: t('hardware.fields.temperature'), value: reading },
      { label: t('hardware.fields.minorThreshold'), value: minorThreshold },
      { label: t('hardware.fields.majorThreshold'), value: majorThreshold },
    ],
  };
}

function describeProcess({ processId, name, cpuPercent }: ProcessUsage): HardwarePart {
  const reading = cpuPercent === null ? null : `${cpuPercent.toFixed(1)}%`;
  return {
    kind: 'processes',
    id: processId,
    name,
    reading,
    fields: [
      { label: t('hardware.fields.processId'), value: processId, isMono: true },
      { label: t('dashboard.cpu'), value: reading },
    ],
  };
}

function describeStackMember({ number, role, isReady, serial, priority }: StackMember): HardwarePart {
  const roleName = role && t(`hardware.roles.${role}`);
  return {
    kind: 'stackMembers',
    id: number,
    name: t('hardware.memberName', { number }),
    status: isReady ? 'ready' : 'notReady',
    summary: joinDetails(roleName, serial),
    fields: [
      { label: t('hardware.fields.role'), value: roleName },
      { label: t('hardware.fields.priority'), value: priority },
      { label: t('hardware.fields.serial'), value: serial, isMono: true },
    ],
  };
}

function describeModule({ name, description, model, serial }: HardwareModule, id: number): HardwarePart {
  return {
    kind: 'modules',
    id,
    name,
    summary: joinDetails(model, serial) || description,
    fields: [
      { label: t('common.description'), value: description },
      { label: t('hardware.fields.model'), value: model, isMono: true },
      { label: t('hardware.fields.serial'), value: serial, isMono: true },
    ],
  };
}

function isFaulty({ status }: HardwarePart): boolean {
  return status !== undefined && ['danger', 'warning'].includes(STATUS_TONES[status]);
}

/** Faulty parts and busy processes come first, so that a shortened section never hides one. */
export function listHardwareParts(
  environment?: Environment | null,
  inventory?: Inventory,
  processes: readonly ProcessUsage[] = [],
): HardwarePart[] {
  const parts = [
    environment?.powerSupplies.map(describePowerSupply),
    environment?.fans.map(describeFan),
    environment?.temperatureSensors.map(describeSensor),
    [...processes]
      .sort((left, right) => (right.cpuPercent ?? 0) - (left.cpuPercent ?? 0))
      .map(describeProcess),
    inventory?.stackMembers.map(describeStackMember),
    inventory?.modules.map(describeModule),
  ].flatMap((sectionParts) => sectionParts ?? []);
  return [...parts.filter(isFaulty), ...parts.filter((part) => !isFaulty(part))];
}

export function getPartSearchFields({ kind, name, status, fields }: HardwarePart): SearchFields {
  return [
    t(`hardware.sections.${kind}`),
    name,
    status && t(`hardware.statuses.${status}`),
    ...fields.map(({ value }) => value),
  ];
}
