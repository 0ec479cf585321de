import { describeAlarm } from '../format/describeAlarm';
import { formatOpticalValue } from '../format/formatOpticalValue';
import { t } from '../i18n/i18n';
import { countNewErrors, type InterfaceActivity } from '../model/interfaceActivity';
import { abbreviateInterfaceName } from '../model/interfaceName';
import type { PoePort, SwitchInterface, Transceiver } from '../model/interfaces';
import { findWorstOpticalFault, isAlarmLevel, isLowLevel, type OpticalFault } from '../model/optics';
import { formatVlanList } from '../model/vlanList';
import type { ChannelMembership, StpStateGroup } from './portRelations';
import { findStatusReasonKey, isHeldDown } from './statusReason';

/** A part that is absent, still loading or unreadable contributes no verdict. */
export interface PortEvidence {
  switchInterface: SwitchInterface;
  activity?: InterfaceActivity;
  transceiver?: Transceiver;
  poePort?: PoePort;
  membership?: ChannelMembership;
  stpGroups?: StpStateGroup[];
}

export interface PortVerdict {
  /** A `notice` explains a state that is often intended. */
  severity: 'critical' | 'warning' | 'notice';
  cause: string;
  advice: string;
}

/** `VLAN 10,20-22`, or `MST0, MST1`. */
export function formatStpInstances({ instances }: Pick<StpStateGroup, 'instances'>): string {
  const vlanIds = instances.flatMap(({ vlanId }) => vlanId ?? []);
  return vlanIds.length === instances.length
    ? t('interfaces.vlan', { vlanId: formatVlanList(vlanIds) })
    : instances.map(({ name }) => name).join(', ');
}

function diagnoseStatus(switchInterface: SwitchInterface): PortVerdict {
  const { status, statusReason } = switchInterface;
  const reasonKey = findStatusReasonKey(switchInterface);
  const reasonAdvice = reasonKey && t(`portDetail.reasonAdvice.${reasonKey}`);
  const statusLabel = t(`dashboard.portHealth.${status}`);
  const cause = statusReason
    ? t('portDetail.verdicts.statusWithReason', { statusLabel, statusReason })
    : statusLabel;
  if (status === 'errDisabled') {
    const advice = reasonAdvice ?? t('portDetail.verdicts.errDisabledAdvice');
    return { severity: 'critical', cause, advice: t('portDetail.verdicts.thenBounce', { advice }) };
  }
  return {
    severity: isHeldDown(switchInterface) ? 'warning' : 'notice',
    cause: statusReason ?? statusLabel,
    advice: reasonAdvice ?? t('portDetail.verdicts.downAdvice'),
  };
}

function diagnosePoe({ poePort }: PortEvidence): PortVerdict | undefined {
  if (poePort?.status !== 'denied' && poePort?.status !== 'faulty') return undefined;
  const key = `portDetail.verdicts.poe.${poePort.status}` as const;
  return { severity: 'critical', cause: t(`${key}.cause`), advice: t(`${key}.advice`) };
}

function diagnoseMembership({ membership }: PortEvidence): PortVerdict | undefined {
  if (membership?.state !== 'suspended' && membership?.state !== 'individual') return undefined;
  const channelName = abbreviateInterfaceName(membership.channelName);
  return {
    severity: 'warning',
    cause: t(`portDetail.verdicts.channel.${membership.state}`, { channelName }),
    advice: t('portDetail.reasonAdvice.suspended'),
  };
}

function diagnoseOptics({ quantity, level, reading }: OpticalFault): PortVerdict {
  const key = `portDetail.verdicts.optics.${quantity}.${isLowLevel(level) ? 'low' : 'high'}` as const;
  return {
    severity: isAlarmLevel(level) ? 'critical' : 'warning',
    cause: t(`${key}.cause`, { value: formatOpticalValue(quantity, reading.value) }),
    advice: t(`${key}.advice`),
  };
}

function diagnoseDuplex({ switchInterface }: PortEvidence): PortVerdict | undefined {
  if (switchInterface.duplex !== 'half') return undefined;
  const key = 'portDetail.verdicts.halfDuplex';
  return { severity: 'warning', cause: t(`${key}.cause`), advice: t(`${key}.advice`) };
}

/** Rising errors are a symptom, so they are reported together with `likelyCause`. */
function diagnoseErrors(
  { switchInterface, activity }: PortEvidence,
  likelyCause: PortVerdict | undefined,
): PortVerdict | undefined {
  if (!activity || countNewErrors(activity) === 0) return undefined;
  const evidence = describeAlarm({
    severity: 'warning',
    type: 'risingErrors',
    switchInterface,
    activity,
  }).detail;
  const generalAdviceKey = activity.crcErrorDelta ? 'crcAdvice' : 'otherAdvice';
  return {
    severity: likelyCause?.severity ?? 'warning',
    cause: t('portDetail.verdicts.errors.cause'),
    advice: likelyCause
      ? t('portDetail.verdicts.errors.causeAdvice', {
          evidence,
          cause: likelyCause.cause,
          advice: likelyCause.advice,
        })
      : t(`portDetail.verdicts.errors.${generalAdviceKey}`, { evidence }),
  };
}

function diagnoseStp(group: StpStateGroup): PortVerdict | undefined {
  if (group.state !== 'broken' && group.state !== 'blocking') return undefined;
  const key = `portDetail.verdicts.stp.${group.state}` as const;
  return {
    severity: group.state === 'broken' ? 'critical' : 'notice',
    cause: t(`${key}.cause`, { instances: formatStpInstances(group) }),
    advice: t(`${key}.advice`),
  };
}

/** Says why a port does not carry traffic properly, and what to do. Empty for a healthy port. */
export function diagnosePort(evidence: PortEvidence): PortVerdict[] {
  const { switchInterface, transceiver, stpGroups = [] } = evidence;
  const opticalFault = transceiver && findWorstOpticalFault(transceiver);
  const opticalVerdict = opticalFault && diagnoseOptics(opticalFault);

  if (switchInterface.status === 'disabled') {
    const key = 'portDetail.verdicts.disabled';
    return [{ severity: 'notice', cause: t(`${key}.cause`), advice: t(`${key}.advice`) }];
  }
  if (switchInterface.status === 'errDisabled' || isHeldDown(switchInterface))
    return [diagnoseStatus(switchInterface)];
  if (switchInterface.status === 'down')
    return [
      diagnosePoe(evidence) ??
        diagnoseMembership(evidence) ??
        opticalVerdict ??
        diagnoseStatus(switchInterface),
    ];

  const [likelyCause, ...otherCauses] = [opticalVerdict, diagnoseDuplex(evidence)].filter(Boolean);
  return [
    diagnosePoe(evidence),
    diagnoseMembership(evidence),
    diagnoseErrors(evidence, likelyCause) ?? likelyCause,
    ...otherCauses,
    ...stpGroups.map(diagnoseStp),
  ].filter((verdict) => verdict !== undefined);
}
