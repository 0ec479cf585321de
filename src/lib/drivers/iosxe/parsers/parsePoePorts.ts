import type { PoePort } from '../../../model/interfaces';
import { getMember, readNumber, readRows, readString, requireObject } from '../../replyValues';
import { readEnum, requireInterfaceName } from './leafValues';

/** `poe-port-detail` and the older `poe-port` name the same states differently. */
const STATUSES: Record<string, PoePort['status']> = {
  on: 'on',
  off: 'off',
  'power-deny': 'denied',
  faulty: 'faulty',
  'error-disable': 'faulty',
  'pd-power-on': 'on',
  'pd-power-off': 'off',
  'pd-power-deny': 'denied',
  'pd-power-faulty': 'faulty',
  'pd-power-overdrawn': 'faulty',
  'power-status-ok': 'on',
  'power-status-off': 'off',
  'power-status-deny': 'denied',
};

export function parsePoePorts(value: unknown): PoePort[] {
  const poeData = requireObject(value ?? {}, 'poe-oper-data');
  return readRows(poeData['poe-port-detail'] ?? poeData['poe-port'], 'poe-port').map((port) => {
    // `oper-power` is the measured draw; `power-used` is only the allocation.
    const watts = readNumber(port['oper-power']) ?? readNumber(port['power-used']);
    const deviceName = readString(port['device-name'] ?? getMember(port, 'ilp-detail', 'device-name'));
    return {
      interfaceName: requireInterfaceName(port['intf-name'], 'poe-port/intf-name'),
      status: readEnum(port['oper-state'], STATUSES) ?? (watts ? 'on' : 'off'),
      watts,
      powerClass: /ieee(\d)$/.exec(readString(port['pd-class']) ?? '')?.[1] ?? null,
      deviceName: deviceName === 'n/a' ? null : deviceName,
    };
  });
}
