import { readEnum, requireNumber } from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { readKeyword, readTable } from '../../drivers/nxos/nxosValues';
import { readNumber, readRows, readString, requireObject } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { t } from '../../i18n/i18n';
import type { AreaProblem } from '../ConfigArea';
import { getLeaf } from '../shared/iosxe/leaves';
import { readFeatureBodies } from '../shared/nxos/features';

export type SlaOutcome = 'ok' | 'slow' | 'timeout' | 'failed' | 'notRunning';

export interface SlaResult {
  operationId: number;
  outcome: SlaOutcome;
  roundTripMs: number | null;
  successCount: number | null;
  failureCount: number | null;
}

/** NX-OS sends the RttResponseSense values of CISCO-RTTMON-TC-MIB. Every code not listed is a failure. */
const OUTCOMES: Record<string, SlaOutcome> = {
  '': 'notRunning',
  '0': 'notRunning',
  '1': 'ok',
  '3': 'slow',
  '4': 'timeout',
  '12': 'timeout',
  ok: 'ok',
  timeout: 'timeout',
  'ret-code-unknown': 'notRunning',
  'ret-code-no-data': 'notRunning',
  'ret-code-ok': 'ok',
  'ret-code-over-threshold': 'slow',
  'ret-code-timeout': 'timeout',
};

/** An operation whose life has ended keeps its last return code. */
function readOutcome(returnCode: unknown, hasEnded: boolean): SlaOutcome {
  return hasEnded ? 'notRunning' : (readEnum(readKeyword(returnCode), OUTCOMES) ?? 'failed');
}

/** `Number of successes: 3`. */
function readTrailingCount(value: unknown): number | null {
  return readNumber(readString(value)?.split(':')[1]);
}

export function parseNxosSlaResults(body: unknown): SlaResult[] {
  return readTable(requireObject(body, 'The command body'), 'stats').map((row) => {
    const [detail = {}] = readTable(row, 'detail');
    const roundTrip = readNumber(detail['latest-RTT']);
    return {
      operationId: requireNumber(row.index, 'The index of an operation'),
      outcome: readOutcome(detail['latest-return-code'], readKeyword(row['oper-state']) === 'inactive'),
      roundTripMs:
        roundTrip !== null && detail['micro-accuracy'] === 'enabled' ? roundTrip / 1000 : roundTrip,
      successCount: readTrailingCount(detail.outstring1),
      failureCount: readTrailingCount(detail.outstring2),
    };
  });
}

export function parseIosxeSlaResults(rows: unknown): SlaResult[] {
  return readRows(rows, 'sla-oper-entry').map((row) => ({
    operationId: requireNumber(row['oper-id'], 'sla-oper-entry/oper-id'),
    outcome: readOutcome(
      row['latest-return-code'],
      readNumber(getLeaf(row, 'rtt-info/time-to-live/ttl')) === 0,
    ),
    roundTripMs: readNumber(getLeaf(row, 'rtt-info/latest-rtt/rtt')),
    successCount: readNumber(row['success-count']),
    failureCount: readNumber(row['failure-count']),
  }));
}

export async function readSlaResults(driver: SwitchDriver): Promise<SlaResult[]> {
  if (driver.platform === 'nxos') {
    const [body] = await readFeatureBodies(driver.configReader, ['show ip sla statistics details']);
    return parseNxosSlaResults(body);
  }
  return parseIosxeSlaResults(
    await driver.configReader.readNode(`${DATA_PATH}/Cisco-IOS-XE-ip-sla-oper:ip-sla-stats/sla-oper-entry`),
  );
}

export function listSlaProblems(results: SlaResult[]): AreaProblem[] {
  return results
    .filter(({ outcome }) => outcome !== 'ok' && outcome !== 'notRunning')
    .map(({ operationId, outcome }) => ({
      severity: 'warning',
      title: t(`routingAreas.ipSla.problems.${outcome === 'slow' ? 'slow' : 'failing'}`, { id: operationId }),
      evidence: t('routingAreas.ipSla.problems.evidence', {
        outcome: t(`routingAreas.ipSla.outcomes.${outcome}`),
      }),
    }));
}
