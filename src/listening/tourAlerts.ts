import { findStop, type Experience, type TourEffect } from '@cobbletale/domain';
import { t } from 'i18next';

import type { Alert } from '@/services/alerts';

import type { ListeningDependencies } from './listeningTypes';

type AlertEffect = Extract<TourEffect, { kind: 'alert' }>;

function showAlert({ services, onError }: ListeningDependencies, alert: Alert): void {
  services.alerts.show(alert).catch(onError);
}

/** A screen reader takes no announcement from an app in the background, but reads its notification. */
export function speakText({ services, onError }: ListeningDependencies, text: string): void {
  const { device, alerts } = services;
  if (device.isInForeground()) void device.announce(text);
  else if (device.isScreenReaderEnabled()) alerts.showGuidance(text).catch(onError);
}

/** Buzzes, notifies, chimes and announces. Resolves when a story may start without talking over them. */
export async function alertDetection(
  dependencies: ListeningDependencies,
  experience: Experience,
  { detection, isBehind, isAutoPlaying, isSilent }: AlertEffect,
): Promise<void> {
  const { services, settings, isRecording } = dependencies;
  const { notifyOnArrival, chimeOnArrival } = settings.getState();
  const title = t(`player:alerts.${isBehind ? 'passed' : detection.kind}`, {
    title: findStop(experience.stops, detection.stopId)?.title,
  });
  if (isRecording()) return;

  services.alerts.vibrate();
  if (notifyOnArrival) {
    showAlert(dependencies, {
      title,
      body: experience.title,
      actionLabel: t(isAutoPlaying ? 'player:openPlayer' : 'player:play'),
      target: { experienceId: experience.id, stopId: isAutoPlaying ? undefined : detection.stopId },
    });
  }
  if (chimeOnArrival && !isSilent) await services.audio.playChime();
  await services.device.announce(title);
}

export function alertAudioFailure(dependencies: ListeningDependencies): void {
  dependencies.services.alerts.vibrate();
  speakText(dependencies, `${t('player:audioFailed')}. ${t('player:audioFailedAdvice')}`);
}

export function alertSuspension(dependencies: ListeningDependencies, experience: Experience): void {
  showAlert(dependencies, {
    title: t('player:alerts.suspendedTitle'),
    body: t('player:alerts.suspendedBody', { title: experience.title }),
    actionLabel: t('player:signal.resume'),
    target: { experienceId: experience.id },
  });
}
