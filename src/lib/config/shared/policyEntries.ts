import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { createWordSchema } from '../../validation/fieldSchemas';
import type { ChangeSummary } from '../ConfigArea';
import type { Impact } from '../impact';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import type { PolicyReference } from './policyReferences';

/** What prefix-lists and route-maps share: named, ordered entries of which the first match wins. */
export interface RoutingPolicy<Entry = unknown> {
  name: string;
  /** Keyed by sequence number. */
  entries: Record<string, Entry>;
}

export const POLICY_ACTIONS = ['permit', 'deny'] as const;
export type PolicyAction = (typeof POLICY_ACTIONS)[number];

export const policyActionSchema = z.enum(POLICY_ACTIONS);
export const policyNameSchema = createWordSchema(63);

const SEQUENCE_STEP = 10;

export function readPolicyAction(value: unknown): PolicyAction {
  return value === 'deny' ? 'deny' : 'permit';
}

export function listPolicyEntries<Entry>({
  entries,
}: RoutingPolicy<Entry>): { sequence: number; entry: Entry }[] {
  return Object.entries(entries)
    .map(([sequence, entry]) => ({ sequence: Number(sequence), entry }))
    .sort((left, right) => left.sequence - right.sequence);
}

export function getNextSequence(policy: RoutingPolicy | undefined): number {
  const lastSequence = (policy && listPolicyEntries(policy).at(-1)?.sequence) ?? 0;
  return lastSequence + SEQUENCE_STEP;
}

export function listEntryChanges<Entry>({
  before,
  after,
}: ObjectChange<RoutingPolicy<Entry>>): ObjectChange<Entry>[] {
  return listObjectChanges(before?.entries ?? {}, after?.entries ?? {});
}

/** Returns undefined when no entry remains, because a switch keeps no empty policy. */
export function removePolicyEntry<Policy extends RoutingPolicy>(
  policy: Policy,
  sequence: number,
): Policy | undefined {
  const { [sequence]: removedEntry, ...entries } = policy.entries;
  return Object.keys(entries).length > 0 ? { ...policy, entries } : undefined;
}

export function describePolicyChanges(
  changes: ObjectChange<RoutingPolicy>[],
  formatObjectName: (name: string) => string,
): Pick<ChangeSummary, 'title' | 'objectName'> {
  const objectName = changes.map(({ before, after }) => (before ?? after)?.name).join(', ');
  return { title: formatChangeTitle(changes, formatObjectName(objectName)), objectName };
}

export function isPolicyInUse(policy: RoutingPolicy | undefined, references: PolicyReference[]): boolean {
  return references.some(({ name }) => name === policy?.name);
}

/** `deletionDetail` says what the switch does with a reference to a policy that does not exist. */
export function assessPolicyUse(
  { before, after }: ObjectChange<RoutingPolicy>,
  references: PolicyReference[],
  deletionDetail: string,
): Impact[] {
  const locations = new Set(
    references.filter(({ name }) => name === (before ?? after)?.name).map(({ location }) => location),
  );
  if (locations.size === 0) return [];
  const title = t('routingAreas.policy.inUse', { locations: [...locations].join(', ') });
  if (!before) return [{ severity: 'danger', title, detail: t('routingAreas.policy.createdDetail') }];
  if (!after) return [{ severity: 'danger', title, detail: deletionDetail }];
  return [{ severity: 'warning', title, detail: t('routingAreas.policy.inUseDetail') }];
}
