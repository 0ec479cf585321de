import {
  formatBitRate,
  formatBytes,
  formatCompactCount,
  formatCount,
  formatPercent,
  formatSpeed,
} from './numbers';

it.each([
  [0, '0 bps'],
  [640_400_000, '640 Mbps'],
  [8_240_000_000, '8.2 Gbps'],
  [999_900_000, '1 Gbps'],
])('formatBitRate(%d) is %s', (bitsPerSecond, expectedText) => {
  expect(formatBitRate(bitsPerSecond)).toBe(expectedText);
});

it.each([
  [100, '100M'],
  [2500, '2.5G'],
  [25_000, '25G'],
])('formatSpeed(%d) is %s', (speedMbps, expectedText) => {
  expect(formatSpeed(speedMbps)).toBe(expectedText);
});

it('formats bytes in multiples of 1,024', () => {
  expect(formatBytes(1_610_612_736n)).toBe('1.5 GB');
});

it('formats the largest 64-bit counter exactly', () => {
  expect(formatCount(18_446_744_073_709_551_615n)).toBe('18,446,744,073,709,551,615');
});

it('abbreviates a count only from 1,000', () => {
  expect([311, 1_234_567].map(formatCompactCount)).toEqual(['311', '1.2 M']);
});

it.each([formatBitRate, formatBytes, formatCount, formatPercent, formatSpeed])(
  '%p shows null as missing, not as zero',
  (formatValue) => {
    expect(formatValue(null)).toBe('—');
  },
);
