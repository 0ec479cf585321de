import type { LinkDefinition } from './SwitchDefinition';

/** Totals stay below 2^53. */
export interface CounterTotals {
  inOctets: number;
  outOctets: number;
  /** Unicast, multicast and broadcast together. */
  inPackets: number;
  outPackets: number;
  inBroadcastPackets: number;
  outBroadcastPackets: number;
  inMulticastPackets: number;
  outMulticastPackets: number;
  crcErrors: number;
}

export interface CounterSample extends CounterTotals {
  inBitsPerSecond: number;
  outBitsPerSecond: number;
}

export type Traffic = Pick<LinkDefinition, 'inBitsPerSecond' | 'outBitsPerSecond' | 'crcErrorsPerSecond'>;

export interface CounterBank {
  /** Advances the totals to the current time. Omit `traffic` while the interface is down, so that they hold. */
  readCounters(interfaceName: string, traffic: Traffic | undefined): CounterSample;
  /** Clears every interface when `interfaceName` is omitted. */
  clearCounters(interfaceName?: string): void;
}

const MEAN_PACKET_OCTETS = 900;
const INITIAL_TRAFFIC_SECONDS = 6 * 86_400;
const INITIAL_ERROR_SECONDS = 2_600;
const WAVES = [
  { amplitude: 0.22, periodSeconds: 410 },
  { amplitude: 0.13, periodSeconds: 97 },
];

/** A stable 32-bit hash, for values that must differ between objects but not between runs. */
export function hashText(text: string): number {
  let hash = 2_166_136_261;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 16_777_619);
  return hash >>> 0;
}

function getWaveAngle(seed: string, periodSeconds: number, timeMs: number): number {
  return (2 * Math.PI * (timeMs / 1000 + (hashText(seed) % 10_000))) / periodSeconds;
}

/** Varies `mean` smoothly with time by up to 35%. Each `seed` has its own phase. */
export function computeOscillatingValue(mean: number, seed: string, timeMs: number): number {
  if (mean === 0) return 0;
  return WAVES.reduce(
    (value, { amplitude, periodSeconds }) =>
      value + mean * amplitude * Math.sin(getWaveAngle(seed, periodSeconds, timeMs)),
    mean,
  );
}

/** The integral of computeOscillatingValue over an interval, so that totals do not depend on how often they are read. */
function integrateRate(meanPerSecond: number, seed: string, startMs: number, endMs: number): number {
  if (meanPerSecond === 0 || startMs === endMs) return 0;
  const weightedSeconds = WAVES.reduce(
    (seconds, { amplitude, periodSeconds }) => {
      const cosineDifference =
        Math.cos(getWaveAngle(seed, periodSeconds, startMs)) -
        Math.cos(getWaveAngle(seed, periodSeconds, endMs));
      return seconds + (amplitude * periodSeconds * cosineDifference) / (2 * Math.PI);
    },
    (endMs - startMs) / 1000,
  );
  return meanPerSecond * Math.max(weightedSeconds, 0);
}

export function createCounterBank(getCurrentTime: () => number): CounterBank {
  const createdAt = getCurrentTime();
  const accumulators = new Map<string, { at: number; inBits: number; outBits: number; errors: number }>();
  let clearedAt: number | null = null;

  return {
    readCounters(interfaceName, traffic) {
      const now = getCurrentTime();
      const { inBitsPerSecond = 0, outBitsPerSecond = 0, crcErrorsPerSecond = 0 } = traffic ?? {};
      const inSeed = `in ${interfaceName}`;
      const outSeed = `out ${interfaceName}`;
      const previous = accumulators.get(interfaceName);
      const startMs = previous?.at ?? clearedAt;
      const trafficStartMs = startMs ?? createdAt - INITIAL_TRAFFIC_SECONDS * 1000;
      const errorStartMs = startMs ?? createdAt - INITIAL_ERROR_SECONDS * 1000;
      const inBits = (previous?.inBits ?? 0) + integrateRate(inBitsPerSecond, inSeed, trafficStartMs, now);
      const outBits =
        (previous?.outBits ?? 0) + integrateRate(outBitsPerSecond, outSeed, trafficStartMs, now);
      const errors = (previous?.errors ?? 0) + integrateRate(crcErrorsPerSecond, inSeed, errorStartMs, now);
      accumulators.set(interfaceName, { at: now, inBits, outBits, errors });

      const inPackets = Math.floor(inBits / 8 / MEAN_PACKET_OCTETS);
      const outPackets = Math.floor(outBits / 8 / MEAN_PACKET_OCTETS);
      return {
        inOctets: Math.floor(inBits / 8),
        outOctets: Math.floor(outBits / 8),
        inPackets,
        outPackets,
        inBroadcastPackets: Math.floor(inPackets / 5000),
        outBroadcastPackets: Math.floor(outPackets / 2000),
        inMulticastPackets: Math.floor(inPackets / 1500),
        outMulticastPackets: Math.floor(outPackets / 800),
        crcErrors: Math.floor(errors),
        inBitsPerSecond: Math.round(computeOscillatingValue(inBitsPerSecond, inSeed, now)),
        outBitsPerSecond: Math.round(computeOscillatingValue(outBitsPerSecond, outSeed, now)),
      };
    },

    clearCounters(interfaceName) {
      if (interfaceName === undefined) {
        accumulators.clear();
        clearedAt = getCurrentTime();
      } else {
        accumulators.set(interfaceName, { at: getCurrentTime(), inBits: 0, outBits: 0, errors: 0 });
      }
    },
  };
}
