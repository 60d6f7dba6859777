import { Link, router, type Href } from 'expo-router';

import { useRuntime } from './useRuntime';

/** Returns `navigateSignedIn(href)`, which opens `href`, by way of sign-in for a guest. */
export function useSignInGate(): (href: Href) => void {
  const { session } = useRuntime();
  return (href) => {
    if (session.getState().status === 'signed_in') router.push(href);
    else router.push({ pathname: '/sign-in', params: { next: Link.resolveHref(href) } });
  };
}
