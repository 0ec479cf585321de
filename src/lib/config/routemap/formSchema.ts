import { z } from 'zod';
import { t } from '../../i18n/i18n';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createOptionalSchema,
  createParsedSchema,
  createTextSchema,
} from '../../validation/fieldSchemas';
import { reportFieldErrors } from '../../validation/reportFieldErrors';
import { getObject } from '../objectChanges';
import { getNextSequence, policyActionSchema, policyNameSchema } from '../shared/policyEntries';
import { CLAUSE_IDS, type Clauses, formatClauseValue, splitWords } from './clauses';
import type { RouteMap, RouteMapConfig, RouteMapEntryValues } from './schema';

const MAX_UINT16 = 65535;
const MAX_UINT32 = 4294967295;
const WELL_KNOWN_COMMUNITIES = ['internet', 'local-AS', 'no-advertise', 'no-export'];

function parseNumberWord(word: string, max = MAX_UINT32): string | null {
  return /^\d+$/.test(word) && Number(word) <= max ? String(Number(word)) : null;
}

function parseNumberPair(word: string, separator: string): string | null {
  const halves = word.split(separator).map((half) => parseNumberWord(half, MAX_UINT16));
  return halves.length === 2 && !halves.includes(null) ? halves.join(separator) : null;
}

function parseAsNumber(word: string): string | null {
  return Number(word) > 0 ? (parseNumberWord(word) ?? parseNumberPair(word, '.')) : null;
}

function parseCommunity(word: string): string | null {
  return (
    WELL_KNOWN_COMMUNITIES.find((name) => name.toLowerCase() === word.toLowerCase()) ??
    parseNumberPair(word, ':')
  );
}

function createWordListSchema(parseWord: (word: string) => string | null, message: string) {
  return createParsedSchema((text) => {
    const words = splitWords(text).map((word) => parseWord(word));
    return words.every((word) => word !== null) ? words : null;
  }, message);
}

/** `routeMap` is undefined for a new route-map, and `editedSequence` for a new entry. */
export function createRouteMapFormSchema(
  { routeMaps }: RouteMapConfig,
  routeMap?: RouteMap,
  editedSequence?: number,
) {
  const numberSchema = createOptionalSchema(createIntegerSchema(0, MAX_UINT32));
  return z
    .object({
      name: policyNameSchema.refine(
        (name) => routeMap ?? !getObject(routeMaps, name),
        t('configure.nameExists'),
      ),
      sequence: createIntegerSchema(0, MAX_UINT16).refine(
        (sequence) => sequence === editedSequence || !routeMap?.entries[sequence],
        t('routingAreas.policy.sequenceExists'),
      ),
      action: policyActionSchema,
      description: createOptionalSchema(createTextSchema(90)),
      matchIpv4PrefixLists: z.array(policyNameSchema),
      matchIpv6PrefixList: createOptionalSchema(policyNameSchema),
      matchAccessList: createOptionalSchema(policyNameSchema),
      matchTags: createWordListSchema(parseNumberWord, t('routingAreas.routeMap.form.invalidTags')),
      setLocalPreference: numberSchema,
      setWeight: createOptionalSchema(createIntegerSchema(0, MAX_UINT16)),
      setMetric: numberSchema,
      setTag: numberSchema,
      setAsPathPrepend: createWordListSchema(parseAsNumber, t('routingAreas.routeMap.form.invalidAsPath')),
      setCommunities: createWordListSchema(
        parseCommunity,
        t('routingAreas.routeMap.form.invalidCommunities'),
      ),
      isAdditive: z.boolean(),
      setNextHop: createOptionalSchema(createIpAddressSchema('ipv4')),
    })
    .transform(
      reportFieldErrors(({ matchAccessList, matchIpv4PrefixLists }) => ({
        matchAccessList:
          matchAccessList !== null &&
          matchIpv4PrefixLists.length > 0 &&
          t('routingAreas.routeMap.form.bothLists'),
      })),
    )
    .transform(({ name, sequence, action, description, isAdditive, ...fields }): RouteMapEntryValues => {
      const clauses: Clauses = {};
      for (const clauseId of CLAUSE_IDS) {
        const words = [fields[clauseId] ?? []].flat().map(String);
        if (words.length === 0) continue;
        if (clauseId === 'setCommunities' && isAdditive) words.push('additive');
        clauses[clauseId] = formatClauseValue(clauseId, words);
      }
      return { name, sequence, action, description, clauses };
    });
}

export type RouteMapFormValues = z.input<ReturnType<typeof createRouteMapFormSchema>>;

export function getRouteMapFormValues(
  routeMap?: RouteMap,
  sequence = getNextSequence(routeMap),
): RouteMapFormValues {
  const entry = routeMap?.entries[sequence];
  const clauses = entry?.clauses ?? {};
  return {
    name: routeMap?.name ?? '',
    sequence: String(sequence),
    action: entry?.action ?? 'permit',
    description: entry?.description ?? '',
    matchIpv6PrefixList: '',
    matchAccessList: '',
    matchTags: '',
    setLocalPreference: '',
    setWeight: '',
    setMetric: '',
    setTag: '',
    setAsPathPrepend: '',
    setNextHop: '',
    ...clauses,
    matchIpv4PrefixLists: splitWords(clauses.matchIpv4PrefixLists),
    setCommunities: clauses.setCommunities?.replace(' additive', '') ?? '',
    isAdditive: splitWords(clauses.setCommunities).includes('additive'),
  };
}
