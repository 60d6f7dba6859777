import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 900;

type SkeletonProps = { className?: string; children: ReactNode };

/** A loading state: pulses the `SkeletonBlock`s inside it and is announced once. */
export function Skeleton({ className, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

type SkeletonBlockProps = { className: string };

export function SkeletonBlock({ className }: SkeletonBlockProps): ReactElement {
  return <View className={`bg-chip ${className}`} />;
}

type SkeletonRowsProps = { count?: number };

/** Placeholder rows with a thumbnail and two lines. Place them inside a `Skeleton`. */
export function SkeletonRows({ count = 4 }: SkeletonRowsProps): ReactElement {
  return (
    <View className="gap-4">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5">
          <SkeletonBlock className="h-14 w-14 rounded-thumbnail" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
