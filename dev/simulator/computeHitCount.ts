/** An ACL entry's packet count. Each entry has a steady rate of its own, from about 1 a day to 1 a second. */
export function computeHitCount(sequence: number, uptimeMs: number): number {
  const packetsPerSecond = 1.3 / 10 ** ((sequence % 7) ** 0.9);
  return Math.floor((uptimeMs / 1000) * packetsPerSecond);
}
