import {
  matchKeypadEntry,
  normaliseKeypadEntry,
  type KeypadMatch,
  type Stop,
} from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';

const AUTO_START_DELAY_MS = 1000;

type KeypadEntry = {
  entry: string;
  match: KeypadMatch<Stop>;
  changeEntry: (text: string) => void;
  submitEntry: () => void;
};

export function useKeypadEntry(onPlay: (stopId: string) => void): KeypadEntry {
  const { t } = useTranslation('player');
  const { device } = useRuntime().services;
  const isFocused = useIsFocused();
  const stops = useTour(({ experience }) => experience.stops);
  const isSoundExpected = useTour(
    ({ state }) => state.playback.kind !== 'playing' && !state.isReading,
  );
  const [{ entry, match }, setResult] = useState<Pick<KeypadEntry, 'entry' | 'match'>>({
    entry: '',
    match: { kind: 'empty' },
  });

  function showResult(nextEntry: string, nextMatch: KeypadMatch<Stop>): void {
    setResult({ entry: nextEntry, match: nextMatch });
    if (nextMatch.kind === 'missing')
      void device.announce(t('keypad.missingTitle', { number: nextEntry }));
    if (nextMatch.kind === 'found') void device.announce(nextMatch.stop.title);
  }

  function changeEntry(text: string): void {
    const nextEntry = normaliseKeypadEntry(text);
    showResult(nextEntry, matchKeypadEntry(stops, nextEntry));
  }

  function submitEntry(): void {
    if (match.kind === 'found') onPlay(match.stop.id);
    else if (entry) showResult(entry, { kind: 'missing' });
  }

  const startAutomatically = useEffectEvent(() => {
    if (isFocused && isSoundExpected && !device.isScreenReaderEnabled()) submitEntry();
  });

  useEffect(() => {
    if (match.kind !== 'found' || !match.isUnambiguous) return;
    const timer = setTimeout(() => startAutomatically(), AUTO_START_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, [match]);

  return { entry, match, changeEntry, submitEntry };
}
