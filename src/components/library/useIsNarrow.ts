import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone or with large text, where a row's cover and buttons give way to its text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
