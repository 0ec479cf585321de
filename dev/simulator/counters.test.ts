import { createCounterBank } from './counters';

const traffic = { inBitsPerSecond: 8e6, outBitsPerSecond: 4e6, crcErrorsPerSecond: 5 };
let currentTime, counters;

beforeEach(() => {
  currentTime = Date.UTC(2027, 0, 1);
  counters = createCounterBank(() => currentTime);
});

it('advances at the rate that it reports', () => {
  const firstSample = counters.readCounters('Ethernet1/1', traffic);
  currentTime += 1000;
  const octetDelta = counters.readCounters('Ethernet1/1', traffic).inOctets - firstSample.inOctets;
  expect((octetDelta * 8) / firstSample.inBitsPerSecond).toBeCloseTo(1, 1);
});

it('holds the totals of an interface that is down', () => {
  const { inOctets } = counters.readCounters('Ethernet1/1', traffic);
  currentTime += 30_000;
  expect(counters.readCounters('Ethernet1/1', undefined)).toMatchObject({ inOctets, inBitsPerSecond: 0 });
});

it('clears only the named interface', () => {
  counters.clearCounters('Ethernet1/1');
  expect(counters.readCounters('Ethernet1/1', traffic).crcErrors).toBe(0);
  expect(counters.readCounters('Ethernet1/2', traffic).crcErrors).toBeGreaterThan(0);
});
