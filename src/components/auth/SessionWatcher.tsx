import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSession } from '@/hooks/useSession';

const SIGN_IN_PATHS = ['/sign-in', '/forgot-password', '/reset'];
const PLAYER_PATH = '/player';

/**
 * Opens sign-in once per 401, above the current screen, which stays mounted with its typed text.
 * A 401 from background sync waits until the listener leaves the Player.
 */
export function SessionWatcher(): null {
  const isExpired = useSession().status === 'expired';
  const pathname = usePathname();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isExpired) hasPrompted.current = false;
    if (!isExpired || hasPrompted.current || pathname.startsWith(PLAYER_PATH)) return;
    hasPrompted.current = true;
    if (!SIGN_IN_PATHS.includes(pathname)) router.navigate('/sign-in');
  }, [isExpired, pathname]);

  return null;
}
