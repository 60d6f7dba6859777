import type { ExperienceSummary } from '@cobbletale/domain';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SearchOrigin } from '@/api/searchQueries';
import { Badge, Scrim, Text, Touchable, useIsCompact } from '@/design-system';

import { MediaPicture } from '../common/MediaPicture';
import { openExperience } from './openExperience';
import { RatingFigure } from './RatingFigure';
import { joinFacts, useExperienceFacts } from './useExperienceFacts';

function CoverBadge(props: ComponentProps<typeof Badge>): ReactElement {
  return (
    <View className="max-w-full overflow-hidden rounded-full bg-ground">
      <Badge {...props} />
    </View>
  );
}

type ExperienceCardProps = { experience: ExperienceSummary; origin: SearchOrigin | null };

export const ExperienceCard = memo(function ExperienceCard({
  experience,
  origin,
}: ExperienceCardProps): ReactElement {
  const { t } = useTranslation();
  const facts = useExperienceFacts(experience, origin);
  const isCompact = useIsCompact();

  return (
    <Touchable
      testID="experience-card"
      aria-label={facts.accessibilityLabel}
      className={`mb-3 justify-between overflow-hidden rounded-card border border-line ${isCompact ? 'min-h-44' : 'min-h-56'}`}
      onPress={() => openExperience(experience.id)}
    >
      <MediaPicture url={experience.coverUrl} size="small" className="absolute inset-0" />
      <View className="flex-row flex-wrap gap-1.5 px-3 pt-3">
        {facts.finished !== '' && <CoverBadge icon="flag" tone="success" label={facts.finished} />}
        {facts.farCity !== '' && <CoverBadge icon="map-pin" label={facts.farCity} />}
        {experience.official && (
          <CoverBadge icon="check-circle" tone="info" label={t('official')} />
        )}
        {experience.exclusive && (
          <CoverBadge icon="award" tone="exclusive" label={t('exclusive')} />
        )}
        {facts.otherLanguage !== '' && <CoverBadge icon="globe" label={facts.otherLanguage} />}
      </View>
      <View className="gap-0.5 px-3.5 pb-3 pt-16">
        <Scrim edge="bottom" height="100%" opacity={1} />
        <View className="flex-row items-end gap-3">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {experience.title}
          </Text>
          <RatingFigure experience={experience} />
        </View>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {joinFacts(facts.type, facts.duration, facts.location)}
        </Text>
      </View>
    </Touchable>
  );
});
