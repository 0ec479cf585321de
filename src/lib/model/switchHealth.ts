import { listAlarms } from './alarms';
import { sortNaturally } from './naturalSort';
import type { OverviewWithHistory } from './overviewHistory';
import type { SavedState } from './platform';
import { getPortHealth, type PortHealth } from './portHealth';

/** What the Switch List shows of one overview. */
export interface SwitchHealth {
  alarmCount: number;
  hasCriticalAlarm: boolean;
  /** False when ports or sensors could not be read, so that the absence of alarms proves nothing. */
  isComplete: boolean;
  savedState: SavedState;
  /** One per physical port, in order. */
  ports: PortHealth[];
}

export function summarizeHealth(overview: OverviewWithHistory, savedState: SavedState): SwitchHealth {
  const { interfaces, environment } = overview;
  const alarms = listAlarms(overview);
  const physicalPorts = (interfaces.data ?? []).filter(({ kind }) => kind === 'physical');
  return {
    alarmCount: alarms.length,
    hasCriticalAlarm: alarms.some(({ severity }) => severity === 'critical'),
    // A virtual switch has no sensors.
    isComplete: !interfaces.error && (!environment.error || environment.error.kind === 'unsupported'),
    savedState,
    ports: sortNaturally(physicalPorts, ({ name }) => name).map((port) => getPortHealth(port, overview)),
  };
}
