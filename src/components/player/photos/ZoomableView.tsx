import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
export const ZOOMED_SCALE = 2.5;

type ZoomableViewProps = {
  scale: number;
  onScaleChange: (scale: number) => void;
  children: ReactNode;
};

/** Pinch, drag and double tap. `scale` is the resting scale, which a button can also change. */
export function ZoomableView({ scale, onScaleChange, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const liveScale = useSharedValue(scale);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    liveScale.set(withTiming(scale));
  }, [liveScale, scale]);

  function clampOffset(value: number, extent: number): number {
    'worklet';
    const limit = ((liveScale.get() - 1) * extent) / 2;
    return clamp(value, -limit, limit);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      liveScale.set(clamp(liveScale.get() * scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => scheduleOnRN(onScaleChange, liveScale.get()));
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) =>
    offset.set({
      x: clampOffset(offset.get().x + changeX, width),
      y: clampOffset(offset.get().y + changeY, height),
    }),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onScaleChange, scale > 1 ? 1 : ZOOMED_SCALE));

  const zoomStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: clampOffset(offset.get().x, width) },
      { translateY: clampOffset(offset.get().y, height) },
      { scale: liveScale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={zoomStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
