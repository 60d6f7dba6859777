import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { ignoreSecondTap, RoundButton, Text } from '@/design-system';

import { useHeardCountText } from './useHeardCountText';
import { useTour } from './useTour';

const LONG_TITLE_LENGTH = 20;

type PlayerHeaderProps = {
  /** Defaults to the experience's title. */
  title?: string;
  /** Defaults to the count of heard stops. */
  subtitle?: string;
  closeLabel?: string;
  trailing: ReactNode;
};

export function PlayerHeader({
  title,
  subtitle,
  closeLabel,
  trailing,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');
  const experience = useTour((tour) => tour.experience);
  const isRehearsal = useTour((tour) => tour.isRehearsal);
  const heardCountText = useHeardCountText();
  const heading = title ?? experience.title;

  function closeScreen(): void {
    ignoreSecondTap();
    navigateBack();
  }

  return (
    <View className="flex-row items-center gap-1.5 px-gutter py-3">
      <RoundButton icon="chevron-down" label={closeLabel ?? t('minimise')} onPress={closeScreen} />
      <View className="flex-1">
        <Text
          role="heading"
          variant={heading.length > LONG_TITLE_LENGTH ? 'smallStrong' : 'label'}
          numberOfLines={1}
          className="text-center"
        >
          {heading}
        </Text>
        <Text
          variant="caption"
          tone={isRehearsal ? 'accent' : 'secondary'}
          numberOfLines={1}
          className="text-center"
        >
          {isRehearsal ? t('rehearsal') : (subtitle ?? heardCountText)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
