import { drivers } from '../i18n/en/drivers';
import { t } from '../i18n/i18n';
import type { SwitchInterface } from '../model/interfaces';

type StatusReasonKey = keyof typeof drivers.statusReasons;

const REASON_KEYS = Object.keys(drivers.statusReasons) as StatusReasonKey[];

/** The switch holds such a port down although something is plugged in. */
const FAULT_REASON_KEYS: StatusReasonKey[] = [
  'invalidTransceiver',
  'noLacpPackets',
  'suspendedByVpc',
  'suspended',
];

/** Returns undefined for a reason that is in the switch's own words. */
export function findStatusReasonKey({ statusReason }: SwitchInterface): StatusReasonKey | undefined {
  return REASON_KEYS.find((key) => t(`drivers.statusReasons.${key}`) === statusReason);
}

export function isHeldDown(switchInterface: SwitchInterface): boolean {
  if (switchInterface.status !== 'down') return false;
  const reasonKey = findStatusReasonKey(switchInterface);
  return reasonKey !== undefined && FAULT_REASON_KEYS.includes(reasonKey);
}
