import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, RoundButton, sizes, Text, Touchable } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';

export const SKIP_SEC = 15;

type PlayPauseButtonProps = { stopId: string; size?: number };

export function PlayPauseButton({ stopId, size }: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const kind = useTour(({ state }) => state.playback.kind);

  if (kind === 'playing')
    return (
      <RoundButton
        icon="pause"
        label={t('pause')}
        variant="primary"
        size={size}
        onPress={listening.pause}
      />
    );
  return (
    <RoundButton
      icon={kind === 'failed' ? 'refresh-cw' : 'play'}
      label={t(kind === 'failed' ? 'common:retry' : 'play')}
      variant="primary"
      size={size}
      onPress={() => listening.send({ type: 'play', stopId })}
    />
  );
}

type SkipButtonProps = { direction: 1 | -1; size?: number };

export function SkipButton({ direction, size = sizes.target }: SkipButtonProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isForward = direction === 1;
  return (
    <Touchable
      aria-label={t(isForward ? 'skipForward' : 'skipBack')}
      className="items-center justify-center rounded-full bg-line/70"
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
