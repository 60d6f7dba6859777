import { LIMITS } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMedia } from '@/authoring/localDraft';
import { Icon, SectionHeading, Touchable } from '@/design-system';

import { DraftPicture } from '../DraftPicture';
import type { StopScreenProps } from '../editor/DraftGate';
import { PhotoSourceSheet } from '../editor/PhotoSourceSheet';
import { getStopHref } from '../editorRoutes';

/** Tiles shrink, so that all five fit on the narrowest phone. */
const TILE_CLASSES = 'h-[72px] w-[80px] shrink rounded-thumbnail';

export function PhotoStrip({ draft, stop }: Pick<StopScreenProps, 'draft' | 'stop'>): ReactElement {
  const { t } = useTranslation('create');
  const [isPicking, setIsPicking] = useState(false);
  const { max } = LIMITS.photosPerStop;
  const freeCount = max - stop.photoUrls.length;
  return (
    <View className="gap-2">
      <SectionHeading
        title={t('photos.title')}
        detail={t('fraction', { part: stop.photoUrls.length, total: max })}
      />
      <View className="flex-row gap-2">
        {stop.photoUrls.map((mediaId, index) => (
          <Touchable
            key={index}
            aria-label={t('photos.edit', { position: index + 1 })}
            className={TILE_CLASSES}
            onPress={() =>
              router.push(getStopHref(draft.id, stop.id, 'photos', { photoIndex: String(index) }))
            }
          >
            <DraftPicture
              media={findMedia(draft, mediaId)}
              size="small"
              className="flex-1 rounded-thumbnail"
            />
          </Touchable>
        ))}
        {freeCount > 0 && (
          <Touchable
            aria-label={t('photos.add')}
            className={`items-center justify-center border border-dashed border-muted ${TILE_CLASSES}`}
            onPress={() => setIsPicking(true)}
          >
            <Icon name="plus" tone="secondary" />
          </Touchable>
        )}
      </View>
      {isPicking && (
        <PhotoSourceSheet
          title={t('photos.add')}
          draftId={draft.id}
          slot={{ kind: 'photo', stopId: stop.id }}
          maxCount={freeCount}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
