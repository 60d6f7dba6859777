import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on short phones, where pictures and spacing shrink to keep the controls in view. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
