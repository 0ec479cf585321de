import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getAddressFamily, splitIpPrefix } from '../../model/ipAddress';
import type { AddressFamily } from '../../model/layer3';
import { createIntegerSchema, createOptionalSchema } from '../../validation/fieldSchemas';
import { type FieldErrors, reportFieldErrors } from '../../validation/reportFieldErrors';
import { removeObject, setObject } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';
import {
  isPolicyInUse,
  listPolicyEntries,
  type PolicyAction,
  policyActionSchema,
  policyNameSchema,
  removePolicyEntry,
  type RoutingPolicy,
} from '../shared/policyEntries';
import type { PolicyReference } from '../shared/policyReferences';
import { createNetworkPrefixSchema } from '../staticroute/schema';

export const MAX_PREFIX_LIST_SEQUENCE = 4294967294;
const MAX_LENGTHS = { ipv4: 32, ipv6: 128 };

export interface PrefixListEntry {
  action: PolicyAction;
  prefix: string;
  /** `ge`. */
  minLength: number | null;
  /** `le`. */
  maxLength: number | null;
  /** NX-OS's `mask` option. An entry that has it is read-only. */
  mask?: string;
}

export interface PrefixList extends RoutingPolicy<PrefixListEntry> {
  family: AddressFamily;
  /** Shown, and removed with the list, but not edited. */
  description: string | null;
}

export interface PrefixListConfig {
  /** Keyed by getPrefixListKey. */
  prefixLists: Record<string, PrefixList>;
  context: { references: PolicyReference[] };
}

export interface PrefixListEntryValues extends PrefixListEntry {
  name: string;
  sequence: number;
}

export function getPrefixListKey(family: AddressFamily, name: string): string {
  return `${family} ${name}`;
}

/** For readers. Adds an empty list to `prefixLists` when it is absent. */
export function ensurePrefixList(
  prefixLists: PrefixListConfig['prefixLists'],
  family: AddressFamily,
  name: string,
): PrefixList {
  return (prefixLists[getPrefixListKey(family, name)] ??= { family, name, description: null, entries: {} });
}

/** `ge 24 le 32` means `ge 24`, which is how a switch prints it. */
export function normalizePrefixListEntry(entry: PrefixListEntry): PrefixListEntry {
  const isImplied =
    entry.minLength !== null && entry.maxLength === MAX_LENGTHS[getAddressFamily(entry.prefix)];
  return isImplied ? { ...entry, maxLength: null } : entry;
}

/** The prefix lengths that an entry matches. */
export function getLengthRange({ prefix, minLength, maxLength }: PrefixListEntry): {
  min: number;
  max: number;
} {
  const { length } = splitIpPrefix(prefix);
  const impliedMax = minLength === null ? length : MAX_LENGTHS[getAddressFamily(prefix)];
  return { min: minLength ?? length, max: maxLength ?? impliedMax };
}

export function formatPrefixRange({ prefix, minLength, maxLength, mask }: PrefixListEntry): string {
  return joinKeywords(
    prefix,
    minLength && `ge ${minLength}`,
    maxLength && `le ${maxLength}`,
    mask && `mask ${mask}`,
  );
}

/** Both platforms require length < ge <= le. */
function findLengthErrors({ prefix, minLength, maxLength }: PrefixListEntry): FieldErrors<PrefixListEntry> {
  const shortestLength = splitIpPrefix(prefix).length + 1;
  const max = MAX_LENGTHS[getAddressFamily(prefix)];
  function findError(length: number | null, min: number): string | false {
    if (length === null || (length >= min && length <= max)) return false;
    return min > max ? t('routingAreas.prefixList.form.hostPrefix') : t('validation.integer', { min, max });
  }
  const minLengthError = findError(minLength, shortestLength);
  return {
    minLength: minLengthError,
    maxLength: !minLengthError && findError(maxLength, minLength ?? shortestLength),
  };
}

function findDuplicateErrors(
  values: PrefixListEntryValues,
  otherEntries: { sequence: number; entry: PrefixListEntry }[],
) {
  const range = formatPrefixRange(normalizePrefixListEntry(values));
  const duplicate = otherEntries.find(({ entry }) => formatPrefixRange(entry) === range);
  return {
    sequence:
      otherEntries.some(({ sequence }) => sequence === values.sequence) &&
      t('routingAreas.policy.sequenceExists'),
    prefix: duplicate && t('routingAreas.prefixList.form.duplicate', { sequence: duplicate.sequence }),
  };
}

/** `list` is undefined for a new list, which takes the family of its first prefix. */
export function createPrefixListFormSchema(
  { prefixLists }: PrefixListConfig,
  list?: PrefixList,
  editedSequence?: number,
) {
  const otherEntries = list
    ? listPolicyEntries(list).filter(({ sequence }) => sequence !== editedSequence)
    : [];
  const lengthSchema = createOptionalSchema(createIntegerSchema(1, MAX_LENGTHS[list?.family ?? 'ipv6']));
  return z
    .object({
      name: policyNameSchema,
      sequence: createIntegerSchema(1, MAX_PREFIX_LIST_SEQUENCE),
      action: policyActionSchema,
      prefix: createNetworkPrefixSchema(list?.family),
      minLength: lengthSchema,
      maxLength: lengthSchema,
    })
    .transform(
      reportFieldErrors((values) => ({
        name:
          !list &&
          getPrefixListKey(getAddressFamily(values.prefix), values.name) in prefixLists &&
          t('configure.nameExists'),
        ...findDuplicateErrors(values, otherEntries),
        ...findLengthErrors(values),
      })),
    );
}

/** An entry with a new range takes a free adjacent number, so that it can be added before the old one is removed. */
function selectReplacementSequence(
  { entries }: PrefixList,
  sequence: number,
  entry: PrefixListEntry,
): number {
  const replacedEntry = entries[sequence];
  if (!replacedEntry || formatPrefixRange(replacedEntry) === formatPrefixRange(entry)) return sequence;
  const isFree = (candidate: number) =>
    candidate >= 1 && candidate <= MAX_PREFIX_LIST_SEQUENCE && !entries[candidate];
  return [sequence - 1, sequence + 1].find(isFree) ?? sequence;
}

/** A different sequence number moves the edited entry. */
export function setPrefixListEntry(
  config: PrefixListConfig,
  { name, sequence, ...entry }: PrefixListEntryValues,
  editedSequence = sequence,
): PrefixListConfig {
  const family = getAddressFamily(entry.prefix);
  const list = ensurePrefixList({ ...config.prefixLists }, family, name);
  const listWithoutEntry = removeObject(list, 'entries', String(editedSequence));
  const normalizedEntry = normalizePrefixListEntry(entry);
  const savedSequence = isPolicyInUse(list, config.context.references)
    ? selectReplacementSequence(list, sequence, normalizedEntry)
    : sequence;
  const editedList = setObject(listWithoutEntry, 'entries', String(savedSequence), normalizedEntry);
  return setObject(config, 'prefixLists', getPrefixListKey(family, name), editedList);
}

export function removePrefixListEntry(
  config: PrefixListConfig,
  list: PrefixList,
  sequence: number,
): PrefixListConfig {
  const key = getPrefixListKey(list.family, list.name);
  const editedList = removePolicyEntry(list, sequence);
  return editedList
    ? setObject(config, 'prefixLists', key, editedList)
    : removeObject(config, 'prefixLists', key);
}
