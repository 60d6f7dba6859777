import type { LatLng } from '@cobbletale/domain';
import type OpenLayersMap from 'ol/Map';
import { unByKey } from 'ol/Observable';

import { fromMercator } from './viewPose';

const LONG_PRESS_MS = 500;

type GestureListeners = {
  onGestureStart: () => void;
  onPress: (position: LatLng) => void;
  onLongPress: (position: LatLng) => void;
};

function isOnMarker({ target }: Event): boolean {
  return target instanceof Element && target.closest('button') !== null;
}

/** Reports gestures as a phone's map does, until the returned function is called. */
export function listenForGestures(
  map: OpenLayersMap,
  target: HTMLElement,
  listeners: GestureListeners,
): () => void {
  const abortController = new AbortController();
  const options = { signal: abortController.signal, capture: true, passive: true };
  let gesture: 'press' | 'longPress' | 'drag' = 'press';
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function handlePointerDown(event: PointerEvent): void {
    gesture = 'press';
    cancelLongPress();
    if (isOnMarker(event) || !event.isPrimary) return;
    longPressTimer = setTimeout(() => {
      gesture = 'longPress';
      listeners.onLongPress(fromMercator(map.getEventCoordinate(event)));
    }, LONG_PRESS_MS);
  }

  function handleDrag(): void {
    if (gesture === 'drag') return;
    gesture = 'drag';
    cancelLongPress();
    listeners.onGestureStart();
  }

  function handleClick(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    // A marker moves with the pointer, so a drag that starts on it would end as a click on it.
    if (gesture !== 'press' && !isFromKeyboard) event.stopPropagation();
    else if (!isOnMarker(event)) listeners.onPress(fromMercator(map.getEventCoordinate(event)));
  }

  target.addEventListener('pointerdown', handlePointerDown, options);
  target.addEventListener('pointerup', cancelLongPress, options);
  target.addEventListener('pointercancel', cancelLongPress, options);
  target.addEventListener('click', handleClick, options);
  target.addEventListener('wheel', listeners.onGestureStart, options);
  target.addEventListener('dblclick', listeners.onGestureStart, options);
  const dragListenerKey = map.on('pointerdrag', handleDrag);

  return () => {
    cancelLongPress();
    abortController.abort();
    unByKey(dragListenerKey);
  };
}
