import type { AudioService } from '@/services/audio';
import { createPhoneAudio } from '@/services/phone/phoneAudio';

/** expo-audio does not catch the rejection of a `play()` that a quick pause or replace interrupts. */
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (!(
    reason instanceof DOMException &&
    reason.name === 'AbortError' &&
    reason.message.includes('play()')
  ))
    return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** The phone's own audio service: expo-audio plays real sound in a browser too. */
export function createBrowserAudio(): AudioService {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay, { capture: true });
  return createPhoneAudio();
}
