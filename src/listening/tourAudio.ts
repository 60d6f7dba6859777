import {
  findStop,
  getThumbnailUrl,
  type AudioTarget,
  type Experience,
  type Stop,
  type TourEvent,
} from '@cobbletale/domain';

import type { AudioMetadata } from '@/services/audio';

import type { ListeningDependencies } from './listeningTypes';

export type TourAudio = {
  setTarget: (target: AudioTarget, startSec: number) => void;
  clearTarget: () => void;
  seek: (stopId: string, positionSec: number) => void;
  /** Makes the next `setTarget` load at once but start sound only after `prelude`. */
  delayNextPlay: (prelude: Promise<void>) => void;
  close: () => void;
};

type TourAudioCallbacks = {
  dispatch: (event: TourEvent) => void;
  onLoadingChange: (isLoading: boolean) => void;
};

/** Keeps the audio service on the stop that the listening rules name. */
export function openTourAudio(
  { services: { audio }, settings, offline, onError }: ListeningDependencies,
  experience: Experience,
  { dispatch, onLoadingChange }: TourAudioCallbacks,
): TourAudio {
  let target: AudioTarget | null = null;
  /** Null when the player holds nothing that can resume: no track, a failed one or a finished one. */
  let loadedStopId: string | null = null;
  let nextPrelude: Promise<void> | null = null;

  function getMetadata(stop?: Stop): AudioMetadata {
    const photoUrl = stop?.photoUrls[0] ?? experience.coverUrl;
    return {
      title: stop?.title ?? experience.title,
      artist: stop ? experience.title : experience.creatorName,
      artworkUrl: photoUrl ? offline.resolveMediaUri(getThumbnailUrl(photoUrl)) : undefined,
    };
  }

  function loadStop(stop: Stop, startSec: number): void {
    loadedStopId = stop.id;
    audio.load(
      { uri: offline.resolveMediaUri(stop.audioUrl), startSec, metadata: getMetadata(stop) },
      {
        onReady: () => onLoadingChange(false),
        onReport(report) {
          if (report.type === 'audio_failed' || report.type === 'audio_finished')
            loadedStopId = null;
          dispatch({ ...report, stopId: stop.id });
        },
      },
    );
    onLoadingChange(true);
  }

  async function playAfter(prelude: Promise<void>, expectedTarget: AudioTarget): Promise<void> {
    await prelude;
    if (target === expectedTarget) audio.play();
  }

  audio.activate(getMetadata()).catch(onError);
  audio.setRate(settings.getState().playbackRate);
  const unsubscribeSettings = settings.subscribe((current, previous) => {
    if (current.playbackRate !== previous.playbackRate) audio.setRate(current.playbackRate);
    if (current.familyMode && !previous.familyMode) audio.preferLoudspeaker();
  });

  return {
    setTarget(nextTarget, startSec) {
      const stop = findStop(experience.stops, nextTarget.stopId);
      if (!stop) return;
      target = nextTarget;
      if (loadedStopId !== stop.id) loadStop(stop, startSec);
      if (!target.isPlaying) audio.pause();
      else if (nextPrelude) void playAfter(nextPrelude, target);
      else audio.play();
      nextPrelude = null;
    },
    clearTarget() {
      target = null;
      loadedStopId = null;
      audio.pause();
    },
    seek(stopId, positionSec) {
      if (stopId === loadedStopId) audio.seek(positionSec);
    },
    delayNextPlay(prelude) {
      nextPrelude = prelude;
    },
    close() {
      target = null;
      unsubscribeSettings();
      audio.deactivate();
    },
  };
}
