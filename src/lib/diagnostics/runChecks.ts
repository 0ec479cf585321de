import type { ConfigAreaId } from '../config/ConfigArea';
import { describeError } from '../format/describeError';
import { t } from '../i18n/i18n';
import { type Alarm, listAlarms } from '../model/alarms';
import type { OverviewWithHistory } from '../model/overviewHistory';
import type { Platform, SavedState } from '../model/platform';
import { type CheckOutcome, type CheckResult, skipCheck } from './CheckResult';
import { listAlarmFindings } from './listAlarmFindings';
import {
  checkDuplex,
  checkOptics,
  checkPortChannels,
  checkRisingErrors,
  checkTopologyChanges,
} from './portChecks';
import { type CheckInput, type DiagnosticReads, listCheckedAreas } from './readDiagnostics';
import { checkComponents, checkReload, checkSavedState, checkUsage } from './systemChecks';

interface CheckInputs {
  platform: Platform;
  overview: OverviewWithHistory;
  savedState: CheckInput<SavedState>;
  reads: DiagnosticReads;
  getAreaTitle: (areaId: ConfigAreaId) => string;
}

function runCheck<Data>(
  input: CheckInput<Data> | undefined,
  checkData: (data: Data) => CheckOutcome,
): CheckOutcome {
  if (input?.data) return checkData(input.data);
  return input?.error ? skipCheck(describeError(input.error).title) : { findings: [], isPending: true };
}

function runHardwareChecks({ platform, overview }: CheckInputs, alarms: Alarm[]): CheckResult[] {
  const { environment, resources, resourceSamples, platformInfo } = overview;
  const deviceAlarmCheck = {
    title: t('diagnostics.checks.deviceAlarms'),
    ...runCheck(platformInfo, () => ({
      findings: listAlarmFindings(alarms, 'device'),
      summary: t('common.none'),
    })),
  };
  return [
    {
      title: t('hardware.sections.powerSupplies'),
      ...runCheck(environment, ({ powerSupplies }) => checkComponents('powerSupply', powerSupplies, alarms)),
    },
    {
      title: t('hardware.sections.fans'),
      ...runCheck(environment, ({ fans }) => checkComponents('fan', fans, alarms)),
    },
    {
      title: t('hardware.sections.temperatures'),
      ...runCheck(environment, ({ temperatureSensors }) =>
        checkComponents('temperature', temperatureSensors, alarms),
      ),
    },
    // NX-OS has no alarm list, so the check could never fail there.
    ...(platform === 'iosxe' ? [deviceAlarmCheck] : []),
    { title: t('dashboard.cpu'), ...runCheck(resources, () => checkUsage('cpu', resourceSamples)) },
    { title: t('dashboard.memory'), ...runCheck(resources, () => checkUsage('memory', resourceSamples)) },
  ];
}

function runPortChecks({ overview, reads }: CheckInputs, alarms: Alarm[]): CheckResult[] {
  const { interfaces, interfaceHistories } = overview;
  return [
    {
      title: t('diagnostics.checks.errDisabled'),
      ...runCheck(interfaces, () => ({
        findings: listAlarmFindings(alarms, 'errDisabled'),
        summary: t('common.none'),
      })),
    },
    {
      title: t('diagnostics.checks.risingErrors'),
      ...runCheck(interfaces, () => checkRisingErrors(Object.values(interfaceHistories), alarms)),
    },
    { title: t('diagnostics.checks.duplex'), ...runCheck(interfaces, checkDuplex) },
    {
      title: t('diagnostics.checks.optics'),
      ...runCheck(interfaces, (ports) =>
        runCheck(reads.transceivers, (optics) => checkOptics(optics, ports)),
      ),
    },
    {
      title: t('diagnostics.checks.portChannels'),
      ...runCheck(interfaces, (ports) =>
        runCheck(reads.portChannels, (channels) => checkPortChannels(channels, ports)),
      ),
    },
    { title: t('diagnostics.checks.topologyChanges'), ...runCheck(reads.spanningTree, checkTopologyChanges) },
  ];
}

function runAreaChecks({ platform, reads, getAreaTitle }: CheckInputs): CheckResult[] {
  return listCheckedAreas(platform).map(({ id: areaId }) => ({
    title: getAreaTitle(areaId),
    ...runCheck(reads[areaId], (problems) => ({
      findings: problems.map((problem) => ({ ...problem, link: { type: 'area', areaId } })),
      summary: t('diagnostics.summaries.area'),
    })),
  }));
}

/** Pure. Returns every check of the platform, whether it has run, could not run or is still pending. */
export function runChecks(inputs: CheckInputs): CheckResult[] {
  const alarms = listAlarms(inputs.overview);
  return [
    ...runHardwareChecks(inputs, alarms),
    ...runPortChecks(inputs, alarms),
    { title: t('diagnostics.checks.reload'), ...runCheck(inputs.overview.platformInfo, checkReload) },
    { title: t('diagnostics.checks.savedState'), ...runCheck(inputs.savedState, checkSavedState) },
    ...runAreaChecks(inputs),
  ];
}
