import { formatOpticalValue } from '../format/formatOpticalValue';
import { joinDetails } from '../format/joinDetails';
import { formatSpeed } from '../format/numbers';
import { formatAge } from '../format/time';
import { t } from '../i18n/i18n';
import type { Alarm } from '../model/alarms';
import { abbreviateInterfaceName } from '../model/interfaceName';
import type { PortChannel, SwitchInterface, Transceiver } from '../model/interfaces';
import type { SpanningTree } from '../model/layer2';
import { findWorstOpticalFault, isAlarmLevel, isLowLevel, listOpticalMeasurements } from '../model/optics';
import type { InterfaceHistory } from '../model/overviewHistory';
import { formatStpInstances } from '../ports/diagnosePort';
import { describeChannel, getChannelHealth } from '../tables/portChannelTable';
import { getTopologyChangeAge, isRecentTopologyChange } from '../tables/stpTable';
import { type CheckOutcome, type Finding, skipCheck } from './CheckResult';
import { listAlarmFindings } from './listAlarmFindings';

function collectNames(
  interfaces: readonly SwitchInterface[],
  status: SwitchInterface['status'],
): Set<string> {
  return new Set(interfaces.filter((port) => port.status === status).map(({ name }) => name));
}

export function checkRisingErrors(
  histories: readonly InterfaceHistory[],
  alarms: readonly Alarm[],
): CheckOutcome {
  const activities = histories.flatMap((history) => history.activities.at(-1) ?? []);
  const count = activities.filter(
    ({ inErrorDelta, crcErrorDelta, outErrorDelta }) =>
      (inErrorDelta ?? crcErrorDelta ?? outErrorDelta) !== null,
  ).length;
  if (count === 0) return skipCheck(t('diagnostics.skipReasons.needsSecondSample'));
  return {
    findings: listAlarmFindings(alarms, 'risingErrors'),
    summary: t('diagnostics.summaries.interfaces', { count }),
  };
}

/** A port without a link can report half duplex as its default, so only connected ports count. */
export function checkDuplex(interfaces: readonly SwitchInterface[]): CheckOutcome {
  const links = interfaces.filter(
    ({ kind, status }) => status === 'up' && (kind === 'physical' || kind === 'management'),
  );
  const findings = links
    .filter(({ duplex }) => duplex === 'half')
    .map(({ name, description, speedMbps }): Finding => ({
      severity: 'warning',
      title: t('diagnostics.findings.halfDuplex', { name: abbreviateInterfaceName(name) }),
      evidence: joinDetails(
        description,
        speedMbps !== null && formatSpeed(speedMbps),
        t('diagnostics.findings.duplexAdvice'),
      ),
      link: { type: 'interface', interfaceName: name },
    }));
  return { findings, summary: t('diagnostics.summaries.links', { count: links.length }) };
}

function listOpticalFindings(transceiver: Transceiver): Finding[] {
  const fault = findWorstOpticalFault(transceiver);
  if (!fault) return [];
  const { interfaceName } = transceiver;
  const { quantity, laneNumber, level, reading } = fault;
  const direction = isLowLevel(level) ? 'low' : 'high';
  const finding: Finding = {
    severity: isAlarmLevel(level) ? 'critical' : 'warning',
    title: t(`diagnostics.findings.optics.${quantity}.${direction}`, {
      name: abbreviateInterfaceName(interfaceName),
    }),
    evidence: joinDetails(
      laneNumber !== null && t('diagnostics.findings.lane', { laneNumber }),
      t(`diagnostics.findings.threshold.${direction}`, {
        value: formatOpticalValue(quantity, reading.value),
        threshold: formatOpticalValue(quantity, reading[level] ?? reading.value),
      }),
    ),
    link: { type: 'interface', interfaceName },
  };
  return [finding];
}

/** A port without a link receives no light, so only connected ports count. */
export function checkOptics(
  transceivers: readonly Transceiver[],
  interfaces: readonly SwitchInterface[],
): CheckOutcome {
  const upNames = collectNames(interfaces, 'up');
  const optics = transceivers.filter(
    ({ interfaceName, lanes }) => upNames.has(interfaceName) && lanes.length > 0,
  );
  const unassessedNames = optics
    .filter(
      (transceiver) =>
        !listOpticalMeasurements(transceiver).some(
          ({ quantity, level }) => quantity === 'receivePower' && level !== null,
        ),
    )
    .map(({ interfaceName }) => abbreviateInterfaceName(interfaceName));
  return {
    findings: optics.flatMap(listOpticalFindings),
    summary: t('diagnostics.summaries.optics', { count: optics.length }),
    skipReason:
      unassessedNames.length > 0
        ? t('diagnostics.skipReasons.noThresholds', { names: unassessedNames.join(', ') })
        : undefined,
  };
}

/** A port-channel that is shut down or has no members is down by intent. */
export function checkPortChannels(
  portChannels: readonly PortChannel[],
  interfaces: readonly SwitchInterface[],
): CheckOutcome {
  const disabledNames = collectNames(interfaces, 'disabled');
  const channels = portChannels.filter(({ name, members }) => members.length > 0 && !disabledNames.has(name));
  const findings = channels.flatMap((channel): Finding[] => {
    const health = getChannelHealth(channel);
    if (health !== 'down' && health !== 'degraded') return [];
    const memberStates = channel.members
      .filter(({ state }) => state !== 'bundled')
      .map(({ interfaceName, state }) =>
        t(`diagnostics.findings.members.${state}`, { name: abbreviateInterfaceName(interfaceName) }),
      );
    const finding: Finding = {
      severity: health === 'down' ? 'critical' : 'warning',
      title: t(`diagnostics.findings.channel.${health}`, { name: abbreviateInterfaceName(channel.name) }),
      evidence: joinDetails(describeChannel(channel), memberStates.join(', ')),
      link: { type: 'portChannel', interfaceName: channel.name },
    };
    return [finding];
  });
  const unknownNames = channels
    .filter(({ isUp, members }) => isUp === null || members.some(({ state }) => state === 'unknown'))
    .map(({ name }) => abbreviateInterfaceName(name));
  return {
    findings,
    summary: t('diagnostics.summaries.portChannels', { count: channels.length }),
    skipReason:
      unknownNames.length > 0
        ? t('diagnostics.skipReasons.unknownState', { names: unknownNames.join(', ') })
        : undefined,
  };
}

/** One flapping trunk changes every VLAN that it carries, so all instances share one finding. */
export function checkTopologyChanges({ instances }: SpanningTree): CheckOutcome {
  const hasTimers = instances.some(
    ({ topologyChangeCount, secondsSinceTopologyChange }) =>
      topologyChangeCount === 0 || secondsSinceTopologyChange !== null,
  );
  if (instances.length > 0 && !hasTimers) return skipCheck(t('diagnostics.skipReasons.notReported'));
  const ages = instances.flatMap((instance) => getTopologyChangeAge(instance) ?? []);
  if (ages.length === 0) return { findings: [], summary: t('common.none') };

  const summary = t('diagnostics.summaries.lastChange', { age: formatAge(Math.min(...ages)) });
  const changedInstances = instances.filter((instance) =>
    isRecentTopologyChange(getTopologyChangeAge(instance)),
  );
  if (changedInstances.length === 0) return { findings: [], summary };
  const finding: Finding = {
    severity: 'warning',
    title: t('diagnostics.findings.topologyChanged'),
    evidence: joinDetails(summary, formatStpInstances({ instances: changedInstances })),
    link: { type: 'spanningTree' },
  };
  return { findings: [finding] };
}
