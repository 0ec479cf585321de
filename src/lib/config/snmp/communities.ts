import { SHA256 } from 'crypto-es';
import { sortNaturally } from '../../model/naturalSort';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { formatUnmodelledOptions } from '../shared/unmodelledOptions';
import type { SnmpCommunity, SnmpConfig } from './schema';

/**
 * A community's only identity is its secret, and a dictionary would reverse a hash of it. So communities are
 * numbered, and a form sends back the revision of the list that it numbered them from.
 */
const revisionsByDigest = new Map<string, number>();

/** The same for equal lists while the app runs. The digests never leave this module. */
export function getCommunityRevision(byNumber: Record<string, SnmpCommunity>): number {
  const digest = SHA256(
    JSON.stringify(Object.values(byNumber).map(({ string }) => string.secret)),
  ).toString();
  const revision = revisionsByDigest.get(digest) ?? revisionsByDigest.size + 1;
  revisionsByDigest.set(digest, revision);
  return revision;
}

/** The string only breaks ties, so the masked list reads back the same after the switch has encrypted it. */
export function numberCommunities(communities: SnmpCommunity[]): Record<string, SnmpCommunity> {
  const sortedCommunities = sortNaturally(
    sortNaturally(communities, ({ string }) => string.secret),
    (community) => [community.access, community.aclName, ...formatUnmodelledOptions(community)].join(' '),
  );
  return Object.fromEntries(sortedCommunities.map((community, index) => [index + 1, community]));
}

export interface CommunityReference {
  number: string;
  revision: number;
}

/** Creates the community when `reference` is undefined, and deletes it when `community` is null. */
export function editCommunity(
  config: SnmpConfig,
  reference: CommunityReference | undefined,
  community: SnmpCommunity | null,
): SnmpConfig {
  const { number = 'new', revision = config.context.communityRevision } = reference ?? {};
  const { [number]: editedCommunity, ...byNumber } = config.communities.byNumber;
  if (community) byNumber[number] = { ...editedCommunity, ...community };
  return { ...config, communities: { byNumber, editedRevision: revision } };
}

function indexCommunitiesByString({ communities }: SnmpConfig): Record<string, SnmpCommunity> {
  return Object.fromEntries(
    Object.values(communities.byNumber).map((community) => [community.string.secret, community]),
  );
}

/** For planning only, because each key is a secret. */
export function listCommunityChanges(
  currentConfig: SnmpConfig,
  desiredConfig: SnmpConfig,
): ObjectChange<SnmpCommunity>[] {
  return listObjectChanges(indexCommunitiesByString(currentConfig), indexCommunitiesByString(desiredConfig));
}

/** Needs a configuration that has not been masked. */
export function findCommunityUses({ communities, hosts, context }: SnmpConfig, text: string) {
  return {
    number: Object.entries(communities.byNumber).find(([, { string }]) => string.secret === text)?.[0],
    revision: context.communityRevision,
    hosts: Object.keys(hosts).filter((host) => hosts[host]?.community?.secret === text),
    hasEncryptedStrings: Object.values(communities.byNumber).some(({ string }) => string.encryptionType),
  };
}
