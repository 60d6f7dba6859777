import type { Callout } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/design-system';

import { CalloutIcon } from '../reading/CalloutIcon';

const SURFACES = {
  card: 'mt-2.5 gap-3 rounded-card bg-raised py-2 pl-3 pr-2.5',
  pill: 'absolute bottom-2 left-2 min-h-target gap-2 rounded-full bg-ground/90 pl-1 pr-2',
};

type CalloutPreviewProps = {
  callouts: Callout[];
  /** A `pill` lies on the picture and omits the text. */
  variant: keyof typeof SURFACES;
  onPress: () => void;
};

/** A stop's first call-out and the count of its others. */
export function CalloutPreview({
  callouts: [callout, ...otherCallouts],
  variant,
  onPress,
}: CalloutPreviewProps): ReactElement | null {
  const { t } = useTranslation('player');
  if (!callout) return null;
  const kindLabel = t(`callouts.${callout.kind}`);

  return (
    <Touchable
      aria-label={`${t('calloutsTitle')}. ${kindLabel}, ${callout.text}`}
      className={`flex-row items-center border border-line ${SURFACES[variant]}`}
      onPress={onPress}
    >
      <CalloutIcon kind={callout.kind} />
      <View className="shrink grow">
        <Text variant="smallStrong" tone="accent">
          {kindLabel}
        </Text>
        {variant === 'card' && (
          <Text variant="small" numberOfLines={2}>
            {callout.text}
          </Text>
        )}
      </View>
      <View className="flex-row items-center">
        {otherCallouts.length > 0 && (
          <Text variant="caption" tone="secondary">{`+${otherCallouts.length}`}</Text>
        )}
        <Icon name="chevron-right" tone="muted" />
      </View>
    </Touchable>
  );
}
