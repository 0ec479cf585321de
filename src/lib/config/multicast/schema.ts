import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getNetworkPrefix, isAddressInPrefix, parseIpPrefix, splitIpPrefix } from '../../model/ipAddress';
import { sortNaturally } from '../../model/naturalSort';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createListSchema,
  createOptionalSchema,
  createParsedSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';
import { removeObject, setObject } from '../objectChanges';

export const ALL_GROUPS = '224.0.0.0/4';
export const STANDARD_SSM_GROUPS = '232.0.0.0/8';
export const DEFAULT_DR_PRIORITY = 1;
const MAX_SSM_PREFIX_COUNT = 4;

export const PIM_MODES = ['sparse', 'passive', 'dense', 'sparseDense'] as const;
export const SSM_MODES = ['standard', 'custom', 'off'] as const;

export interface PimInterface {
  mode: (typeof PIM_MODES)[number];
  /** null for DEFAULT_DR_PRIORITY. */
  drPriority: number | null;
}

export interface RendezvousPoint {
  vrfName: string;
  address: string;
  /** A prefix or an access list, by `groupSyntax`; null for all groups. */
  groups: string | null;
}

export interface SsmRange {
  mode: (typeof SSM_MODES)[number];
  /** In custom mode: space-separated prefixes in natural order, or an access list, by `groupSyntax`. */
  groups: string | null;
}

export interface MulticastConfig {
  settings: { isRoutingEnabled: boolean; isSnoopingEnabled: boolean };
  /** Keyed by interface name. */
  interfaces: Record<string, PimInterface>;
  /** Keyed by getRendezvousPointKey. */
  rendezvousPoints: Record<string, RendezvousPoint>;
  /** Keyed by VRF name. A VRF in `defaultSsmMode` has no entry. */
  ssmRanges: Record<string, SsmRange>;
  context: {
    groupSyntax: 'prefix' | 'accessList';
    /** The standard access lists, where `groupSyntax` uses them. */
    accessListNames: string[];
    defaultSsmMode: SsmRange['mode'];
    /** The VRF of each interface that can run PIM. */
    interfaceVrfNames: Record<string, string>;
    /** VRFs with multicast routing of their own; null where one setting covers every VRF. */
    routedVrfNames: string[] | null;
    /** Those with options that the form lacks, such as `bidir`. They must not be overwritten. */
    fixedRendezvousPoints: RendezvousPoint[];
    /** VRFs whose SSM range comes from a route-map or prefix-list. */
    fixedSsmVrfNames: string[];
    unmodelledLines: string[];
  };
}

function getRendezvousPointKey({ vrfName, address, groups }: RendezvousPoint): string {
  return `${vrfName} ${address} ${groups ?? ALL_GROUPS}`;
}

export function indexRendezvousPoints(points: RendezvousPoint[]): MulticastConfig['rendezvousPoints'] {
  return Object.fromEntries(points.map((point) => [getRendezvousPointKey(point), point]));
}

export function createPimInterface({ mode, drPriority }: PimInterface): PimInterface {
  return { mode, drPriority: drPriority === DEFAULT_DR_PRIORITY ? null : drPriority };
}

export function createSsmRange({ mode, groups }: SsmRange): SsmRange {
  if (mode !== 'custom' || groups === null) return { mode, groups: null };
  if (groups === STANDARD_SSM_GROUPS) return { mode: 'standard', groups: null };
  return { mode, groups: sortNaturally(groups.split(' ')).join(' ') };
}

function parseGroupPrefix(text: string): string | null {
  const prefix = parseIpPrefix(text);
  if (!prefix) return null;
  const { address, length } = splitIpPrefix(prefix);
  const isMulticast = isAddressInPrefix(address, ALL_GROUPS) && length >= splitIpPrefix(ALL_GROUPS).length;
  return isMulticast ? getNetworkPrefix(prefix) : null;
}

const accessListSchema = createWordSchema(64);

export const settingsFormSchema = z.object({ isRoutingEnabled: z.boolean(), isSnoopingEnabled: z.boolean() });

export const interfaceFormSchema = z.object({
  interfaceName: z.string().min(1, t('fabricAreas.multicast.form.interfaceRequired')),
  mode: z.enum(PIM_MODES),
  drPriority: createOptionalSchema(createIntegerSchema(0, 4_294_967_294)),
});

export function createRendezvousPointFormSchema({ context }: MulticastConfig) {
  const prefixSchema = createParsedSchema(
    parseGroupPrefix,
    t('fabricAreas.multicast.form.groupPrefixInvalid'),
  );
  return z.object({
    vrfName: z.string(),
    address: createIpAddressSchema('ipv4').refine(
      (address) => !isAddressInPrefix(address, ALL_GROUPS),
      t('fabricAreas.multicast.form.unicastRequired'),
    ),
    groups: createOptionalSchema(
      context.groupSyntax === 'prefix' ? prefixSchema : accessListSchema,
    ).transform((groups) => (groups === ALL_GROUPS ? null : groups)),
  });
}

export function createSsmFormSchema({ context }: MulticastConfig) {
  const message = t('fabricAreas.multicast.form.ssmPrefixesInvalid');
  const prefixesSchema = createListSchema(parseGroupPrefix, message)
    .refine((prefixes) => prefixes.length > 0 && prefixes.length <= MAX_SSM_PREFIX_COUNT, message)
    .transform((prefixes) => prefixes.join(' '));
  const groupsSchema: z.ZodType<string, string> =
    context.groupSyntax === 'prefix' ? prefixesSchema : accessListSchema;
  return z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('custom'), groups: groupsSchema }),
    z.object({ mode: z.enum(['standard', 'off']), groups: z.string() }),
  ]);
}

/** Every PIM setting needs multicast routing. */
function enableRouting(config: MulticastConfig): MulticastConfig {
  return setObject(config, 'settings', 'isRoutingEnabled', true);
}

export function setPimInterface(
  config: MulticastConfig,
  values: z.output<typeof interfaceFormSchema>,
): MulticastConfig {
  return setObject(enableRouting(config), 'interfaces', values.interfaceName, createPimInterface(values));
}

export function setRendezvousPoint(
  config: MulticastConfig,
  point: RendezvousPoint,
  replacedKey?: string,
): MulticastConfig {
  const remainingConfig = replacedKey ? removeObject(config, 'rendezvousPoints', replacedKey) : config;
  return setObject(enableRouting(remainingConfig), 'rendezvousPoints', getRendezvousPointKey(point), point);
}

export function setSsmRange(config: MulticastConfig, vrfName: string, values: SsmRange): MulticastConfig {
  const range = createSsmRange(values);
  return range.mode === config.context.defaultSsmMode
    ? removeObject(config, 'ssmRanges', vrfName)
    : setObject(enableRouting(config), 'ssmRanges', vrfName, range);
}

/** The VRFs that have any PIM setting. */
export function listPimVrfNames({
  interfaces,
  rendezvousPoints,
  ssmRanges,
  context,
}: MulticastConfig): string[] {
  return [
    ...new Set([
      ...Object.keys(interfaces).flatMap((name) => context.interfaceVrfNames[name] ?? []),
      ...Object.values(rendezvousPoints).map(({ vrfName }) => vrfName),
      ...Object.keys(ssmRanges),
    ]),
  ];
}
