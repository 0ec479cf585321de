import type { OpticalReading, Transceiver } from './interfaces';

export type OpticalLevel = 'lowAlarm' | 'lowWarning' | 'normal' | 'highWarning' | 'highAlarm';

export interface OpticalMeasurement {
  quantity: 'receivePower' | 'transmitPower' | 'temperature';
  /** Counted from 1. null for the temperature and for a transceiver with one lane. */
  laneNumber: number | null;
  reading: OpticalReading;
  level: OpticalLevel | null;
}

export type OpticalFault = OpticalMeasurement & { level: Exclude<OpticalLevel, 'normal'> };

/** Returns null when the transceiver reports no thresholds, or the same placeholder for each. */
export function assessOpticalReading(reading: OpticalReading): OpticalLevel | null {
  const { value, lowAlarm, lowWarning, highWarning, highAlarm } = reading;
  if (new Set([lowAlarm, lowWarning, highWarning, highAlarm]).size === 1) return null;
  if (lowAlarm !== null && value < lowAlarm) return 'lowAlarm';
  if (highAlarm !== null && value > highAlarm) return 'highAlarm';
  if (lowWarning !== null && value < lowWarning) return 'lowWarning';
  if (highWarning !== null && value > highWarning) return 'highWarning';
  return 'normal';
}

export function isAlarmLevel(level: OpticalLevel): boolean {
  return level === 'lowAlarm' || level === 'highAlarm';
}

export function isLowLevel(level: OpticalLevel): boolean {
  return level === 'lowAlarm' || level === 'lowWarning';
}

/** Receive power of every lane, then transmit power, then the temperature. */
export function listOpticalMeasurements({ lanes, temperatureCelsius }: Transceiver): OpticalMeasurement[] {
  const measurements: OpticalMeasurement[] = [];

  function addMeasurement(
    quantity: OpticalMeasurement['quantity'],
    reading: OpticalReading | null,
    laneIndex?: number,
  ): void {
    const laneNumber = laneIndex !== undefined && lanes.length > 1 ? laneIndex + 1 : null;
    if (reading) measurements.push({ quantity, laneNumber, reading, level: assessOpticalReading(reading) });
  }

  lanes.forEach(({ receiveDbm }, laneIndex) => addMeasurement('receivePower', receiveDbm, laneIndex));
  lanes.forEach(({ transmitDbm }, laneIndex) => addMeasurement('transmitPower', transmitDbm, laneIndex));
  addMeasurement('temperature', temperatureCelsius);
  return measurements;
}

/** The first alarm, otherwise the first warning. A shut-down port's laser is off, so it always reads low. */
export function findWorstOpticalFault(transceiver: Transceiver): OpticalFault | undefined {
  const faults = listOpticalMeasurements(transceiver).filter(
    (measurement): measurement is OpticalFault =>
      measurement.level !== null && measurement.level !== 'normal',
  );
  return faults.find(({ level }) => isAlarmLevel(level)) ?? faults[0];
}
