import { UsageBar } from '../../../components/charts/UsageBar';
import { type Zone, ZoneBar } from '../../../components/charts/ZoneBar';
import type { TemperatureSensor } from '../../../lib/model/hardware';
import { HIGH_USAGE_PERCENT } from '../../../lib/model/overviewHistory';
import type { HardwarePart } from './hardwareParts';

/** The end of the scale, relative to the highest threshold. */
const SCALE_FACTOR = 1.15;

/** A threshold of 0 is a placeholder. */
function listTemperatureZones({
  minorThresholdCelsius: minor,
  majorThresholdCelsius: major,
}: TemperatureSensor): Zone[] {
  const firstThreshold = minor || major;
  if (!firstThreshold) return [];
  const zones: Zone[] = [{ endValue: firstThreshold, tone: 'success' }];
  if (minor) zones.push({ endValue: major || minor * SCALE_FACTOR, tone: 'warning' });
  if (major) zones.push({ endValue: major * SCALE_FACTOR, tone: 'danger' });
  return zones;
}

/** A supply's load, or a temperature against its thresholds. Renders nothing for any other part. */
export function PartMeter({ part: { loadPercent, sensor } }: { part: HardwarePart }) {
  if (loadPercent !== undefined)
    return <UsageBar percent={loadPercent} tone={loadPercent >= HIGH_USAGE_PERCENT ? 'warning' : 'accent'} />;
  if (!sensor || sensor.celsius === null) return null;
  const zones = listTemperatureZones(sensor);
  return zones.length > 0 ? <ZoneBar value={sensor.celsius} startValue={0} zones={zones} /> : null;
}
