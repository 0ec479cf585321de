import { joinDetails } from '../format/joinDetails';
import { formatPercent } from '../format/numbers';
import { formatDuration } from '../format/time';
import { t } from '../i18n/i18n';
import type { Alarm } from '../model/alarms';
import type { Fan, PowerSupply, TemperatureSensor } from '../model/hardware';
import { HIGH_USAGE_PERCENT, type ResourceSample } from '../model/overviewHistory';
import type { PlatformInfo, SavedState } from '../model/platform';
import { type CheckOutcome, type Finding, skipCheck } from './CheckResult';
import { listAlarmFindings } from './listAlarmFindings';

const RECENT_RELOAD_SECONDS = 24 * 60 * 60;

export function checkComponents(
  type: 'powerSupply' | 'fan' | 'temperature',
  components: readonly (PowerSupply | Fan | TemperatureSensor)[],
  alarms: readonly Alarm[],
): CheckOutcome {
  const count = components.filter(({ status }) => status !== 'absent').length;
  if (count === 0) return skipCheck(t('diagnostics.skipReasons.notReported'));
  const unknownNames = components.filter(({ status }) => status === 'unknown').map(({ name }) => name);
  return {
    findings: listAlarmFindings(alarms, type),
    summary: t(`diagnostics.summaries.${type}`, { count }),
    skipReason:
      unknownNames.length > 0
        ? t('diagnostics.skipReasons.unknownState', { names: unknownNames.join(', ') })
        : undefined,
  };
}

export function checkUsage(resource: 'cpu' | 'memory', samples: readonly ResourceSample[]): CheckOutcome {
  const percents = samples.map((sample) => sample[`${resource}Percent`]);
  const latestPercent = percents.at(-1) ?? null;
  if (latestPercent === null) return skipCheck(t('diagnostics.skipReasons.notReported'));
  const summary = t('diagnostics.summaries.usage', { percent: formatPercent(latestPercent) });
  if (latestPercent < HIGH_USAGE_PERCENT) return { findings: [], summary };

  // One busy sample can be the load of the app's own requests, so the evidence says how many there were.
  const history = t('diagnostics.findings.highSamples', {
    highCount: percents.filter((percent) => percent !== null && percent >= HIGH_USAGE_PERCENT).length,
    sampleCount: percents.length,
  });
  const finding: Finding = {
    severity: 'warning',
    title: t(`diagnostics.findings.${resource}High`),
    evidence: joinDetails(summary, percents.length > 1 && history),
    link: { type: 'hardware' },
  };
  return { findings: [finding] };
}

export function checkReload({ uptimeSeconds, lastReloadReason }: PlatformInfo): CheckOutcome {
  if (uptimeSeconds === null) return skipCheck(t('diagnostics.skipReasons.notReported'));
  const summary = t('dashboard.uptime', { duration: formatDuration(uptimeSeconds) });
  if (uptimeSeconds >= RECENT_RELOAD_SECONDS) return { findings: [], summary };
  const finding: Finding = {
    severity: 'warning',
    title: t('diagnostics.findings.reloaded'),
    evidence: joinDetails(summary, lastReloadReason),
    link: { type: 'logs' },
  };
  return { findings: [finding] };
}

export function checkSavedState(savedState: SavedState): CheckOutcome {
  if (savedState === 'unknown') return skipCheck(t('diagnostics.skipReasons.savedStateUnknown'));
  if (savedState === 'saved') return { findings: [], summary: t('diagnostics.summaries.saved') };
  const finding: Finding = {
    severity: 'notice',
    title: t('diagnostics.findings.unsaved'),
    evidence: t('diagnostics.findings.unsavedEvidence'),
    link: { type: 'saveConfig' },
  };
  return { findings: [finding] };
}
