import type { ExperienceSummary } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/design-system';

import { MediaPicture } from '../common/MediaPicture';
import { RatingFigure } from '../explore/RatingFigure';
import { joinFacts, useExperienceFacts } from '../explore/useExperienceFacts';

type ExperienceRowProps = {
  experience: ExperienceSummary;
  isCityShown?: boolean;
  onPress: () => void;
};

export function ExperienceRow({
  experience,
  isCityShown = false,
  onPress,
}: ExperienceRowProps): ReactElement {
  const facts = useExperienceFacts(experience, null);
  return (
    <Touchable
      aria-label={facts.accessibilityLabel}
      className="flex-row items-center gap-3.5 py-2"
      onPress={onPress}
    >
      <MediaPicture
        url={experience.coverUrl}
        size="small"
        className="h-[68px] w-[68px] rounded-thumbnail"
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {experience.title}
        </Text>
        <Text variant="small" tone="secondary">
          {joinFacts(
            facts.type,
            facts.duration,
            isCityShown ? experience.city : '',
            facts.otherLanguage,
          )}
        </Text>
        <RatingFigure experience={experience} />
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
