import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Picture, Text } from '@/design-system';

import logo from '../../../assets/logo.png';

type WelcomeHeaderProps = { trailing?: ReactNode };

export function WelcomeHeader({ trailing }: WelcomeHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-gutter z-10 h-[68px] flex-row items-center gap-2.5"
      style={{ top: insets.top }}
    >
      <Picture source={logo} contentFit="contain" className="h-9 w-9" />
      <Text variant="section" allowFontScaling={false} className="flex-1">
        Cobbletale
      </Text>
      {trailing}
    </View>
  );
}
