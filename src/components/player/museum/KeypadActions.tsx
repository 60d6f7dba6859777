import type { Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PageFooter, useIsCompact } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

type KeypadActionsProps = {
  /** The match. Both buttons are disabled without one. */
  stop: Stop | undefined;
  onPlay: (stopId: string) => void;
  onRead: (stopId: string) => void;
};

/** Play and Read. The one that the visitor prefers is the primary button. */
export function KeypadActions({ stop, onPlay, onRead }: KeypadActionsProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const [prefersReading] = useSetting('prefersReading');

  const playAction = {
    icon: 'play',
    shortLabel: t('listen'),
    label: stop ? t('keypad.playNumber', { number: stop.number }) : t('keypad.playStop'),
    openStop: onPlay,
  } as const;
  const readAction = {
    icon: 'file-text',
    shortLabel: t('read'),
    label: stop ? t('keypad.readNumber', { number: stop.number }) : t('keypad.readStop'),
    openStop: onRead,
  } as const;
  const [primary, secondary] = prefersReading ? [readAction, playAction] : [playAction, readAction];

  return (
    <PageFooter className="flex-row">
      <Button
        label={secondary.shortLabel}
        variant="secondary"
        disabled={!stop}
        onPress={() => stop && secondary.openStop(stop.id)}
      />
      <Button
        label={primary.label}
        icon={isCompact ? undefined : primary.icon}
        className="flex-1"
        disabled={!stop}
        onPress={() => stop && primary.openStop(stop.id)}
      />
    </PageFooter>
  );
}
