import type { Stop } from '@cobbletale/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { Text, useIsCompact } from '@/design-system';

import { openPhoto } from '../playerNavigation';
import { ReadingText } from '../reading/ReadingText';
import { describePhoto } from '../stopLabels';

type PhotoPagerProps = {
  stop: Stop;
  /** Shown when the stop has no photo. */
  fallbackUrl: string;
  /** Gives the picture a fixed aspect ratio, and shows captions whole at the reading size. */
  isInArticle?: boolean;
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** Takes the height that is left over, unless `isInArticle`. */
export function PhotoPager({
  stop,
  fallbackUrl,
  isInArticle = false,
  children,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const [{ width, height }, setSize] = useState({ width: 1, height: 0 });
  const [index, setIndex] = useState(0);
  const { photoUrls, photoCaptions } = stop;
  const hasSeveral = photoUrls.length > 1;

  if (photoUrls.length === 0)
    return (
      <MediaPicture
        url={fallbackUrl}
        size="full"
        placeholderIcon="headphones"
        className="min-h-28 flex-1 rounded-card"
      >
        {children}
      </MediaPicture>
    );
  return (
    <View className={`gap-1.5 ${isInArticle ? '' : 'grow'}`}>
      <View
        className={`overflow-hidden rounded-card bg-chip ${isInArticle ? 'aspect-[4/3]' : 'min-h-28 flex-1'}`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          className="absolute inset-0"
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photoUrls.map((url, photoIndex) => (
            <Pressable
              key={photoIndex}
              role="button"
              aria-label={t('photos.enlarge', { description: describePhoto(stop, photoIndex) })}
              style={{ width, height }}
              onPress={() => openPhoto(stop.id, photoIndex)}
            >
              <MediaPicture
                url={url}
                size="full"
                alt={describePhoto(stop, photoIndex)}
                className="flex-1"
              />
            </Pressable>
          ))}
        </ScrollView>
        {hasSeveral && (
          <View
            aria-hidden
            className="pointer-events-none absolute right-3 top-3 rounded-full bg-ground/80 px-2.5 py-1"
          >
            <Text variant="caption">
              {t('photos.position', { number: index + 1, total: photoUrls.length })}
            </Text>
          </View>
        )}
        {children}
      </View>
      {(hasSeveral || Boolean(photoCaptions[0])) && (
        <View
          aria-hidden
          className={`flex-row items-center gap-1 ${isCompact ? 'min-h-5' : 'min-h-10'}`}
        >
          {isInArticle ? (
            <ReadingText variant="small" tone="secondary" className="mr-2 flex-1">
              {photoCaptions[index]}
            </ReadingText>
          ) : (
            <Text
              variant="small"
              tone="secondary"
              numberOfLines={isCompact ? 1 : 2}
              className="mr-2 flex-1"
            >
              {photoCaptions[index]}
            </Text>
          )}
          {hasSeveral &&
            photoUrls.map((_url, dotIndex) => (
              <View
                key={dotIndex}
                className={`h-1.5 rounded-full ${dotIndex === index ? 'w-4 bg-accent' : 'w-1.5 bg-muted'}`}
              />
            ))}
        </View>
      )}
    </View>
  );
}
