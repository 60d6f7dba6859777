import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 14;

type TitleBarProps = { title: string; onBack?: () => void; trailing?: ReactNode };

export function TitleBar({ title, onBack, trailing }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-gutter py-3">
      {onBack && <RoundButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      <Text
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'page'}
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
