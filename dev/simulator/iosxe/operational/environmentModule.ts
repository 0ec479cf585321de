import { computeOscillatingValue } from '../../counters';
import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { listStackMembers, type StackMember } from '../state/stackMembers';

const TEMPERATURE_SENSORS = [
  { name: 'Inlet Temp Sensor', baseCelsius: 24, warningCelsius: 46, criticalCelsius: 56 },
  { name: 'Outlet Temp Sensor', baseCelsius: 37, warningCelsius: 105, criticalCelsius: 125 },
  { name: 'HotSpot Temp Sensor', baseCelsius: 49, warningCelsius: 105, criticalCelsius: 125 },
];

/** As in the captures, healthy fans and supplies read 0 and have no thresholds. */
const UNMEASURED_LEAVES = {
  'current-reading': 0,
  'low-critical-threshold': 0,
  'low-normal-threshold': 0,
  'high-normal-threshold': 0,
  'high-critical-threshold': 0,
};

/** The definition's hardware faults are on the active member. */
function createMemberSensors(state: DeviceState, { memberNumber, role }: StackMember): JsonObject[] {
  const { hasFailedFan, hasUnpoweredSupply } = state.definition;
  const location = `Switch ${memberNumber}`;
  return [
    ...TEMPERATURE_SENSORS.map(({ name, baseCelsius, warningCelsius, criticalCelsius }) => ({
      name,
      location,
      state: 'Norm',
      'current-reading':
        baseCelsius + Math.round(computeOscillatingValue(3, location + name, state.getCurrentTime())),
      'sensor-units': 'celsius',
      'low-critical-threshold': -10,
      'low-normal-threshold': 0,
      'high-normal-threshold': warningCelsius,
      'high-critical-threshold': criticalCelsius,
      'sensor-name': 'temperature',
    })),
    ...[1, 2, 3].map((fanNumber) => ({
      name: `FAN - T1 ${fanNumber}`,
      location,
      state: hasFailedFan && role === 'active' && fanNumber === 2 ? 'Shut' : 'Norm',
      ...UNMEASURED_LEAVES,
      'sensor-units': 'revolutions-per-minute',
      'sensor-name': 'fan',
    })),
    ...['A', 'B'].map((bay) => ({
      name: `Power Supply ${bay}`,
      location,
      state: hasUnpoweredSupply && role === 'active' && bay === 'B' ? 'Shut' : 'Norm',
      ...UNMEASURED_LEAVES,
      'sensor-units': 'watts',
      'sensor-name': 'power',
    })),
  ];
}

export const environmentModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-environment-oper:environment-sensors': (state) => ({
      'environment-sensor': listStackMembers(state.definition).flatMap((member) =>
        createMemberSensors(state, member),
      ),
    }),
  },
};
