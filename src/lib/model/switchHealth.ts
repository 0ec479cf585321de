import { listAlarms } from './alarms';
import { sortNaturally } from './naturalSort';
import type { OverviewWithHistory } from './overviewHistory';
import type { SavedState } from './platform';
import { getPortHealth, type PortHealth } from './portHealth';

/** What the Switch List shows of one overview. */
export interface SwitchHealth {
  alarmCount: number;
  hasCriticalAlarm: boolean;
  /** False when ports, sensors or the saved state were not read, so that the absence of a problem proves nothing. */
  isComplete: boolean;
  hasUnsavedChanges: boolean;
  /** One per physical port, in order. */
  ports: PortHealth[];
}

/** `savedState` is null when it has not been read since the last change. */
export function summarizeHealth(overview: OverviewWithHistory, savedState: SavedState | null): SwitchHealth {
  const { interfaces, environment } = overview;
  const alarms = listAlarms(overview);
  const physicalPorts = (interfaces.data ?? []).filter(({ kind }) => kind === 'physical');
  // A virtual switch has no sensors to read.
  const hasSensorData = !environment.error || environment.error.kind === 'unsupported';
  return {
    alarmCount: alarms.length,
    hasCriticalAlarm: alarms.some(({ severity }) => severity === 'critical'),
    isComplete: !interfaces.error && hasSensorData && savedState !== null,
    hasUnsavedChanges: savedState === 'unsaved',
    ports: sortNaturally(physicalPorts, ({ name }) => name).map((port) => getPortHealth(port, overview)),
  };
}
