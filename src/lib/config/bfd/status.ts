import { readEnum, readIpAddress, requireInterfaceName } from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { readBodyTable, readInterfaceName, readKeyword } from '../../drivers/nxos/nxosValues';
import { readRows, type ReplyObject } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { t } from '../../i18n/i18n';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import { getLeaf } from '../shared/iosxe/leaves';
import { readFeatureBodies } from '../shared/nxos/features';

export type BfdState = 'up' | 'down' | 'starting' | 'adminDown';

export interface BfdSession {
  neighbourAddress: string | null;
  /** null for a multihop session. */
  interfaceName: string | null;
  state: BfdState | null;
}

const STATES: Record<string, BfdState> = {
  up: 'up',
  down: 'down',
  fail: 'down',
  init: 'starting',
  admindown: 'adminDown',
};
const NEIGHBOUR_LIST_PATHS = [
  'bfd-nbrs/bfd-nbr',
  'bfd-mhop-nbrs/bfd-mhop-nbr',
  'bfd-mhop-vrf-nbrs/bfd-mhop-vrf-nbr',
];

/** A session's addresses and its state can be in separate rows with one discriminator. */
export function parseNxosBfdSessions(body: unknown): BfdSession[] {
  const rowsByDiscriminator = new Map<string, ReplyObject>();
  readBodyTable(body, 'bfdNeighbor').forEach((row, index) => {
    const discriminator = String(row.local_disc ?? index);
    rowsByDiscriminator.set(discriminator, { ...rowsByDiscriminator.get(discriminator), ...row });
  });
  return [...rowsByDiscriminator.values()].map((row) => ({
    neighbourAddress: readIpAddress(row.dest_ip_addr) ?? readIpAddress(row.dest_ipv6_addr),
    interfaceName: readInterfaceName(row.intf),
    state: readEnum(readKeyword(row.local_state), STATES),
  }));
}

export function parseIosxeBfdSessions(sessions: unknown): BfdSession[] {
  return readRows(getLeaf(sessions, 'session'), 'sessions/session')
    .flatMap((session) => NEIGHBOUR_LIST_PATHS.flatMap((path) => readRows(getLeaf(session, path), path)))
    .map((row) => ({
      neighbourAddress: readIpAddress(row.ip),
      interfaceName: row.interface ? requireInterfaceName(row.interface, 'bfd-nbr/interface') : null,
      state: readEnum(row.state, STATES),
    }));
}

export async function readBfdSessions(driver: SwitchDriver): Promise<BfdSession[]> {
  if (driver.platform === 'iosxe') {
    return parseIosxeBfdSessions(
      await driver.configReader.readNode(`${DATA_PATH}/Cisco-IOS-XE-bfd-oper:bfd-state/sessions`),
    );
  }
  const bodies = await readFeatureBodies(driver.configReader, [
    'show bfd neighbors vrf all',
    'show bfd ipv6 neighbors vrf all',
  ]);
  return bodies.flatMap(parseNxosBfdSessions);
}

export function listBfdProblems(sessions: BfdSession[]): AreaProblem[] {
  return sessions
    .filter(({ state }) => state === 'down')
    .map(({ neighbourAddress }) =>
      createProblem('critical', 'routingAreas.bfd.problems.down', {
        address: neighbourAddress ?? t('common.unknown'),
      }),
    );
}
