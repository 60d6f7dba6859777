import {
  matchKeypadEntry,
  normaliseKeypadEntry,
  type KeypadMatch,
  type Stop,
} from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';

import { openTranscript } from '../playerNavigation';
import { useTour } from '../useTour';

const AUTO_START_DELAY_MS = 1000;
/** A digit that follows a missing number by this long is a new attempt. */
const NEW_ATTEMPT_DELAY_MS = 1000;

type KeypadEntry = {
  entry: string;
  match: KeypadMatch<Stop>;
  changeEntry: (text: string) => void;
  submitEntry: () => void;
  readStop: (stopId: string) => void;
  /** Reads or plays the stop, by the `prefersReading` setting. */
  openStop: (stopId: string) => void;
};

export function useKeypadEntry(onPlay: (stopId: string) => void): KeypadEntry {
  const { t } = useTranslation('player');
  const { device } = useRuntime().services;
  const isFocused = useIsFocused();
  const stops = useTour(({ experience }) => experience.stops);
  const [prefersReading] = useSetting('prefersReading');
  const canOpenAutomatically = useTour(
    ({ state }) => state.playback.kind !== 'playing' && (prefersReading || !state.isReading),
  );
  const [{ entry, match }, setResult] = useState<Pick<KeypadEntry, 'entry' | 'match'>>({
    entry: '',
    match: { kind: 'empty' },
  });
  const shownAtMs = useRef(0);

  function showResult(nextEntry: string, nextMatch: KeypadMatch<Stop>): void {
    shownAtMs.current = Date.now();
    setResult({ entry: nextEntry, match: nextMatch });
    if (nextMatch.kind === 'missing')
      void device.announce(t('keypad.missingTitle', { number: nextEntry }));
    if (nextMatch.kind === 'found') void device.announce(nextMatch.stop.title);
  }

  function isNewAttempt(addedDigits: string): boolean {
    const { kind } = matchKeypadEntry(stops, addedDigits);
    return (
      match.kind === 'missing' &&
      Date.now() - shownAtMs.current >= NEW_ATTEMPT_DELAY_MS &&
      (kind === 'found' || kind === 'incomplete')
    );
  }

  function changeEntry(text: string): void {
    const addedDigits = normaliseKeypadEntry(text.slice(entry.length));
    const nextEntry = isNewAttempt(addedDigits) ? addedDigits : normaliseKeypadEntry(text);
    showResult(nextEntry, matchKeypadEntry(stops, nextEntry));
  }

  function readStop(stopId: string): void {
    changeEntry('');
    openTranscript(stopId);
  }

  const openStop = prefersReading ? readStop : onPlay;

  function submitEntry(): void {
    if (match.kind === 'found') openStop(match.stop.id);
    else if (entry) showResult(entry, { kind: 'missing' });
  }

  const startAutomatically = useEffectEvent(() => {
    if (isFocused && canOpenAutomatically && !device.isScreenReaderEnabled()) submitEntry();
  });

  useEffect(() => {
    if (match.kind !== 'found' || !match.isUnambiguous) return;
    const timer = setTimeout(() => startAutomatically(), AUTO_START_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, [match]);

  return { entry, match, changeEntry, submitEntry, readStop, openStop };
}
