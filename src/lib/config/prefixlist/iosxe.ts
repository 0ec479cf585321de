import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { requireNumber, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import { parseIpPrefix } from '../../model/ipAddress';
import type { AddressFamily } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { nestLeaves } from '../shared/iosxe/leaves';
import { planNativeMerge } from '../shared/iosxe/planning';
import { readPolicyAction } from '../shared/policyEntries';
import { readReferencingNodes } from '../shared/policyReferences';
import { FAMILY_KEYWORDS } from '../staticroute/schema';
import { listEntrySteps } from './entrySteps';
import { createPrefixListConfig } from './references';
import {
  ensurePrefixList,
  normalizePrefixListEntry,
  type PrefixList,
  type PrefixListConfig,
  type PrefixListEntry,
} from './schema';

function parseEntry(row: ReplyObject): PrefixListEntry {
  const prefix = requireString(row.ip, 'prefixes/ip');
  return normalizePrefixListEntry({
    action: readPolicyAction(row.action),
    prefix: parseIpPrefix(prefix) ?? prefix,
    minLength: readNumber(row.ge),
    maxLength: readNumber(row.le),
  });
}

/** From 17.1 each entry and description is a row of its own. Earlier, a row is a list with its entries in `seq`. */
async function readPrefixLists(reader: IosxeConfigReader, family: AddressFamily) {
  const containerName = isReleaseAtLeast(await reader.getRelease(), 17, 1) ? 'prefix-lists' : 'prefix-list';
  const container = await reader.readNode(`${NATIVE_PATH}/${FAMILY_KEYWORDS[family]}/${containerName}`);
  const rows = ['prefixes', 'prefix-list-description'].flatMap((name) =>
    readRows(getMember(container, name), name),
  );

  const prefixLists: PrefixListConfig['prefixLists'] = {};
  for (const row of rows) {
    const list = ensurePrefixList(prefixLists, family, requireString(row.name, 'prefixes/name'));
    list.description = readString(row.description) ?? list.description;
    for (const entryRow of 'no' in row ? [row] : readRows(row.seq, 'prefixes/seq')) {
      list.entries[requireNumber(entryRow.no, 'prefixes/no')] = parseEntry(entryRow);
    }
  }
  return prefixLists;
}

function planPrefixList(change: ObjectChange<PrefixList>): RestconfWrite[] {
  const list = change.before ?? change.after;
  if (!list) return [];
  const { family, name, description } = list;
  const container = `${FAMILY_KEYWORDS[family]}/prefix-lists`;
  const planDeletion = (entryPath: string): RestconfWrite => ({
    method: 'DELETE',
    path: `${NATIVE_PATH}/${container}/${entryPath}`,
  });

  const writes = listEntrySteps(change).map(({ type, sequence, entry }) => {
    if (type === 'remove') return planDeletion(`prefixes=${encodeKeys(name, sequence)}`);
    const { action, prefix, minLength, maxLength } = entry;
    const row = nestLeaves({ name, no: sequence, action, ip: prefix, ge: minLength, le: maxLength });
    return planNativeMerge(`${NATIVE_PATH}/${container}/prefixes`, [row]);
  });
  if (description && !change.after) writes.push(planDeletion(`prefix-list-description=${encodeKeys(name)}`));
  return writes;
}

export const iosxePrefixListPlanner: IosxePlanner<PrefixListConfig> = {
  async readConfig(reader) {
    const [ipv4Lists, ipv6Lists, { outline }] = await Promise.all([
      readPrefixLists(reader, 'ipv4'),
      readPrefixLists(reader, 'ipv6'),
      readReferencingNodes(reader),
    ]);
    return createPrefixListConfig({ ...ipv4Lists, ...ipv6Lists }, outline);
  },

  planChange: (currentConfig, desiredConfig) =>
    listObjectChanges(currentConfig.prefixLists, desiredConfig.prefixLists).flatMap(planPrefixList),
};
