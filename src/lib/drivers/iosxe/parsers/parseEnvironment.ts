import type {
  Environment,
  Fan,
  HardwareModule,
  PowerSupply,
  TemperatureSensor,
} from '../../../model/hardware';
import { readNumber, readRows, readString, type ReplyObject } from '../../replyValues';
import { requireString } from './leafValues';

type SensorState = 'normal' | 'absent' | 'shutdown' | 'warning' | 'critical' | 'unknown';

interface Sensor {
  name: string;
  location: string | null;
  state: SensorState;
  units: string;
  reading: number | null;
  row: ReplyObject;
}

/** `state` is free text that differs by chassis and release. The first match applies. */
const STATE_PATTERNS: [SensorState, RegExp][] = [
  ['absent', /not ?(exist|present)|absent/i],
  ['shutdown', /shut|no ?input|^off/i],
  ['critical', /crit|major|^red|fail|fault|bad|not ?(func|ok)/i],
  ['warning', /warn|minor|yellow/i],
  ['normal', /^(norm|green|ok|good|fan speed)/i],
];

const FAN_STATUSES: Record<SensorState, Fan['status']> = {
  normal: 'ok',
  absent: 'absent',
  shutdown: 'failed',
  warning: 'failed',
  critical: 'failed',
  unknown: 'unknown',
};

const SUPPLY_STATUSES: Record<SensorState, PowerSupply['status']> = {
  ...FAN_STATUSES,
  shutdown: 'unpowered',
};

/** A threshold that does not apply is 0 or a limit of int32. */
const MAX_THRESHOLD_CELSIUS = 1000;

/** `modules` supplies each power supply's model, which the sensors lack. */
export function parseEnvironment(sensorList: unknown, modules: HardwareModule[]): Environment {
  const sensors = readRows(sensorList, 'environment-sensor').map(parseSensor);
  const temperatureSensors = sensors.filter(({ units }) => units === 'celsius');
  const otherSensors = sensors.filter(({ units }) => units !== 'celsius');
  const electricalSensors = otherSensors.filter((sensor) => !isFanSensor(sensor));

  return {
    fans: otherSensors
      .filter(isFanSensor)
      .map((sensor) => ({ name: formatSensorName(sensor), status: FAN_STATUSES[sensor.state] })),
    powerSupplies: [
      ...electricalSensors.filter(isSupplySensor).map((sensor) => parseNamedSupply(sensor, modules)),
      ...parseSupplySlots(electricalSensors.filter((sensor) => !isSupplySensor(sensor))),
    ],
    temperatureSensors: temperatureSensors.filter(({ state }) => state !== 'absent').map(parseTemperature),
  };
}

/** No leaf gives the rating, but part numbers do: `PWR-C1-1100WAC`, `C9400-PWR-2100AC`, `C9600-PWR-2KWAC`. */
export function parseCapacityWatts(model: string | null): number | null {
  const [, rating, kilowattMark] = /-(\d+)(K)?W?[AD]C/.exec(model ?? '') ?? [];
  return rating ? Number(rating) * (kilowattMark ? 1000 : 1) : null;
}

function parseSensor(row: ReplyObject): Sensor {
  const stateText = readString(row.state) ?? '';
  return {
    name: requireString(row.name, 'environment-sensor/name').replace(/^Temp:\s*(?=\S)/, ''),
    location: readString(row.location),
    state: STATE_PATTERNS.find(([, pattern]) => pattern.test(stateText))?.[0] ?? 'unknown',
    units: readString(row['sensor-units'])?.toLowerCase() ?? '',
    reading: readNumber(row['current-reading']),
    row,
  };
}

function isFanSensor({ name, units }: Sensor): boolean {
  return units === 'revolutions-per-minute' || /^fan/i.test(name);
}

/** Matches the name, because a line card's `HotSwap: Power` sensor has the same type and units. */
function isSupplySensor({ name }: Sensor): boolean {
  return /power ?supply/i.test(name);
}

/** Names repeat on every stack member and line card. */
function formatSensorName({ location, name }: Sensor): string {
  return location ? `${location} ${name}` : name;
}

function parseNamedSupply(sensor: Sensor, modules: HardwareModule[]): PowerSupply {
  const model = modules.find(({ name }) => name === `${sensor.location} - ${sensor.name}`)?.model ?? null;
  return {
    name: formatSensorName(sensor),
    model,
    status: SUPPLY_STATUSES[sensor.state],
    // A working supply that does not measure its output reads 0.
    outputWatts: (sensor.units === 'watts' && sensor.reading) || null,
    capacityWatts: parseCapacityWatts(model),
  };
}

/** Some chassis report a supply only as voltage and current sensors in slots P0, P1 and so on. */
function parseSupplySlots(sensors: Sensor[]): PowerSupply[] {
  const slots = new Set(
    sensors.flatMap(({ location }) => (location && /\bP\d+$/.test(location) ? location : [])),
  );
  return [...slots].map((slot) => {
    const slotSensors = sensors.filter(({ location }) => location === slot);
    const hasNoInput = slotSensors.some(({ name, reading }) => /\bVin\b/i.test(name) && reading === 0);
    const state = slotSensors.find((sensor) => sensor.state !== 'normal')?.state ?? 'normal';
    const status = hasNoInput && state !== 'absent' ? 'unpowered' : SUPPLY_STATUSES[state];
    return { name: slot, model: null, status, outputWatts: null, capacityWatts: null };
  });
}

function parseTemperature(sensor: Sensor): TemperatureSensor {
  const { row, state, reading } = sensor;
  const minorThresholdCelsius = readThreshold(row['high-normal-threshold']);
  // On a modular chassis `high-critical-threshold` is the shutdown temperature, far above the major alarm.
  const majorThresholdCelsius =
    readThreshold(row['hi-major-thrsld']) ?? readThreshold(row['high-critical-threshold']);
  const isAbove = (threshold: number | null) => reading !== null && threshold !== null && reading > threshold;

  let status: TemperatureSensor['status'] = state === 'normal' ? 'ok' : 'unknown';
  if (state === 'warning' || isAbove(minorThresholdCelsius)) status = 'minor';
  if (state === 'critical' || state === 'shutdown' || isAbove(majorThresholdCelsius)) status = 'major';
  return {
    name: formatSensorName(sensor),
    celsius: reading,
    minorThresholdCelsius,
    majorThresholdCelsius,
    status,
  };
}

function readThreshold(value: unknown): number | null {
  const celsius = readNumber(value);
  return celsius !== null && celsius > 0 && celsius < MAX_THRESHOLD_CELSIUS ? celsius : null;
}
