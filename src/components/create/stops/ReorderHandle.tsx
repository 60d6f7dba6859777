import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/design-system';

import type { DragHandlers } from './useDragReorder';

type ReorderHandleProps = { index: number; handlers: DragHandlers };

/** Hidden from screen readers, which reorder through the row's menu. */
export function ReorderHandle({ index, handlers }: ReorderHandleProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    // Activates before the list's own scrolling can.
    .minDistance(0)
    .onBegin(({ absoluteY }) => handlers.startDrag(index, absoluteY))
    .onUpdate(({ absoluteY }) => handlers.moveDrag(absoluteY))
    .onFinalize((_event, isDropped) => handlers.endDrag(isDropped));

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        testID="reorder-handle"
        collapsable={false}
        className="w-target items-center justify-center self-stretch"
      >
        <Icon name="menu" tone="muted" />
      </View>
    </GestureDetector>
  );
}
