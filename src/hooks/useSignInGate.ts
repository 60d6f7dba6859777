import { Link, router, type Href } from 'expo-router';

import { useRuntime } from './useRuntime';

/**
 * Returns `navigateSignedIn(href, guestForm)`, which opens `href`, by way of sign-in when there is
 * no session. With `guestForm`, a guest starts on that form.
 */
export function useSignInGate(): (href: Href, guestForm?: 'signUp') => void {
  const { session } = useRuntime();
  return (href, guestForm) => {
    const { status } = session.getState();
    if (status === 'signed_in') return router.push(href);
    const form = status === 'guest' ? guestForm : undefined;
    router.push({ pathname: '/sign-in', params: { next: Link.resolveHref(href), form } });
  };
}
