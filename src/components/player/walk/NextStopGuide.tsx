import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useIsCompact } from '@/design-system';
import { getDirections } from '@/listening/guidanceText';

import { useStatusLine } from '../useStatusLine';
import { useTour } from '../useTour';
import { SignalAdvice } from './SignalAdvice';
import { usePanelFocus } from './usePanelFocus';

type NextStopGuideProps = { stop: Stop };

export function NextStopGuide({ stop }: NextStopGuideProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const creatorName = useTour(({ experience }) => experience.creatorName);
  const directions = useTour((tour) => getDirections(tour, stop));
  const { text, spokenText, bearingDeg } = useStatusLine(stop);
  const focusRef = usePanelFocus(stop.id);
  const distanceVariant = isCompact ? 'title' : 'page';

  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <View
          className={`items-center justify-center rounded-full bg-chip ${isCompact ? 'h-12 w-12' : 'h-[60px] w-[60px]'}`}
        >
          {bearingDeg === null ? (
            <Icon name="map-pin" size={22} tone="accent" />
          ) : (
            <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
              <Icon name="navigation-2" size={26} tone="accent" isSolid />
            </View>
          )}
        </View>
        <View className="flex-1">
          {/* The focused view leaves out the distance, which changes with every fix. */}
          <View ref={focusRef} accessible accessibilityHint={directions}>
            <Text variant="label" numberOfLines={2}>
              {t('nextStopNamed', { title: stop.title })}
            </Text>
          </View>
          <View accessible role="group" aria-label={spokenText}>
            <Text variant={bearingDeg === null ? 'section' : distanceVariant}>{text}</Text>
          </View>
        </View>
      </View>
      <SignalAdvice />
      {directions ? (
        <View className="flex-row gap-3.5">
          <Icon name="corner-up-right" size={22} tone="secondary" />
          <View className="flex-1 gap-0.5">
            <Text variant={isCompact ? 'small' : 'body'}>{directions}</Text>
            {!isCompact && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {t('directionsFrom', { name: creatorName })}
              </Text>
            )}
          </View>
        </View>
      ) : null}
    </>
  );
}
