import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from './theme';

/** Room for a field's label above it and its error below it. */
const FIELD_MARGIN = 32;

type PageBodyProps = {
  /** Classes for the content, such as `gap-4`. */
  className?: string;
  /** Space to keep clear at the end, such as `useTabBarClearance()`. */
  bottomClearance?: number;
  children: ReactNode;
  ref?: Ref<ScrollView>;
};

/** The scrolling part of a `Page`, with the side margins. It keeps the focused field above the keyboard. */
export function PageBody({
  className = '',
  bottomClearance,
  children,
  ref,
}: PageBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  const revealFocusedField = useCallback(() => {
    function revealField(_left: number, top: number, _width: number, height: number): void {
      const offset = Math.min(
        top - FIELD_MARGIN,
        top + height + FIELD_MARGIN - viewport.current.height,
      );
      if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset });
    }
    if (contentRef.current)
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealField);
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return (): void => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        // On Android the viewport shrinks only after `keyboardDidShow`.
        if (Keyboard.isVisible()) revealFocusedField();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={`grow px-gutter ${className}`}
        style={{ paddingBottom: bottomClearance ?? insets.bottom + sizes.gutter }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
