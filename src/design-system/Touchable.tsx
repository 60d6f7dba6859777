import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** A pressable with the button role and visible press feedback. */
export function Touchable({ className = '', ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-70 ${className}`} {...props} />;
}
