import { describeAlarm } from '../format/describeAlarm';
import { t } from '../i18n/i18n';
import type { Alarm } from '../model/alarms';
import type { Finding } from './CheckResult';

export function listAlarmFindings(alarms: readonly Alarm[], type: Alarm['type']): Finding[] {
  return alarms
    .filter((alarm) => alarm.type === type)
    .map((alarm) => {
      const { title, detail } = describeAlarm(alarm);
      return {
        severity: alarm.severity,
        title,
        evidence: detail || t('dashboard.alarms.reportedBySwitch'),
        link:
          'switchInterface' in alarm
            ? { type: 'interface', interfaceName: alarm.switchInterface.name }
            : { type: 'hardware' },
      };
    });
}
