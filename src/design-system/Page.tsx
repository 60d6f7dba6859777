import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type PageProps = {
  /** Lets a cover or a map run under the status bar. The screen then insets its own controls. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
};

/** The root of every screen: the ground colour, the top inset and room for the keyboard. */
export function Page({ isEdgeToEdge = false, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
      <View className="flex-1" style={{ paddingTop: isEdgeToEdge ? 0 : insets.top }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
