import type { FlashListRef } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

const AUTO_SCROLL_EDGE = 40;
const AUTO_SCROLL_STEP = 10;
const AUTO_SCROLL_INTERVAL_MS = 16;

export type Drag = { sourceIndex: number; targetIndex: number };

/** `pointerY` is in window coordinates. */
export type DragHandlers = {
  startDrag: (sourceIndex: number, pointerY: number) => void;
  moveDrag: (pointerY: number) => void;
  endDrag: (isDropped: boolean) => void;
};

type DragReorderOptions<Item> = {
  listRef: RefObject<FlashListRef<Item> | null>;
  viewportRef: RefObject<View | null>;
  rowCount: number;
  rowHeight: number;
  onDrop: (drag: Drag) => void;
};

type DragReorder = {
  drag: Drag | null;
  floatingRowTop: SharedValue<number>;
  handlers: DragHandlers;
};

/** How many rows the row at `index` shifts to make room for the dragged one. */
export function getRowShift({ sourceIndex, targetIndex }: Drag, index: number): number {
  if (index > sourceIndex && index <= targetIndex) return -1;
  return index < sourceIndex && index >= targetIndex ? 1 : 0;
}

/** Reorders rows of equal height. The state is the list's, because a row can be recycled in mid-drag. */
export function useDragReorder<Item>({
  listRef,
  viewportRef,
  rowCount,
  rowHeight,
  onDrop,
}: DragReorderOptions<Item>): DragReorder {
  const [drag, setDrag] = useState<Drag | null>(null);
  const floatingRowTop = useSharedValue(-rowHeight);
  const gesture = useRef<(Drag & { startContentY: number; pointerY: number }) | null>(null);
  const viewport = useRef({ top: 0, height: Infinity });
  const getScrollOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;

  function moveDrag(pointerY: number): void {
    if (!gesture.current) return;
    const { sourceIndex, targetIndex: previousIndex, startContentY } = gesture.current;
    const rowDelta = Math.round((pointerY + getScrollOffset() - startContentY) / rowHeight);
    const targetIndex = Math.max(0, Math.min(rowCount - 1, sourceIndex + rowDelta));
    gesture.current = { ...gesture.current, pointerY, targetIndex };
    floatingRowTop.set(pointerY - viewport.current.top - rowHeight / 2);
    if (targetIndex === previousIndex) return;
    void selectionAsync();
    setDrag({ sourceIndex, targetIndex });
  }

  function startDrag(sourceIndex: number, pointerY: number): void {
    const initialDrag = { sourceIndex, targetIndex: sourceIndex };
    gesture.current = { ...initialDrag, pointerY, startContentY: pointerY + getScrollOffset() };
    viewportRef.current?.measureInWindow((_left, top, _width, height) => {
      viewport.current = { top, height };
    });
    setDrag(initialDrag);
  }

  function endDrag(isDropped: boolean): void {
    const finalDrag = gesture.current;
    gesture.current = null;
    setDrag(null);
    if (isDropped && finalDrag && finalDrag.sourceIndex !== finalDrag.targetIndex)
      onDrop(finalDrag);
  }

  const scrollNearEdge = useEffectEvent(() => {
    if (!gesture.current) return;
    const { pointerY } = gesture.current;
    const { top, height } = viewport.current;
    const isNearTop = pointerY < top + AUTO_SCROLL_EDGE;
    if (isNearTop || pointerY > top + height - AUTO_SCROLL_EDGE) {
      const offset = Math.max(
        0,
        getScrollOffset() + (isNearTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP),
      );
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    moveDrag(pointerY);
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, [isDragging]);

  return { drag, floatingRowTop, handlers: { startDrag, moveDrag, endDrag } };
}
