import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { SessionState } from '@/store/sessionStore';

/**
 * Returns a function that opens sign-in. `onSignedIn` runs when the user comes back signed in,
 * unless another account has replaced an expired one.
 */
export function useSignInAndReturn(onSignedIn: (wasGuest: boolean) => void): () => void {
  const { session } = useRuntime();
  const isFocused = useIsFocused();
  const sessionBeforeSignIn = useRef<SessionState | null>(null);

  const handleReturn = useEffectEvent(() => {
    const previous = sessionBeforeSignIn.current;
    sessionBeforeSignIn.current = null;
    const { status, user } = session.getState();
    if (!previous || status !== 'signed_in') return;
    const wasGuest = previous.status === 'guest';
    if (wasGuest || previous.user.id === user.id) onSignedIn(wasGuest);
  });

  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused]);

  return () => {
    sessionBeforeSignIn.current = session.getState();
    router.navigate('/sign-in');
  };
}
