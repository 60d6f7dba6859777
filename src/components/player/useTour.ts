import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { ActiveTour } from '@/listening/listeningTypes';

/** The tour as it was when `TourScope` mounted. */
export const InitialTourContext = createContext<ActiveTour | null>(null);

/** Selects from the running tour. The component redraws only when the selected value changes. */
export function useTour<Value>(selectValue: (tour: ActiveTour) => Value): Value {
  const initialTour = use(InitialTourContext);
  if (!initialTour) throw new Error('useTour must be called inside TourScope');
  // When a tour ends, selectors run once more before `TourScope` unmounts their components.
  return useStore(useRuntime().listening.store, ({ tour }) => selectValue(tour ?? initialTour));
}
