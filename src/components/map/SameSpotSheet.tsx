import { sortSearchResults, type ExperienceSummary } from '@cobbletale/domain';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame, SheetTitle, sizes } from '@/design-system';

import { openExperience } from '../explore/openExperience';
import { ExperienceRow } from './ExperienceRow';

type SameSpotSheetProps = { members: ExperienceSummary[]; onClose: () => void };

/** Lists the experiences that no zoom level separates, best rated first. */
export function SameSpotSheet({ members, onClose }: SameSpotSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const title = t('sharedStart', { total: members.length });

  function renderMember({ item: experience }: { item: ExperienceSummary }): ReactElement {
    return (
      <View className="px-gutter">
        <ExperienceRow
          experience={experience}
          onPress={() => {
            onClose();
            openExperience(experience.id);
          }}
        />
      </View>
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
