import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone or with large text, where pictures and buttons give way to text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
