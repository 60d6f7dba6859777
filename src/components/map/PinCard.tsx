import type { ExperienceSummary } from '@cobbletale/domain';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SearchOrigin } from '@/api/searchQueries';
import {
  Icon,
  Text,
  Touchable,
  useBackButton,
  useIsCompact,
  useScreenReaderFocus,
} from '@/design-system';

import { MediaPicture } from '../common/MediaPicture';
import { openExperience } from '../explore/openExperience';
import { RatingFigure } from '../explore/RatingFigure';
import { joinFacts, useExperienceFacts } from '../explore/useExperienceFacts';

const ANIMATION = { duration: 200 };

type PinCardProps = {
  experience: ExperienceSummary;
  origin: SearchOrigin | null;
  bottomInset: number;
  onHeightChange: (height: number) => void;
  onClose: () => void;
};

/** The selected pin's experience. It floats above the tab bar, and leaves the map usable. */
export function PinCard({
  experience,
  origin,
  bottomInset,
  onHeightChange,
  onClose,
}: PinCardProps): ReactElement {
  const facts = useExperienceFacts(experience, origin);
  const isCompact = useIsCompact();
  const cardRef = useScreenReaderFocus<View>(experience.id);
  useBackButton(onClose, useIsFocused());

  return (
    <BottomSheet
      detached
      enablePanDownToClose
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      bottomInset={bottomInset}
      animationConfigs={ANIMATION}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}
    >
      <BottomSheetView onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        <View
          collapsable={false}
          className="mx-gutter rounded-card border border-line bg-raised"
          onAccessibilityEscape={onClose}
        >
          <Touchable
            ref={cardRef}
            testID="pin-card"
            aria-label={facts.accessibilityLabel}
            className="flex-row gap-3 p-2.5"
            onPress={() => openExperience(experience.id)}
          >
            <MediaPicture
              url={experience.coverUrl}
              size="small"
              className={`rounded-thumbnail ${isCompact ? 'w-16' : 'min-h-[104px] w-[104px]'}`}
            />
            <View className="flex-1 justify-center gap-0.5">
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {joinFacts(facts.type, experience.creatorName)}
              </Text>
              <Text variant="heading" numberOfLines={isCompact ? 1 : 2}>
                {experience.title}
              </Text>
              <Text variant="small" tone="secondary" numberOfLines={2}>
                {joinFacts(facts.duration, facts.location)}
              </Text>
              <View className="flex-row items-center justify-between gap-1">
                <RatingFigure experience={experience} />
                <View className="h-8 w-8 items-center justify-center rounded-full bg-accent">
                  <Icon name="arrow-right" tone="accent-ink" />
                </View>
              </View>
            </View>
          </Touchable>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
