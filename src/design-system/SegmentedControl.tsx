import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, palette } from './theme';
import { Touchable } from './Touchable';

/** How much of the previous segment stays in view. */
const SCROLL_LEAD = 80;

const FADE_WIDTH = 36;

const VARIANTS = {
  pill: {
    background: palette.chip,
    container: 'rounded-full',
    selectedSegment: 'rounded-full bg-accent',
    otherSegment: 'rounded-full',
    selectedTone: 'accent-ink',
  },
  underline: {
    background: palette.ground,
    container: '',
    selectedSegment: 'border-b-2 border-accent',
    otherSegment: 'border-b-2 border-line',
    selectedTone: 'accent',
  },
} as const;

type EdgeFadeProps = { edge: 'left' | 'right'; color: string };

/** Shows that more segments lie beyond `edge`. */
function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const clear = applyOpacity(color, 0);
  return (
    <LinearGradient
      colors={edge === 'left' ? [color, clear] : [clear, color]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        [edge]: 0,
        width: FADE_WIDTH,
        pointerEvents: 'none',
      }}
    />
  );
}

type Segment<Value> = { value: Value; label: string; icon?: IconName };

type SegmentedControlProps<Value> = {
  segments: readonly Segment<Value>[];
  value: Value;
  variant?: keyof typeof VARIANTS;
  onChange: (value: Value) => void;
};

/** A row of tabs. It scrolls sideways when the labels do not fit. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  variant = 'pill',
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const selectedOffset = offsetsByValue[value] ?? 0;
  const styles = VARIANTS[variant];

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_LEAD), animated: false });
  }, [selectedOffset]);

  return (
    <View
      className={`overflow-hidden ${styles.container}`}
      style={{ backgroundColor: styles.background }}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
      >
        <View role="tablist" className="grow flex-row">
          {segments.map((segment) => {
            const isSelected = segment.value === value;
            const tone = isSelected ? styles.selectedTone : 'secondary';
            return (
              <Touchable
                key={segment.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={segment.label}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsetsByValue((offsets) => ({ ...offsets, [segment.value]: layout.x }))
                }
                onPress={() => onChange(segment.value)}
                className={`min-h-target grow flex-row items-center justify-center gap-1.5 ${segment.icon ? 'px-3.5' : 'px-1.5'} ${isSelected ? styles.selectedSegment : styles.otherSegment}`}
              >
                {segment.icon && <Icon name={segment.icon} size={16} tone={tone} />}
                <Text variant={segments.length > 3 ? 'caption' : 'smallStrong'} tone={tone}>
                  {segment.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {scrollOffset > 1 && <EdgeFade edge="left" color={styles.background} />}
      {contentWidth - viewportWidth - scrollOffset > 1 && (
        <EdgeFade edge="right" color={styles.background} />
      )}
    </View>
  );
}
