import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import { InitialTourContext } from './useTour';

type InitialTourProviderProps = { children: ReactNode };

function InitialTourProvider({ children }: InitialTourProviderProps): ReactElement {
  const [initialTour] = useState(useRuntime().listening.store.getState().tour);
  return <InitialTourContext value={initialTour}>{children}</InitialTourContext>;
}

type TourScopeProps = { fallback: ReactNode; children: ReactNode };

/** Renders `children`, which may call `useTour`, while a tour runs, and `fallback` otherwise. */
export function TourScope({ fallback, children }: TourScopeProps): ReactNode {
  const experienceId = useStore(useRuntime().listening.store, ({ tour }) => tour?.experience.id);
  if (!experienceId) return fallback;
  return <InitialTourProvider key={experienceId}>{children}</InitialTourProvider>;
}
