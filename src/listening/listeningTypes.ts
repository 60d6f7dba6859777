import type { Experience, Progress, Signal, Stop, TourState } from '@cobbletale/domain';

import type { Formatters } from '@/i18n/formatters';
import type { Services } from '@/services/services';
import type { ProgressStore } from '@/store/progressStore';
import type { RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';
import type { SettingsStore } from '@/store/settingsStore';

export type ActiveTour = {
  experience: Experience;
  /** A creator trying a draft. Nothing is saved or counted. */
  isRehearsal: boolean;
  state: TourState;
  signal: Signal;
  isAudioLoading: boolean;
};

/** A tour that has just ended with at least one stop heard. */
export type Recap = { experience: Experience; progress: Progress; isRehearsal: boolean };

export type ListeningState = { tour: ActiveTour | null; recap: Recap | null };

export type TourMode = 'continue' | 'restart' | 'rehearsal';
export type TourOptions = {
  stopId?: string;
  mode?: TourMode;
  /** Starts the tour without sound, for a listener who will read `stopId`. */
  isReading?: boolean;
};

export type ListeningDependencies = {
  services: Pick<Services, 'audio' | 'alerts' | 'location' | 'device'>;
  storage: RecordStorage;
  session: SessionStore;
  settings: SettingsStore;
  progress: ProgressStore;
  offline: {
    resolveMediaUri: (url: string) => string;
    retainExperience: (experience: Experience) => () => void;
    prefetchStop: (experience: Experience, stop: Stop) => void;
  };
  getFormatters: () => Formatters;
  /** True while the microphone records, when no tour sound may start by itself. */
  isRecording: () => boolean;
  /** Receives the failures of system calls that a tour can continue without. */
  onError: (error: unknown) => void;
};
