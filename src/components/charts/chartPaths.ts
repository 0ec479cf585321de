/** Oldest first; null is a reading that is unavailable, such as the one after a counter reset. */
export type ChartValues = readonly (number | null)[];

export interface ChartBounds {
  width: number;
  height: number;
  /** The value at the top edge. The bottom edge is always zero. */
  maxValue: number;
}

/** Keeps a line at zero or at the maximum from being clipped. */
const STROKE_INSET = 1.5;

export function getMaxValue(values: ChartValues): number {
  return Math.max(0, ...values.map((value) => value ?? 0));
}

/** Returns SVG paths for a line and the area below it, or null for fewer than two readings. */
export function buildChartPaths(
  values: ChartValues,
  { width, height, maxValue }: ChartBounds,
): { linePath: string; areaPath: string } | null {
  const points = values.flatMap((value, index) => {
    if (value === null) return [];
    const fraction = maxValue > 0 ? Math.min(1, value / maxValue) : 0;
    return {
      x: (index / (values.length - 1)) * width,
      y: height - STROKE_INSET - fraction * (height - 2 * STROKE_INSET),
    };
  });
  const [firstPoint, secondPoint] = points;
  if (!firstPoint || !secondPoint) return null;
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
  return { linePath, areaPath: `${linePath}V${height}H${firstPoint.x.toFixed(1)}Z` };
}
