import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { Text, Touchable, type Tone } from '@/design-system';

export const NOW_PLAYING_BAR_HEIGHT = 66;
const MAX_FONT_SCALE = 1.25;

type BarFrameProps = {
  photoUrl: string | null;
  title: string;
  subtitle: string;
  /** Replaces `subtitle` for a screen reader. */
  spokenSubtitle?: string;
  subtitleTone?: Tone;
  /** Replaces the label that says that a press opens the Player. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** The bar's buttons. */
  children?: ReactNode;
};

export function BarFrame({
  photoUrl,
  title,
  subtitle,
  spokenSubtitle = subtitle,
  subtitleTone = 'secondary',
  accessibilityLabel,
  onPress,
  children,
}: BarFrameProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <View
      className="flex-row items-center gap-2 overflow-hidden rounded-card border border-track bg-chip pr-2.5"
      style={{ height: NOW_PLAYING_BAR_HEIGHT }}
    >
      <Touchable
        aria-label={accessibilityLabel ?? `${t('openPlayer')}: ${title}, ${spokenSubtitle}`}
        className="h-full flex-1 flex-row items-center gap-2.5 pl-2.5"
        onPress={onPress}
      >
        <MediaPicture
          url={photoUrl}
          size="small"
          placeholderIcon="headphones"
          className="h-target w-target rounded-xl"
        />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone={subtitleTone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
