import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Icon, RoundButton, sizes, Text, Touchable, type IconName } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';
import { useStoryRetry } from './useStoryRetry';

export const SKIP_SEC = 15;

type PlayPauseButtonProps = { stopId: string; size?: number; ref?: Ref<View> };

export function PlayPauseButton({ stopId, ...props }: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const kind = useTour(({ state }) => state.playback.kind);
  const retryStory = useStoryRetry(stopId);

  function renderButton(icon: IconName, label: string, onPress: () => void): ReactElement {
    return <RoundButton icon={icon} label={label} variant="primary" onPress={onPress} {...props} />;
  }

  if (kind === 'playing') return renderButton('pause', t('pause'), listening.pause);
  if (kind === 'failed') return renderButton('refresh-cw', t('common:retry'), retryStory);
  return renderButton('play', t('play'), () => listening.send({ type: 'play', stopId }));
}

type SkipButtonProps = { direction: 1 | -1; size?: number };

export function SkipButton({ direction, size = sizes.target }: SkipButtonProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isForward = direction === 1;
  return (
    <Touchable
      aria-label={t(isForward ? 'skipForward' : 'skipBack')}
      className="items-center justify-center rounded-full bg-track/60"
      style={{ width: size, height: size }}
      onPress={() => listening.send({ type: 'skip', offsetSec: direction * SKIP_SEC })}
    >
      {size > sizes.target && (
        <Icon name={isForward ? 'rotate-cw' : 'rotate-ccw'} size={size / 3} />
      )}
      <Text
        variant="smallStrong"
        allowFontScaling={false}
      >{`${isForward ? '+' : '−'}${SKIP_SEC}`}</Text>
    </Touchable>
  );
}
