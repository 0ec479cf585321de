import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, or when enlarged text leaves as little space as one has. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
