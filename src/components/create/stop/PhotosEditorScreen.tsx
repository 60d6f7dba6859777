import {
  LIMITS,
  listCaptionedPhotos,
  toPhotoFields,
  type CaptionedPhoto,
} from '@cobbletale/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { findMedia } from '@/authoring/localDraft';
import { ConfirmSheet, RoundButton, TextField } from '@/design-system';

import { DraftPicture } from '../DraftPicture';
import type { StopScreenProps } from '../editor/DraftGate';
import { useEditorBack } from '../editor/useEditorBack';
import type { PageTarget } from '../editorRoutes';
import { StopSubpage } from './StopSubpage';

export function PhotosEditorScreen({ draft, stop, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const navigateBack = useEditorBack();
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const photos = listCaptionedPhotos(stop);
  const targetIndex = Number(useLocalSearchParams<PageTarget>().photoIndex);
  const scrollRef = useRef<ScrollView>(null);
  const [targetOffset, setTargetOffset] = useState<number | null>(null);

  useEffect(() => {
    if (targetOffset !== null) scrollRef.current?.scrollTo({ y: targetOffset, animated: false });
  }, [targetOffset]);

  /** The first photo is in view already, below the introduction. */
  function recordPhotoOffset(index: number, offset: number): void {
    if (index === targetIndex && index > 0 && targetOffset === null) setTargetOffset(offset);
  }

  function changeCaption(photo: CaptionedPhoto, caption: string): void {
    onChange(
      toPhotoFields(photos.map((other) => (other === photo ? { ...photo, caption } : other))),
    );
  }

  function moveEarlier(photo: CaptionedPhoto, index: number): void {
    const others = photos.filter((other) => other !== photo);
    onChange(toPhotoFields([...others.slice(0, index - 1), photo, ...others.slice(index - 1)]));
  }

  function confirmRemoval(): void {
    setRemovalIndex(null);
    onChange(toPhotoFields(photos.filter((_, index) => index !== removalIndex)));
    if (photos.length === 1) navigateBack();
  }

  return (
    <StopSubpage
      scrollRef={scrollRef}
      draft={draft}
      title={t('photos.title')}
      introduction={t('photos.introduction')}
    >
      {photos.map((photo, index) => {
        const media = findMedia(draft, photo.reference);
        const position = index + 1;
        return (
          <View
            key={index}
            className="gap-2.5"
            onLayout={({ nativeEvent }) => recordPhotoOffset(index, nativeEvent.layout.y)}
          >
            <DraftPicture
              media={media}
              size="full"
              className="h-[170px] flex-row justify-end gap-2 rounded-card p-2.5"
            >
              {index > 0 && (
                <RoundButton
                  icon="arrow-up"
                  variant="overlay"
                  label={t('photos.moveEarlier', { position })}
                  onPress={() => moveEarlier(photo, index)}
                />
              )}
              <RoundButton
                icon="trash-2"
                variant="overlay"
                label={t('photos.remove', { position })}
                onPress={() => setRemovalIndex(index)}
              />
            </DraftPicture>
            <TextField
              label={t('photos.caption', { position })}
              hint={media?.url ? undefined : t('photos.notChecked')}
              value={photo.caption}
              characterLimit={LIMITS.caption.max}
              onChangeText={(caption) => changeCaption(photo, caption)}
            />
          </View>
        );
      })}
      {removalIndex !== null && (
        <ConfirmSheet
          isDestructive
          title={t('photos.removeQuestion')}
          description={t('photos.removeBody')}
          confirmLabel={t('remove')}
          onConfirm={confirmRemoval}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </StopSubpage>
  );
}
