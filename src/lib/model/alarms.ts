import type { DeviceAlarm, Environment, Fan, PowerSupply, TemperatureSensor } from './hardware';
import { countNewErrors, type InterfaceActivity } from './interfaceActivity';
import type { SwitchInterface } from './interfaces';
import type { OverviewWithHistory } from './overviewHistory';

export type Alarm = { severity: 'critical' | 'warning' } & (
  | { type: 'powerSupply'; powerSupply: PowerSupply }
  | { type: 'fan'; fan: Fan }
  | { type: 'temperature'; sensor: TemperatureSensor }
  | { type: 'errDisabled'; switchInterface: SwitchInterface }
  | { type: 'risingErrors'; switchInterface: SwitchInterface; activity: InterfaceActivity }
  | { type: 'device'; deviceAlarm: DeviceAlarm }
);

function listEnvironmentAlarms({ powerSupplies, fans, temperatureSensors }: Environment): Alarm[] {
  const alarms: Alarm[] = [];
  for (const powerSupply of powerSupplies) {
    if (powerSupply.status === 'failed')
      alarms.push({ severity: 'critical', type: 'powerSupply', powerSupply });
    if (powerSupply.status === 'unpowered')
      alarms.push({ severity: 'warning', type: 'powerSupply', powerSupply });
  }
  for (const fan of fans) {
    if (fan.status === 'failed') alarms.push({ severity: 'critical', type: 'fan', fan });
  }
  for (const sensor of temperatureSensors) {
    if (sensor.status === 'major') alarms.push({ severity: 'critical', type: 'temperature', sensor });
    if (sensor.status === 'minor') alarms.push({ severity: 'warning', type: 'temperature', sensor });
  }
  return alarms;
}

function listInterfaceAlarms({ interfaces, interfaceHistories }: OverviewWithHistory): Alarm[] {
  return (interfaces.data ?? []).flatMap((switchInterface): Alarm[] => {
    if (switchInterface.status === 'errDisabled')
      return [{ severity: 'critical', type: 'errDisabled', switchInterface }];
    const activity = interfaceHistories[switchInterface.name]?.activities.at(-1);
    // A port-channel's counters repeat those of its members.
    if (!activity || countNewErrors(activity) === 0 || switchInterface.kind === 'portChannel') return [];
    return [{ severity: 'warning', type: 'risingErrors', switchInterface, activity }];
  });
}

/** Critical alarms first. */
export function listAlarms(overview: OverviewWithHistory): Alarm[] {
  const alarms = [
    ...(overview.environment.data ? listEnvironmentAlarms(overview.environment.data) : []),
    ...listInterfaceAlarms(overview),
    ...overview.deviceAlarms.map((deviceAlarm): Alarm => ({
      severity: deviceAlarm.severity,
      type: 'device',
      deviceAlarm,
    })),
  ];
  return [
    ...alarms.filter(({ severity }) => severity === 'critical'),
    ...alarms.filter(({ severity }) => severity === 'warning'),
  ];
}
