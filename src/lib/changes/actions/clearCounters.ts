import { getMember, readBigInt } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ChangeDefinition } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { RequestOfType } from '../ChangeRequest';
import { sendAction } from './sendAction';

/** Pairs of counter name and value, or null when the interface does not exist. */
async function readCounters(driver: SwitchDriver, interfaceName: string): Promise<[string, bigint][] | null> {
  const counters = (await driver.getInterfaces()).find(({ name }) => name === interfaceName)?.counters;
  return counters ? Object.entries(counters).filter(([, count]) => count !== null) : null;
}

export const clearCountersAction: ChangeDefinition<RequestOfType<'clearCounters'>> = {
  type: 'clearCounters',
  needsCheckpoint: false,
  needsLiveState: false,

  async draftChange({ connection: { driver } }, request) {
    const name = abbreviateInterfaceName(request.interfaceName);
    const counters = await readCounters(driver, request.interfaceName);
    if (!counters) throw new ChangeRefusedError(t('portAreas.interface.refusal.missing', { name }));
    return {
      area: 'interface',
      title: t('portAreas.actions.clearCounters.title', { name }),
      objectName: name,
      isDestructive: false,
      scope: {},
      operations: await driver.planAction(request),
      evidence: Object.fromEntries(counters.map(([counterName, count]) => [counterName, String(count)])),
      assessImpact: () => [
        {
          severity: 'info',
          title: t('portAreas.actions.clearCounters.impact'),
          detail: t('portAreas.actions.clearCounters.impactDetail'),
        },
      ],
    };
  },

  sendChange: ({ connection }, request) => sendAction(connection.driver, request),

  async verifyOutcome({ connection }, { interfaceName }, { evidence, reply }) {
    const counters = (await readCounters(connection.driver, interfaceName)) ?? [];
    const hasFallen = counters.some(
      ([counterName, count]) => count < (readBigInt(getMember(evidence, counterName)) ?? 0n),
    );
    if (hasFallen) return 'matches';
    // Counters that were zero, or that have already caught up, cannot show that they were cleared.
    return reply === 'refused' ? 'unchanged' : 'unverifiable';
  },
};
