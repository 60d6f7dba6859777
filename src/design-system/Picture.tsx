import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';

const FADE_IN_MS = 160;

export type PictureProps = Pick<ViewProps, 'className' | 'style' | 'children'> &
  Pick<ImageProps, 'contentFit' | 'contentPosition' | 'onLoad' | 'onError'> & {
    /** A URI or a bundled asset. Null shows `placeholderIcon`. */
    source: string | number | null;
    /** Omit for a decorative picture. */
    alt?: string;
    placeholderIcon?: IconName;
  };

/** A picture that fills a box sized by `className`, so nothing moves when it loads. */
export function Picture({
  source,
  alt = '',
  placeholderIcon = 'image',
  contentFit = 'cover',
  className = '',
  style,
  children,
  ...imageProps
}: PictureProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      className={`overflow-hidden ${contentFit === 'cover' ? 'bg-chip' : ''} ${className}`}
      style={style}
    >
      <View aria-hidden={alt === ''} className="absolute inset-0 items-center justify-center">
        {source === null ? (
          <Icon name={placeholderIcon} tone="muted" />
        ) : (
          <Image
            source={source}
            accessible={alt !== ''}
            accessibilityLabel={alt}
            recyclingKey={String(source)}
            contentFit={contentFit}
            transition={isMotionReduced ? 0 : FADE_IN_MS}
            style={StyleSheet.absoluteFill}
            {...imageProps}
          />
        )}
      </View>
      {children}
    </View>
  );
}
