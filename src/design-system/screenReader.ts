import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { DeviceService } from '@/services/device';

/** A screen reader ignores a view that is not on screen yet, as in a sheet that is opening. */
const FOCUS_DELAY_MS = 300;

export const ScreenReaderContext = createContext<DeviceService | null>(null);

export function useScreenReader(): DeviceService {
  const device = use(ScreenReaderContext);
  if (!device) throw new Error('useScreenReader must be called inside ScreenReaderContext');
  return device;
}

/** Returns the function that cancels the move. */
export function scheduleFocus(device: DeviceService, view: HostInstance | null): () => void {
  const timer = setTimeout(() => view && device.focusView(view), FOCUS_DELAY_MS);
  return () => clearTimeout(timer);
}

/**
 * A ref for an accessible view, which takes a screen reader's focus when it mounts and whenever
 * `focusKey` changes. Use it where a view replaces the focused one without a navigation.
 */
export function useScreenReaderFocus<Instance extends HostInstance>(
  focusKey?: unknown,
): RefObject<Instance | null> {
  const device = useScreenReader();
  const ref = useRef<Instance>(null);
  useEffect(() => scheduleFocus(device, ref.current), [device, focusKey]);
  return ref;
}

/** Has a screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const device = useScreenReader();
  useEffect(() => {
    if (text) void device.announce(text);
  }, [device, text]);
}
