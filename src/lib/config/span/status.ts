import { readIsUp, readTable } from '../../drivers/nxos/nxosValues';
import { isReplyObject, readNumber, readString } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { t } from '../../i18n/i18n';
import type { AreaProblem } from '../ConfigArea';

export interface SessionState {
  sessionId: number;
  state: 'up' | 'down' | 'disabled';
  /** The switch's own words. */
  reason: string | null;
}

/** Parses `show monitor session all`. Without sessions the switch sends a note instead of the table. */
export function parseSessionStates(body: unknown): SessionState[] {
  return readTable(isReplyObject(body) ? body : {}, 'session').flatMap((row) => {
    const sessionId = readNumber(row.session_number);
    if (sessionId === null) return [];
    const reason = readString(row.state_reason);
    const inactiveState = /admin shut/i.test(reason ?? '') ? 'disabled' : 'down';
    return { sessionId, state: readIsUp(row.state) ? 'up' : inactiveState, reason };
  });
}

/** Empty on IOS-XE, which has no operational model for SPAN. */
export async function readSessionStates(driver: SwitchDriver): Promise<SessionState[]> {
  if (driver.platform !== 'nxos') return [];
  const [body] = await driver.configReader.readStructured(['show monitor session all']);
  return parseSessionStates(body);
}

export function listSessionProblems(sessionStates: SessionState[]): AreaProblem[] {
  return sessionStates
    .filter(({ state }) => state === 'down')
    .map(({ sessionId, reason }) => ({
      severity: 'warning',
      title: t('layer2Areas.span.problem', { sessionId }),
      evidence: reason ?? t('layer2Areas.span.noReason'),
    }));
}
