import { sortSearchResults, type ExperienceSummary } from '@cobbletale/domain';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, SheetFrame, SheetTitle, sizes, Text, Touchable } from '@/design-system';

import { MediaPicture } from '../common/MediaPicture';
import { openExperience } from '../explore/openExperience';
import { RatingFigure } from '../explore/RatingFigure';
import { joinFacts, useExperienceFacts } from '../explore/useExperienceFacts';

type MemberRowProps = { experience: ExperienceSummary; onPress: () => void };

function MemberRow({ experience, onPress }: MemberRowProps): ReactElement {
  const facts = useExperienceFacts(experience, null);
  return (
    <Touchable
      aria-label={facts.accessibilityLabel}
      className="flex-row items-center gap-3.5 px-gutter py-2"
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
          {joinFacts(facts.type, facts.duration, facts.otherLanguage)}
        </Text>
        <RatingFigure experience={experience} />
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

type SameSpotSheetProps = { members: ExperienceSummary[]; onClose: () => void };

/** Lists the experiences that no zoom level separates, best rated first. */
export function SameSpotSheet({ members, onClose }: SameSpotSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const title = t('sharedStart', { total: members.length });

  function renderMember({ item: experience }: { item: ExperienceSummary }): ReactElement {
    return (
      <MemberRow
        experience={experience}
        onPress={() => {
          onClose();
          openExperience(experience.id);
        }}
      />
    );
  }

  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetFlatList
        data={sortSearchResults(members)}
        renderItem={renderMember}
        ListHeaderComponent={<SheetTitle title={title} onClose={onClose} />}
        contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, sizes.gutter) }}
      />
    </SheetFrame>
  );
}
