import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakePlayers, setAudioModeAsync, setIsAudioActiveAsync } from '../../../test/fakeExpoAudio';
import { createPhoneAudio } from './phoneAudio';

vi.mock('expo-audio', () => import('../../../test/fakeExpoAudio'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const METADATA = { title: 'Stop', artist: 'Walk' };

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  fakePlayers.length = 0;
  Platform.OS = 'ios';
});

function loadStory(startSec = 0) {
  const audio = createPhoneAudio();
  const reportTypes: string[] = [];
  audio.load(
    { uri: 'file:///story.m4a', startSec, metadata: METADATA },
    {
      onReady: () => {},
      onReport: ({ type }) => type !== 'audio_position' && reportTypes.push(type),
    },
  );
  return { audio, reportTypes, player: fakePlayers[0]! };
}

function playStory() {
  const story = loadStory();
  story.audio.play();
  story.player.changeStatus({ isLoaded: true });
  story.player.changeStatus({ currentTime: 1 });
  return story;
}

describe('loading', () => {
  it('pauses, replaces, seeks exactly, sets the rate and only then plays', async () => {
    const { audio, player } = loadStory(90);
    audio.play();
    player.changeStatus({ isLoaded: true });
    await vi.advanceTimersByTimeAsync(0);
    expect(player.calls).toEqual([
      'pause',
      'replace',
      'seekTo 90,0,0',
      'setPlaybackRate 1,high',
      'play',
    ]);
  });

  it("ignores the previous track's late events", () => {
    const { audio, player, reportTypes } = loadStory();
    audio.play();
    player.emitStatus({ isLoaded: true, didJustFinish: true });
    expect({ playing: player.playing, reportTypes }).toEqual({ playing: false, reportTypes: [] });
  });

  it('reports an error once', () => {
    const { audio, player, reportTypes } = loadStory();
    audio.play();
    player.emitStatus({ error: 'Source error' });
    vi.advanceTimersByTime(15_000);
    expect(reportTypes).toEqual(['audio_failed']);
  });

  it('fails after 15 s without a result', () => {
    const { audio, reportTypes } = loadStory();
    audio.play();
    vi.advanceTimersByTime(15_000);
    expect(reportTypes).toEqual(['audio_failed']);
  });

  it('lets a headset start an offered track that took over 15 s to load', () => {
    const { player, reportTypes } = loadStory();
    vi.advanceTimersByTime(20_000);
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ playing: true });
    expect(reportTypes).toEqual(['audio_resumed']);
  });
});

describe('playing', () => {
  it("reports a call's pause and resume, and restores the rate", () => {
    const { player, reportTypes } = playStory();
    player.changeStatus({ playing: false });
    player.changeStatus({ playing: true });
    expect(reportTypes).toEqual(['audio_paused', 'audio_resumed']);
    expect(player.calls.at(-1)).toBe('setPlaybackRate 1,high');
  });

  it('does not report buffering as a pause', () => {
    const { player, reportTypes } = playStory();
    player.playing = false;
    player.emitStatus({ timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
    expect(reportTypes).toEqual([]);
  });

  it("does not report a tick that arrives after the app's own pause as a resume", () => {
    const { audio, player, reportTypes } = playStory();
    audio.pause();
    player.emitStatus({ playing: true });
    expect(reportTypes).toEqual([]);
  });

  it('fails when a stream has stalled for 15 s', () => {
    const { player, reportTypes } = playStory();
    player.playing = false;
    player.emitStatus({ timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
    vi.advanceTimersByTime(15_000);
    expect(reportTypes).toEqual(['audio_failed']);
  });

  it('does not fail when only the status events are late', () => {
    const { reportTypes } = playStory();
    vi.advanceTimersByTime(60_000);
    expect(reportTypes).toEqual([]);
  });

  it('stays silent when a failed stream recovers', () => {
    const { player } = playStory();
    player.emitStatus({ error: 'Source error' });
    player.changeStatus({ playing: true });
    expect(player.playing).toBe(false);
  });
});

describe('finishing', () => {
  it('is not reported as a pause when the last tick precedes the end event', () => {
    const { player, reportTypes } = playStory();
    player.playing = false;
    player.emitStatus({ currentTime: 60, duration: 60 });
    player.emitStatus({ currentTime: 60, duration: 60, didJustFinish: true });
    expect(reportTypes).toEqual(['audio_finished']);
  });

  it("is reported when the end event arrives after the app's own pause", () => {
    const { audio, player, reportTypes } = playStory();
    audio.pause();
    player.emitStatus({ didJustFinish: true });
    expect(reportTypes).toEqual(['audio_finished']);
  });

  it('is reported once', () => {
    const { player, reportTypes } = playStory();
    player.changeStatus({ playing: false, didJustFinish: true });
    player.emitStatus({ didJustFinish: true });
    expect(reportTypes).toEqual(['audio_finished']);
  });
});

describe('when iOS refuses an exclusive session', () => {
  async function playAfterRefusal() {
    const { audio, player } = loadStory();
    vi.spyOn(player, 'play').mockImplementationOnce(() => {
      throw new Error('cannotInterruptOthers');
    });
    player.changeStatus({ isLoaded: true });
    audio.play();
    await vi.advanceTimersByTimeAsync(0);
    return player;
  }

  it('the story plays in a shared one', async () => {
    const player = await playAfterRefusal();
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ interruptionMode: 'duckOthers', shouldPlayInBackground: true }),
    );
    expect(player.playing).toBe(true);
  });

  it('the shared session ends with the story', async () => {
    const player = await playAfterRefusal();
    player.changeStatus({ playing: false, didJustFinish: true });
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ interruptionMode: 'doNotMix' }),
    );
  });
});

describe('the lock screen', () => {
  it('does not treat a story that is still loading as a live stream', async () => {
    const { audio, player } = loadStory();
    await audio.activate(METADATA);
    expect(player.setActiveForLockScreen.mock.lastCall?.[2]).toMatchObject({ isLiveStream: false });
  });

  it("does not keep the chime's media session on Android", async () => {
    Platform.OS = 'android';
    const chimeEnd = createPhoneAudio().playChime();
    const chimePlayer = fakePlayers[1]!;
    chimePlayer.changeStatus({ playing: false, didJustFinish: true });
    await chimeEnd;
    expect(chimePlayer.release).toHaveBeenCalledOnce();
  });

  it.each([
    ['ios', [true]],
    ['android', [true, false, true]],
  ] as const)('over two tours on %s is set to %j', async (os, expected) => {
    Platform.OS = os;
    const { audio, player } = loadStory();
    await audio.activate(METADATA);
    audio.deactivate();
    await audio.activate(METADATA);
    expect(player.setActiveForLockScreen.mock.calls.map(([isActive]) => isActive)).toEqual(
      expected,
    );
  });

  it('cannot restart a story after its tour has ended', () => {
    const { audio, player } = playStory();
    audio.deactivate();
    player.changeStatus({ playing: true });
    expect(player.playing).toBe(false);
  });
});
