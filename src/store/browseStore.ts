import type { Place, SearchFilters } from '@cobbletale/domain';
import { create } from 'zustand';

export type BrowseFilters = Omit<SearchFilters, 'query'>;

type BrowseState = {
  filters: BrowseFilters;
  /** Takes the place of the listener's position, for planning ahead. */
  city: Place | null;
  updateFilters: (changes: BrowseFilters) => void;
  clearFilters: () => void;
  setCity: (city: Place | null) => void;
};

/** What Explore and the Map tab share. It is not persisted: each launch starts with what is near. */
export const useBrowseStore = create<BrowseState>((setState) => ({
  filters: {},
  city: null,
  updateFilters: (changes) => setState(({ filters }) => ({ filters: { ...filters, ...changes } })),
  clearFilters: () => setState({ filters: {} }),
  setCity: (city) => setState({ city }),
}));

export function countActiveFilters(filters: SearchFilters): number {
  return Object.values(filters).filter((value) => value !== undefined && value !== '').length;
}
