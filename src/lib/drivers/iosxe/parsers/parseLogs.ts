import moment from 'moment';
import type { LogBuffer } from '../../../model/system';
import { redactConfigText } from '../../redactConfigText';
import { getMember, readNumber, readRows, readString, requireObject } from '../../replyValues';
import { readEnum, requireNumber } from './leafValues';
import type { DeviceHardware } from './parseDeviceHardware';

type SwitchClock = Pick<DeviceHardware, 'bootTime' | 'currentTime'>;

const SEVERITIES = {
  emergency: 0,
  alert: 1,
  critical: 2,
  error: 3,
  warning: 4,
  notice: 5,
  info: 6,
  debug: 7,
};

const MS_PER_TICK = 10;
/** SNMP time ticks are 32-bit and wrap after 497 days. */
const TICK_PERIOD_MS = 2 ** 32 * MS_PER_TICK;

export function parseLogs(value: unknown, clock: SwitchClock): LogBuffer {
  const mib = requireObject(value, 'CISCO-SYSLOG-MIB');
  const entries = readRows(getMember(mib, 'clogHistoryTable', 'clogHistoryEntry'), 'clogHistoryEntry')
    .map((row) => ({ row, index: requireNumber(row.clogHistIndex, 'clogHistIndex') }))
    .sort((left, right) => right.index - left.index)
    .map(({ row }) => ({
      timestamp: formatTimestamp(readNumber(row.clogHistTimestamp), clock),
      severity: readEnum(row.clogHistSeverity, SEVERITIES),
      facility: readString(row.clogHistFacility),
      mnemonic: readString(row.clogHistMsgName),
      // Configuration logging quotes each command.
      message: redactConfigText(readString(row.clogHistMsgText) ?? ''),
    }));
  const historySize = readNumber(getMember(mib, 'clogHistory', 'clogHistTableMaxLength')) ?? entries.length;
  return { entries, missingSetting: historySize <= 1 ? 'historySize' : null };
}

function formatTimestamp(
  ticksSinceBoot: number | null,
  { bootTime, currentTime }: SwitchClock,
): string | null {
  if (ticksSinceBoot === null || bootTime === null || currentTime === null) return null;
  const earliestTime = bootTime + ticksSinceBoot * MS_PER_TICK;
  const wrapCount = Math.max(0, Math.floor((currentTime - earliestTime) / TICK_PERIOD_MS));
  return moment.utc(earliestTime + wrapCount * TICK_PERIOD_MS).format('YYYY MMM D HH:mm:ss [UTC]');
}
