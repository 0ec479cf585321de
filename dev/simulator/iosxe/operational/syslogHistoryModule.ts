import { getNumber, getText, hasNode, type JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';

/** Both lists are indexed by severity level. */
const CONFIG_SEVERITIES = [
  'emergencies',
  'alerts',
  'critical',
  'errors',
  'warnings',
  'notifications',
  'informational',
  'debugging',
];
const MIB_SEVERITIES = ['emergency', 'alert', 'critical', 'error', 'warning', 'notice', 'info', 'debug'];

/** The MIB needs SNMP. By default its history holds one message, of severity warning or worse. */
function createSyslogData({ config, log, bootTime }: DeviceState): JsonObject | undefined {
  if (!hasNode(config, 'snmp-server')) return undefined;
  const historySize = getNumber(config, 'logging/history/size') ?? 1;
  const severityPath = 'logging/history/severity-level';
  const maxLevel =
    getNumber(config, severityPath) ?? CONFIG_SEVERITIES.indexOf(getText(config, severityPath) ?? 'warnings');
  const entries = log.flatMap(({ index, loggedAt, code, text }) => {
    const [facility, level, mnemonic] = code.split('-');
    if (Number(level) > maxLevel) return [];
    return {
      clogHistIndex: index,
      clogHistFacility: facility,
      clogHistSeverity: MIB_SEVERITIES[Number(level)],
      clogHistMsgName: mnemonic,
      clogHistMsgText: text,
      // 32-bit centiseconds since boot, which wrap after 497 days.
      clogHistTimestamp: Math.floor((loggedAt - bootTime) / 10) % 2 ** 32,
    };
  });
  const flushedCount = Math.max(entries.length - historySize, 0);
  return {
    clogHistory: { clogHistTableMaxLength: historySize, clogHistMsgsFlushed: flushedCount },
    clogHistoryTable: { clogHistoryEntry: entries.slice(flushedCount) },
  };
}

export const syslogHistoryModule: DeviceModule = {
  operationalData: { 'CISCO-SYSLOG-MIB:CISCO-SYSLOG-MIB': createSyslogData },
};
