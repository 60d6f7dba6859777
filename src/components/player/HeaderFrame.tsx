import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { ignoreSecondTap, RoundButton, Text, type IconName, type Tone } from '@/design-system';

const LONG_TITLE_LENGTH = 20;

type HeaderFrameProps = {
  title: string;
  subtitle: string;
  subtitleTone?: Tone;
  closeLabel: string;
  closeIcon?: IconName;
  trailing: ReactNode;
};

export function HeaderFrame({
  title,
  subtitle,
  subtitleTone = 'secondary',
  closeLabel,
  closeIcon = 'chevron-down',
  trailing,
}: HeaderFrameProps): ReactElement {
  function closeScreen(): void {
    ignoreSecondTap();
    navigateBack();
  }

  return (
    <View className="flex-row items-center gap-1.5 px-gutter py-3">
      <RoundButton icon={closeIcon} label={closeLabel} onPress={closeScreen} />
      <View className="flex-1">
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'smallStrong' : 'label'}
          numberOfLines={1}
          className="text-center"
        >
          {title}
        </Text>
        <Text variant="caption" tone={subtitleTone} numberOfLines={1} className="text-center">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
