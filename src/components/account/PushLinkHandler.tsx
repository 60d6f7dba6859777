import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PushSubject } from '@/services/push';

function getDestination({ topic, experienceId }: PushSubject): Href {
  return topic === 'download_update'
    ? { pathname: '/library', params: { tab: 'downloaded' } }
    : { pathname: '/experience/[id]', params: { id: experienceId } };
}

/** Opens the screen that a tapped notification is about. */
export function PushLinkHandler(): null {
  const { push } = useRuntime().services;
  useEffect(() => push?.onMessage((subject) => router.navigate(getDestination(subject))), [push]);
  return null;
}
