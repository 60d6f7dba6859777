import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Text as NativeText, View } from 'react-native';

import { RoundButton } from './RoundButton';
import { useScreenReaderFocus } from './screenReader';
import { Text } from './Text';

type SheetTitleProps = { title: string; onClose: () => void };

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactElement {
  const { t } = useTranslation();
  const titleRef = useScreenReaderFocus<NativeText>(title);
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-2">
      <Text ref={titleRef} role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      <RoundButton icon="x" label={t('close')} onPress={onClose} />
    </View>
  );
}
