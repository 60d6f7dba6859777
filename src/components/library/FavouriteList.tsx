import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import { FavouriteRow } from './FavouriteRow';
import { LibraryList } from './LibraryList';

export function FavouriteList(): ReactElement {
  const favourites = Object.values(useStore(useRuntime().offline.favourites.store));
  favourites.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return (
    <LibraryList
      tab="favourites"
      items={favourites}
      getKey={({ summary }) => summary.id}
      renderRow={(favourite) => <FavouriteRow favourite={favourite} />}
    />
  );
}
