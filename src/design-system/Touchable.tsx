import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Pressable,
  type PressableProps,
  type View,
} from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

let lastPressedView: HostInstance | null = null;

/** The control to which a screen reader's focus returns when what it opened closes. */
export function getLastPressedView(): HostInstance | null {
  return lastPressedView;
}

/** A pressable with the button role and visible press feedback. */
export function Touchable({
  className = '',
  role = 'button',
  ref,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const viewRef = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => viewRef.current, []);

  function handlePress(event: GestureResponderEvent): void {
    lastPressedView = viewRef.current;
    onPress?.(event);
  }

  return (
    <Pressable
      ref={viewRef}
      // iOS maps the tab role to no trait, so VoiceOver would not say that a tab can be pressed.
      role={role === 'tab' && process.env.EXPO_OS === 'ios' ? 'button' : role}
      className={`active:opacity-70 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
