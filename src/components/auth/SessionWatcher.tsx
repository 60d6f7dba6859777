import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

const SIGN_IN_PATHS = ['/sign-in', '/forgot-password', '/reset'];
const PLAYER_PATH = '/player';

/**
 * Opens sign-in once per 401, above the current screen, which stays mounted with its typed text.
 * A 401 from background sync waits while the Player is open or the microphone records.
 */
export function SessionWatcher(): null {
  const isExpired = useSession().status === 'expired';
  const pathname = usePathname();
  const isRecording = useStore(useRuntime().authoring.recording, ({ phase }) => phase !== 'idle');
  const isDeferred = isRecording || pathname.startsWith(PLAYER_PATH);
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isExpired) hasPrompted.current = false;
    if (!isExpired || hasPrompted.current || isDeferred) return;
    hasPrompted.current = true;
    if (!SIGN_IN_PATHS.includes(pathname)) router.navigate('/sign-in');
  }, [isExpired, isDeferred, pathname]);

  return null;
}
