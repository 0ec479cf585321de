import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { DEFAULT_VLAN_IDS } from '../../model/vlanList';
import { createSelectedNumberSchema } from '../../validation/fieldSchemas';
import { portNamesSchema } from '../shared/layer2Ports';

export const PRIVATE_VLAN_TYPES = ['primary', 'isolated', 'community'] as const;
export const PRIVATE_PORT_MODES = ['host', 'promiscuous'] as const;

export interface PrivateVlan {
  type: (typeof PRIVATE_VLAN_TYPES)[number];
  /** Ascending. Empty except on a primary VLAN. */
  secondaryVlanIds: number[];
}

export interface PrivatePort {
  mode: (typeof PRIVATE_PORT_MODES)[number];
  /** null on a port that has the mode but no VLANs yet. */
  primaryVlanId: number | null;
  /** Ascending. A host port has at most one. */
  secondaryVlanIds: number[];
}

export interface PrivateVlanConfig {
  /** Keyed by VLAN ID. Ordinary VLANs are absent. */
  vlans: Record<string, PrivateVlan>;
  /** Keyed by interface name. A removed port becomes an access port. */
  ports: Record<string, PrivatePort>;
  context: {
    enabledFeatures: string[];
    /** The ports that can join. A trunk cannot, because leaving would not restore it. */
    accessPortNames: string[];
    /** VTP versions 1 and 2 do not carry private VLANs, and a client changes no VLAN. */
    vtpEffect: 'none' | 'propagates' | 'refuses';
    unmodelledLines: string[];
  };
}

const primaryVlanIdSchema = createSelectedNumberSchema(t('layer2Areas.pvlan.form.choosePrimary'));

function sortVlanIds(vlanIds: number[]): number[] {
  return [...vlanIds].sort((left, right) => left - right);
}

export const privateVlanFormSchema = z
  .object({
    primaryVlanId: primaryVlanIdSchema,
    isolatedVlanId: z.number().nullable(),
    communityVlanIds: z.array(z.number()),
  })
  .refine(({ primaryVlanId, isolatedVlanId }) => isolatedVlanId !== primaryVlanId, {
    path: ['isolatedVlanId'],
    message: t('layer2Areas.pvlan.form.oneRole'),
  })
  .refine(
    ({ primaryVlanId, isolatedVlanId, communityVlanIds }) =>
      communityVlanIds.every((vlanId) => vlanId !== primaryVlanId && vlanId !== isolatedVlanId),
    { path: ['communityVlanIds'], message: t('layer2Areas.pvlan.form.oneRole') },
  );

/** The form keeps a field for each mode. Secondary VLANs left from another primary VLAN are dropped. */
export function createPrivatePortFormSchema({ vlans }: PrivateVlanConfig) {
  return z
    .object({
      interfaceNames: portNamesSchema,
      mode: z.enum(PRIVATE_PORT_MODES),
      primaryVlanId: primaryVlanIdSchema,
      hostVlanId: z.number().nullable(),
      mappedVlanIds: z.array(z.number()),
    })
    .transform(({ interfaceNames, mode, primaryVlanId, hostVlanId, mappedVlanIds }, context) => {
      const chosenIds = mode === 'host' ? [hostVlanId] : mappedVlanIds;
      const secondaryVlanIds = (vlans[primaryVlanId]?.secondaryVlanIds ?? []).filter((vlanId) =>
        chosenIds.includes(vlanId),
      );
      if (secondaryVlanIds.length === 0) {
        const path = [mode === 'host' ? 'hostVlanId' : 'mappedVlanIds'];
        context.addIssue({ code: 'custom', path, message: t('layer2Areas.pvlan.form.chooseSecondary') });
      }
      return { interfaceNames, port: { mode, primaryVlanId, secondaryVlanIds } };
    });
}

export function listVlanIdsOfType(
  { vlans }: PrivateVlanConfig,
  type: PrivateVlan['type'],
  vlanIds = Object.keys(vlans).map(Number),
): number[] {
  return vlanIds.filter((vlanId) => vlans[vlanId]?.type === type);
}

/** Secondary VLANs that belong to no primary VLAN. */
export function listUnassociatedVlans({ vlans }: PrivateVlanConfig) {
  const associatedIds = Object.values(vlans).flatMap(({ secondaryVlanIds }) => secondaryVlanIds);
  return Object.entries(vlans)
    .map(([key, { type }]) => ({ vlanId: Number(key), type }))
    .filter(({ vlanId, type }) => type !== 'primary' && !associatedIds.includes(vlanId));
}

/** The default VLANs, and those of every private VLAN except `editedVlanId`. */
export function listUnavailableVlanIds(
  config: PrivateVlanConfig,
  editedVlanId: number | undefined,
): number[] {
  const usedVlanIds = listVlanIdsOfType(config, 'primary')
    .filter((vlanId) => vlanId !== editedVlanId)
    .flatMap((vlanId) => [vlanId, ...(config.vlans[vlanId]?.secondaryVlanIds ?? [])]);
  return [...DEFAULT_VLAN_IDS, ...usedVlanIds];
}

/** Makes a VLAN and its secondary VLANs ordinary VLANs. */
export function removePrivateVlan(config: PrivateVlanConfig, vlanId: number): PrivateVlanConfig {
  const removedIds = [vlanId, ...(config.vlans[vlanId]?.secondaryVlanIds ?? [])];
  const remainingVlans = Object.entries(config.vlans).filter(([key]) => !removedIds.includes(Number(key)));
  return { ...config, vlans: Object.fromEntries(remainingVlans) };
}

export function applyPrivateVlanForm(
  config: PrivateVlanConfig,
  { primaryVlanId, isolatedVlanId, communityVlanIds }: z.output<typeof privateVlanFormSchema>,
): PrivateVlanConfig {
  const { vlans } = removePrivateVlan(config, primaryVlanId);
  const isolatedVlanIds = isolatedVlanId === null ? [] : [isolatedVlanId];
  vlans[primaryVlanId] = {
    type: 'primary',
    secondaryVlanIds: sortVlanIds([...isolatedVlanIds, ...communityVlanIds]),
  };
  for (const vlanId of isolatedVlanIds) vlans[vlanId] = { type: 'isolated', secondaryVlanIds: [] };
  for (const vlanId of communityVlanIds) vlans[vlanId] = { type: 'community', secondaryVlanIds: [] };
  return { ...config, vlans };
}
