import { requireNumber } from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH, encodeKeys } from '../../drivers/iosxe/paths';
import { getMember, readBigInt, readRows } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import type { AreaProblem } from '../ConfigArea';
import { describeDirections } from '../shared/direction';
import { createProblem } from '../shared/findings';
import { listBindings } from './aclObjects';
import { TEMPORARY_ACL_PREFIX } from './planSteps';
import type { AclConfig } from './schema';

/** Keyed by sequence number. An entry that the switch does not count is absent. */
export type HitCounts = Record<number, bigint>;

export function getHitCountsPath(aclName: string): string {
  return `${DATA_PATH}/Cisco-IOS-XE-acl-oper:access-lists/access-list=${encodeKeys(aclName)}`;
}

export function parseNxosHitCounts(text: string): HitCounts {
  const matches = text.matchAll(/^\s*(\d+) (?:permit|deny) .*\[match=(\d+)\]/gm);
  return Object.fromEntries(Array.from(matches, ([, sequence, count = 0]) => [sequence, BigInt(count)]));
}

export function parseIosxeHitCounts(accessList: unknown): HitCounts {
  const [aclNode] = readRows(accessList, 'access-list');
  const hitCounts: HitCounts = {};
  for (const entry of readRows(
    getMember(aclNode, 'access-list-entries', 'access-list-entry'),
    'access-list-entry',
  )) {
    const count = readBigInt(getMember(entry, 'access-list-entries-oper-data', 'match-counter'));
    if (count !== null) hitCounts[requireNumber(entry['rule-name'], 'rule-name')] = count;
  }
  return hitCounts;
}

export async function readHitCounts(driver: SwitchDriver, aclName: string): Promise<HitCounts> {
  if (driver.platform === 'iosxe')
    return parseIosxeHitCounts(await driver.configReader.readNode(getHitCountsPath(aclName)));
  const [text = ''] = await driver.configReader.readText([`show access-lists ${aclName}`]);
  return parseNxosHitCounts(text);
}

export function listAclProblems(config: AclConfig): AreaProblem[] {
  const boundNames = new Set(Object.values(config.bindings).map(({ aclName }) => aclName));
  const missingNames = [...boundNames].filter((name) => !Object.hasOwn(config.lists, name));
  const temporaryNames = Object.keys(config.lists).filter((name) => name.startsWith(TEMPORARY_ACL_PREFIX));
  return [
    ...missingNames.map((name) =>
      createProblem('warning', 'policyAreas.acl.problem.missing', {
        name,
        targets: describeDirections(listBindings(config, name)),
      }),
    ),
    ...temporaryNames.map((name) =>
      createProblem('warning', 'policyAreas.acl.problem.interrupted', { name }),
    ),
  ];
}
