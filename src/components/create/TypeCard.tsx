import type { ExperienceType } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Picture, Text, Touchable } from '@/design-system';

import arrivePicture from '../../../assets/onboarding/arrive.webp';
import museumPicture from '../../../assets/onboarding/museum.webp';
import recordPicture from '../../../assets/onboarding/record.webp';

/** `top` selects the band of each portrait picture that shows its subject. */
const PICTURES = {
  route: { source: recordPicture, top: '72%' },
  guided_tour: { source: arrivePicture, top: '64%' },
  museum_guide: { source: museumPicture, top: '28%' },
} as const;

type TypeCardProps = { type: ExperienceType; onPress: () => void };

export function TypeCard({ type, onPress }: TypeCardProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { source, top } = PICTURES[type];
  return (
    <Touchable
      className="overflow-hidden rounded-card border border-line bg-raised"
      onPress={onPress}
    >
      <Picture source={source} contentPosition={{ top, left: '50%' }} style={{ aspectRatio: 3 }} />
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-3">
        <View className="flex-1">
          <Text variant="heading">{t(`common:types.${type}`)}</Text>
          <Text variant="small" tone="secondary">
            {t(`typeHints.${type}`)}
          </Text>
        </View>
        <Icon name="chevron-right" tone="accent" />
      </View>
    </Touchable>
  );
}
