import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderFrame } from './HeaderFrame';
import { useHeardCountText } from './useHeardCountText';
import { useTour } from './useTour';

type PlayerHeaderProps = {
  /** Defaults to the count of heard stops. */
  subtitle?: string;
  trailing: ReactNode;
};

export function PlayerHeader({ subtitle, trailing }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');
  const title = useTour(({ experience }) => experience.title);
  const isRehearsal = useTour((tour) => tour.isRehearsal);
  const heardCountText = useHeardCountText();

  // The editor ends a rehearsal when the Player closes.
  return isRehearsal ? (
    <HeaderFrame
      title={title}
      subtitle={t('rehearsal')}
      subtitleTone="accent"
      closeLabel={t('endRehearsal')}
      closeIcon="x"
      trailing={trailing}
    />
  ) : (
    <HeaderFrame
      title={title}
      subtitle={subtitle ?? heardCountText}
      closeLabel={t('minimise')}
      trailing={trailing}
    />
  );
}
