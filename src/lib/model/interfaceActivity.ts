import type { InterfaceCounters, SwitchInterface } from './interfaces';

/** What happened on an interface between two polls. */
export interface InterfaceActivity {
  capturedAt: number;
  /** null for the first poll, which has no deltas. */
  intervalSeconds: number | null;
  inBitsPerSecond: number | null;
  outBitsPerSecond: number | null;
  broadcastsPerSecond: number | null;
  inErrorDelta: number | null;
  outErrorDelta: number | null;
  crcErrorDelta: number | null;
  /** In plus out. */
  discardDelta: number | null;
  /** A counter decreased, because it was cleared or the switch reloaded. The deltas are then null. */
  wereCountersReset: boolean;
}

export interface InterfaceSample {
  capturedAt: number;
  counters: InterfaceCounters;
}

type CounterName = keyof InterfaceCounters;

const MONOTONIC_COUNTERS: CounterName[] = [
  'inOctets',
  'outOctets',
  'inErrors',
  'outErrors',
  'crcErrors',
  'inDiscards',
  'outDiscards',
  'inBroadcasts',
];

function computeCounterDelta(previous: bigint | null, current: bigint | null): number | null {
  return previous === null || current === null ? null : Number(current - previous);
}

/** Without a usable delta, the rates are the switch's own averages. */
export function computeInterfaceActivity(
  previousSample: InterfaceSample | undefined,
  { counters, inBitsPerSecond, outBitsPerSecond }: SwitchInterface,
  capturedAt: number,
): InterfaceActivity {
  const intervalSeconds = previousSample ? (capturedAt - previousSample.capturedAt) / 1000 : null;
  const getRawDelta = (name: CounterName) =>
    computeCounterDelta(previousSample?.counters[name] ?? null, counters[name]);
  const wereCountersReset = MONOTONIC_COUNTERS.some((name) => (getRawDelta(name) ?? 0) < 0);
  const getDelta = (name: CounterName) => (wereCountersReset ? null : getRawDelta(name));

  function computeRate(name: CounterName, multiplier: number): number | null {
    const delta = getDelta(name);
    return delta === null || intervalSeconds === null || intervalSeconds <= 0
      ? null
      : (delta * multiplier) / intervalSeconds;
  }

  const inDiscardDelta = getDelta('inDiscards');
  const outDiscardDelta = getDelta('outDiscards');
  return {
    capturedAt,
    intervalSeconds,
    inBitsPerSecond: computeRate('inOctets', 8) ?? inBitsPerSecond,
    outBitsPerSecond: computeRate('outOctets', 8) ?? outBitsPerSecond,
    broadcastsPerSecond: computeRate('inBroadcasts', 1),
    inErrorDelta: getDelta('inErrors'),
    outErrorDelta: getDelta('outErrors'),
    crcErrorDelta: getDelta('crcErrors'),
    discardDelta: inDiscardDelta === null ? outDiscardDelta : inDiscardDelta + (outDiscardDelta ?? 0),
    wereCountersReset,
  };
}

export function countNewErrors(activity: InterfaceActivity | undefined): number {
  if (!activity) return 0;
  // Input errors include CRC errors.
  return Math.max(activity.inErrorDelta ?? 0, activity.crcErrorDelta ?? 0) + (activity.outErrorDelta ?? 0);
}
