import { t } from '../i18n/i18n';
import type { Alarm } from '../model/alarms';
import { countNewErrors } from '../model/interfaceActivity';
import { abbreviateInterfaceName } from '../model/interfaceName';
import { joinDetails } from './joinDetails';
import { formatCount } from './numbers';
import { formatAge, formatDuration } from './time';

export function describeAlarm(alarm: Alarm): { title: string; detail: string } {
  switch (alarm.type) {
    case 'powerSupply': {
      const { name, status } = alarm.powerSupply;
      return status === 'failed'
        ? { title: t('dashboard.alarms.supplyFailed'), detail: name }
        : {
            title: t('dashboard.alarms.supplyUnpowered'),
            detail: joinDetails(name, t('dashboard.alarms.checkPowerFeed')),
          };
    }
    case 'fan':
      return { title: t('dashboard.alarms.fanFailed'), detail: alarm.fan.name };
    case 'temperature': {
      const { name, celsius } = alarm.sensor;
      return {
        title: t('dashboard.alarms.overTemperature'),
        detail: joinDetails(name, celsius !== null && `${celsius} °C`),
      };
    }
    case 'errDisabled': {
      const { name, statusReason, secondsSinceLastFlap } = alarm.switchInterface;
      return {
        title: t('dashboard.alarms.errDisabled', { name: abbreviateInterfaceName(name) }),
        detail: joinDetails(statusReason, secondsSinceLastFlap !== null && formatAge(secondsSinceLastFlap)),
      };
    }
    case 'risingErrors': {
      const { activity, switchInterface } = alarm;
      const errorCount = countNewErrors(activity);
      const values = {
        errorCount: formatCount(errorCount),
        duration: formatDuration(activity.intervalSeconds),
      };
      return {
        title: t('dashboard.alarms.risingErrors', { name: abbreviateInterfaceName(switchInterface.name) }),
        detail:
          errorCount === activity.crcErrorDelta
            ? t('dashboard.alarms.newCrcErrors', values)
            : t('dashboard.alarms.newErrors', values),
      };
    }
    case 'device':
      return { title: alarm.deviceAlarm.description, detail: t('dashboard.alarms.reportedBySwitch') };
  }
}
