import type { Experience } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TYPE_ICONS } from '@/components/common/typeIcons';
import { Avatar, Badge, Icon, Text, Touchable, useIsCompact } from '@/design-system';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { formatLanguageName } from '@/i18n/formatters';

const LONG_TITLE_LENGTH = 44;
const COLLAPSED_DESCRIPTION_LENGTH = 130;

type DescriptionProps = { text: string };

function Description({ text }: DescriptionProps): ReactElement {
  const { t } = useTranslation('experience');
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= COLLAPSED_DESCRIPTION_LENGTH) return <Text tone="secondary">{text}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text tone="secondary" numberOfLines={isExpanded ? undefined : 2}>
        {isExpanded ? text : text.replace(/\s+/g, ' ')}
      </Text>
      <Text variant="smallStrong" tone="accent">
        {t(isExpanded ? 'readLess' : 'readMore')}
      </Text>
    </Touchable>
  );
}

type ExperienceHeadingProps = { experience: Experience };

export function ExperienceHeading({ experience }: ExperienceHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { type, title, description, official, exclusive, creatorName, language } = experience;
  const avatarUri = usePhotoUri(experience.creatorAvatarUrl, 'small');

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={t(`types.${type}`)} icon={TYPE_ICONS[type]} />
        {official && <Badge label={t('official')} icon="check-circle" tone="info" />}
        {exclusive && <Badge label={t('exclusive')} icon="award" tone="exclusive" />}
      </View>
      <Text
        role="heading"
        variant={isCompact || title.length > LONG_TITLE_LENGTH ? 'title' : 'page'}
      >
        {title}
      </Text>
      {description ? <Description text={description} /> : null}
      <View className="mt-1 flex-row items-center gap-2">
        <Avatar name={creatorName} url={avatarUri} size={32} tone={official ? 'info' : 'primary'} />
        <Text variant="smallStrong" numberOfLines={2} className="flex-1">
          {creatorName}
        </Text>
        <Icon name="globe" size={16} tone="secondary" />
        <Text variant="small" tone="secondary">
          {formatLanguageName(language)}
        </Text>
      </View>
    </View>
  );
}
