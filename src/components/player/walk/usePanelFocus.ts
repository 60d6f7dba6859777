import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useScreenReaderFocus } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

/** `useScreenReaderFocus` for the panel about `stopId`, which waits for the first Start's question. */
export function usePanelFocus(stopId: string): RefObject<View | null> | undefined {
  const [autoPlay] = useSetting('autoPlay');
  const isAnswered = autoPlay !== null;
  const focusRef = useScreenReaderFocus<View>(isAnswered && stopId);
  return isAnswered ? focusRef : undefined;
}
