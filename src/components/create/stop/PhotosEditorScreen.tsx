import {
  LIMITS,
  listCaptionedPhotos,
  toPhotoFields,
  type CaptionedPhoto,
} from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMedia } from '@/authoring/localDraft';
import { ConfirmSheet, RoundButton, TextField } from '@/design-system';

import { DraftPicture } from '../DraftPicture';
import type { StopScreenProps } from '../editor/DraftGate';
import { useEditorBack } from '../editor/useEditorBack';
import { StopSubpage } from './StopSubpage';

export function PhotosEditorScreen({ draft, stop, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const navigateBack = useEditorBack();
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const photos = listCaptionedPhotos(stop);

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
    <StopSubpage draft={draft} title={t('photos.title')} introduction={t('photos.introduction')}>
      {photos.map((photo, index) => {
        const media = findMedia(draft, photo.reference);
        const position = index + 1;
        return (
          <View key={index} className="gap-2.5">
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
