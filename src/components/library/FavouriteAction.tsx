import type { Experience } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CaptionedAction, Icon } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

type FavouriteActionProps = { experience: Experience };

export function FavouriteAction({ experience }: FavouriteActionProps): ReactElement {
  const { t } = useTranslation('library');
  const { favourites } = useRuntime().offline;
  const isFavourite = useStore(favourites.store, (records) => experience.id in records);
  return (
    <CaptionedAction
      role="switch"
      aria-checked={isFavourite}
      label={t('favourites.action')}
      isActive={isFavourite}
      onPress={() => favourites.setFavourite(experience, !isFavourite)}
    >
      <Icon name="heart" isSolid={isFavourite} tone={isFavourite ? 'accent' : 'primary'} />
    </CaptionedAction>
  );
}
