import { type ConfigNode, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { readNumber } from '../../drivers/replyValues';
import { parseIpPrefix } from '../../model/ipAddress';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { readPolicyAction } from '../shared/policyEntries';
import { FAMILY_KEYWORDS } from '../staticroute/schema';
import { listEntrySteps } from './entrySteps';
import { createPrefixListConfig } from './references';
import {
  ensurePrefixList,
  formatPrefixRange,
  normalizePrefixListEntry,
  type PrefixList,
  type PrefixListConfig,
  type PrefixListEntry,
} from './schema';

const ENTRY_PATTERN =
  /^seq (\d+) (permit|deny) (\S+)(?: eq (\d+))?(?: ge (\d+))?(?: le (\d+))?(?: mask (\S+))?/;

export function parseNxosPrefixLists(runningConfig: ConfigNode[]): PrefixListConfig {
  const prefixLists: PrefixListConfig['prefixLists'] = {};
  for (const { groups } of matchNodes(runningConfig, /^(ip|ipv6) prefix-list (\S+) (.+)$/)) {
    const [keyword, name = '', text = ''] = groups;
    const list = ensurePrefixList(prefixLists, keyword === 'ip' ? 'ipv4' : 'ipv6', name);
    list.description = /^description (.+)/.exec(text)?.[1] ?? list.description;

    const [, sequence, action, prefix = '', exactLength, minLength, maxLength, mask] =
      ENTRY_PATTERN.exec(text) ?? [];
    if (!sequence) continue;
    list.entries[sequence] = normalizePrefixListEntry({
      action: readPolicyAction(action),
      prefix: parseIpPrefix(prefix) ?? prefix,
      minLength: readNumber(exactLength ?? minLength),
      maxLength: readNumber(exactLength ?? maxLength),
      ...(mask && { mask }),
    });
  }
  return createPrefixListConfig(prefixLists, runningConfig);
}

export function formatEntryCommand(
  { family, name }: PrefixList,
  sequence: number,
  entry: PrefixListEntry,
): CliCommand {
  return `${FAMILY_KEYWORDS[family]} prefix-list ${name} seq ${sequence} ${entry.action} ${formatPrefixRange(entry)}`;
}

function planPrefixList(change: ObjectChange<PrefixList>): CliCommand[] {
  const { before, after } = change;
  if (!after) return before ? [`no ${FAMILY_KEYWORDS[before.family]} prefix-list ${before.name}`] : [];
  return listEntrySteps(change).map(
    ({ type, sequence, entry }) =>
      `${type === 'remove' ? 'no ' : ''}${formatEntryCommand(after, sequence, entry)}`,
  );
}

export const nxosPrefixListPlanner: NxosPlanner<PrefixListConfig> = {
  readConfig: async (reader) => parseNxosPrefixLists(await reader.readRunningConfig()),
  planChange: (currentConfig, desiredConfig) =>
    listObjectChanges(currentConfig.prefixLists, desiredConfig.prefixLists).flatMap(planPrefixList),
};
