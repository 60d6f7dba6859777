import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

type SheetTitleProps = { title: string; onClose: () => void };

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-2">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      <RoundButton icon="x" label={t('close')} onPress={onClose} />
    </View>
  );
}
