import { countNewErrors } from './interfaceActivity';
import type { InterfaceStatus, SwitchInterface } from './interfaces';
import type { OverviewWithHistory } from './overviewHistory';

export type PortHealth = InterfaceStatus | 'risingErrors';

export function getPortHealth({ name, status }: SwitchInterface, overview: OverviewWithHistory): PortHealth {
  const latestActivity = overview.interfaceHistories[name]?.activities.at(-1);
  return status === 'up' && countNewErrors(latestActivity) > 0 ? 'risingErrors' : status;
}

/** Counts physical ports. An err-disabled port counts as down. */
export function countPorts(interfaces: SwitchInterface[]): { up: number; down: number; disabled: number } {
  const counts = { up: 0, down: 0, disabled: 0 };
  for (const { kind, status } of interfaces) {
    if (kind === 'physical') counts[status === 'errDisabled' ? 'down' : status]++;
  }
  return counts;
}
