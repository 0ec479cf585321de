import type { OpticalMeasurement } from '../model/optics';

/** `-13.8 dBm` or `41.0 °C` */
export function formatOpticalValue(quantity: OpticalMeasurement['quantity'], value: number): string {
  return `${value.toFixed(1)} ${quantity === 'temperature' ? '°C' : 'dBm'}`;
}
