import { findStop } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { BackRedirect } from '@/components/navigation/BackRedirect';
import { Page, PageFooter, RoundButton, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { HeaderFrame } from '../HeaderFrame';
import { describePhoto } from '../stopLabels';
import { usePlayerExperience } from '../usePlayerExperience';
import { ZoomableView, ZOOMED_SCALE } from './ZoomableView';

type PhotoScreenProps = { stopId: string; initialIndex: number };

export function PhotoScreen({ stopId, initialIndex }: PhotoScreenProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { device } = useRuntime().services;
  const stop = findStop(usePlayerExperience()?.stops ?? [], stopId);
  const [index, setIndex] = useState(initialIndex);
  const [scale, setScale] = useState(1);
  const url = stop?.photoUrls[index];
  if (!stop || !url) return <BackRedirect />;

  const photoCount = stop.photoUrls.length;
  const isZoomed = scale > 1;

  function showPhoto(nextIndex: number): void {
    const wrappedIndex = (nextIndex + photoCount) % photoCount;
    setIndex(wrappedIndex);
    setScale(1);
    if (stop) void device.announce(describePhoto(stop, wrappedIndex));
  }

  return (
    <Page>
      <HeaderFrame
        title={stop.title}
        subtitle={t('photos.position', { number: index + 1, total: photoCount })}
        closeLabel={t('common:close')}
        trailing={
          <RoundButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setScale(isZoomed ? 1 : ZOOMED_SCALE)}
          />
        }
      />
      <ZoomableView key={index} scale={scale} onScaleChange={setScale}>
        <MediaPicture
          url={url}
          size="full"
          alt={describePhoto(stop, index)}
          contentFit="contain"
          className="pointer-events-none flex-1"
        />
      </ZoomableView>
      <PageFooter>
        <View className="min-h-16 flex-row items-center gap-3">
          {photoCount > 1 && (
            <RoundButton
              icon="chevron-left"
              label={t('photos.previous')}
              onPress={() => showPhoto(index - 1)}
            />
          )}
          <Text variant="small" tone="secondary" className="flex-1 text-center">
            {stop.photoCaptions[index]}
          </Text>
          {photoCount > 1 && (
            <RoundButton
              icon="chevron-right"
              label={t('photos.next')}
              onPress={() => showPhoto(index + 1)}
            />
          )}
        </View>
      </PageFooter>
    </Page>
  );
}
