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

type EdgeFadeProps = { edge: 'left' | 'right' };

/** Shows that more segments lie beyond `edge`. */
function EdgeFade({ edge }: EdgeFadeProps): ReactElement {
  const clear = applyOpacity(palette.chip, 0);
  return (
    <LinearGradient
      colors={edge === 'left' ? [palette.chip, clear] : [clear, palette.chip]}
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
  onChange: (value: Value) => void;
};

/** Tabs in one pill. It scrolls sideways when the labels do not fit. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_LEAD), animated: false });
  }, [selectedOffset]);

  return (
    <View className="overflow-hidden rounded-full bg-chip">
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
            const tone = isSelected ? 'accent-ink' : 'secondary';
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
                className={`min-h-target grow flex-row items-center justify-center gap-1.5 rounded-full ${segment.icon ? 'px-3.5' : 'px-1.5'} ${isSelected ? 'bg-accent' : ''}`}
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
      {scrollOffset > 1 && <EdgeFade edge="left" />}
      {contentWidth - viewportWidth - scrollOffset > 1 && <EdgeFade edge="right" />}
    </View>
  );
}
