import { createEmptyProgress, getNextStopId, type User } from '@cobbletale/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { flushPromises, resetTestPhone, startTour, WALK } from './test/testTour';

vi.mock('expo-audio', () => import('../../test/fakeExpoAudio'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(resetTestPhone);

describe('an arrival', () => {
  it('chimes, vibrates and notifies', async () => {
    const { standAt, chime, services } = await startTour();
    standAt(0);
    expect(chime.playing).toBe(true);
    expect(services.alerts.vibrate).toHaveBeenCalledOnce();
    expect(services.alerts.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'You’ve arrived at Stop 0', actionLabel: 'Play' }),
    );
  });

  it('auto-plays only after the chime and the announcement', async () => {
    const { standAt, chime, player, services } = await startTour({ settings: { autoPlay: true } });
    standAt(0);
    player.changeStatus({ isLoaded: true });
    await flushPromises();
    expect(player.playing).toBe(false);

    chime.changeStatus({ playing: false, didJustFinish: true });
    await flushPromises();
    expect(services.device.announce).toHaveBeenLastCalledWith('You’ve arrived at Stop 0');
    expect(player.playing).toBe(true);
  });

  it('that auto-plays posts a notification that cannot replay the stop', async () => {
    const { standAt, services } = await startTour({ settings: { autoPlay: true } });
    standAt(0);
    expect(services.alerts.show).toHaveBeenCalledWith(
      expect.objectContaining({ target: { experienceId: WALK.id } }),
    );
  });

  it('is accepted by Play on the lock screen', async () => {
    const { standAt, player, listening } = await startTour();
    standAt(0);
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ playing: true });
    expect(listening.store.getState().tour?.state).toMatchObject({
      offer: null,
      playback: { kind: 'playing', stopId: 'stop0' },
    });
  });

  it('loses its notification once it is answered', async () => {
    const { standAt, listening, services } = await startTour();
    standAt(0);
    expect(services.alerts.dismiss).not.toHaveBeenCalled();
    listening.send({ type: 'dismiss_offer' });
    expect(services.alerts.dismiss).toHaveBeenCalledOnce();
  });

  it('makes no sound while the microphone records', async () => {
    const { standAt, phone, chime, listening } = await startTour({ settings: { autoPlay: true } });
    phone.isRecording = true;
    standAt(0);
    expect(chime.playing).toBe(false);
    expect(listening.store.getState().tour?.state.playback.kind).toBe('idle');
  });
});

describe('playback', () => {
  it('ends on the last of ten fast taps', async () => {
    const { listening, player } = await startTour();
    for (const stop of WALK.stops) listening.send({ type: 'play', stopId: stop.id });
    player.changeStatus({ isLoaded: true });
    expect(player).toMatchObject({ uri: 'audio9', playing: true });
    expect(player.calls.filter((call) => call === 'play')).toHaveLength(1);
  });

  it('starts its sound before screens are told to draw the story', async () => {
    const { listening, player } = await startTour();
    const soundStates: boolean[] = [];
    listening.store.subscribe(() => soundStates.push(player.playing));
    listening.send({ type: 'play', stopId: 'stop0' });
    player.changeStatus({ isLoaded: true });
    expect(soundStates).toEqual([true]);
  });

  it('is shown as loading when the audio is slow', async () => {
    const { listening } = await startTour({ stopId: 'stop0' });
    await vi.advanceTimersByTimeAsync(150);
    expect(listening.store.getState().tour?.isAudioLoading).toBe(true);
  });

  it('is not resumed by Continue for a museum visitor who reads', async () => {
    const experience = { ...WALK, type: 'museum_guide' } as const;
    const { listening } = await startTour({
      experience,
      stopId: 'stop0',
      settings: { prefersReading: true },
    });
    listening.closeTour();
    await listening.startTour(experience);
    expect(listening.store.getState().tour?.state.playback.kind).toBe('idle');
  });

  it('prefetches the next stop once the story plays', async () => {
    const { player, offline } = await startTour({ stopId: 'stop3' });
    player.changeStatus({ isLoaded: true });
    player.changeStatus({ currentTime: 0.5 });
    expect(offline.prefetchStop).toHaveBeenLastCalledWith(WALK, WALK.stops[4]);
  });
});

describe('location', () => {
  it('is not requested for a museum guide', async () => {
    const { services, phone } = await startTour({ experience: { ...WALK, type: 'museum_guide' } });
    expect(services.location.requestAccess).not.toHaveBeenCalled();
    expect(phone.fixListener).toBeNull();
  });

  it('starts before the notification prompt pauses the Android activity', async () => {
    const { listening, phone } = await startTour({ access: 'undetermined' });
    phone.access = 'granted';
    await listening.requestPermissions();
    expect(phone.wasTrackingAtPrompt).toBe(true);
  });

  it('stops when the tour ends', async () => {
    const { listening, phone } = await startTour();
    listening.endTour();
    await flushPromises();
    expect(phone.fixListener).toBeNull();
  });

  it('starts when permission is granted during the tour', async () => {
    const { phone } = await startTour({ access: 'denied' });
    phone.access = 'granted';
    await vi.advanceTimersByTimeAsync(2000);
    expect(phone.fixListener).not.toBeNull();
  });

  it('stops after an inactive hour, with a notification that offers Resume', async () => {
    const { standAt, phone, services } = await startTour();
    standAt(-500);
    vi.setSystemTime(Date.now() + 3_600_000);
    standAt(-500);
    await flushPromises();
    expect(phone.fixListener).toBeNull();
    expect(services.alerts.show).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ actionLabel: 'Resume' }),
    );
  });
});

describe('records', () => {
  const createSession = (id: string) => ({ token: id, user: { id } as User });

  it('hearing every stop ends the tour with a recap', async () => {
    const { playToEnd, listening } = await startTour();
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect(listening.store.getState()).toMatchObject({ tour: null, recap: { experience: WALK } });
  });

  it('closing the tour keeps its progress and leaves no recap', async () => {
    const { playToEnd, listening, progress } = await startTour();
    playToEnd('stop0');
    listening.closeTour();
    expect(listening.store.getState()).toEqual({ tour: null, recap: null });
    expect(progress.getState()[WALK.id]?.completedStopIds).toEqual(['stop0']);
  });

  it('each milestone is counted once', async () => {
    const { playToEnd, milestones } = await startTour({
      experience: { ...WALK, stops: WALK.stops.slice(0, 2) },
    });
    ['stop0', 'stop0', 'stop1'].forEach(playToEnd);
    expect(milestones).toEqual(['started', 'stop_heard', 'finished', 'stop_heard']);
  });

  it('a rehearsal saves and counts nothing', async () => {
    const { playToEnd, progress, milestones, settings } = await startTour({ mode: 'rehearsal' });
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect([progress.getState(), milestones, settings.getState().finishedTourCount]).toEqual([
      {},
      [],
      0,
    ]);
  });

  it('progress merged from another device during a tour is kept', async () => {
    const { playToEnd, progress } = await startTour();
    await progress.set(WALK.id, {
      ...createEmptyProgress(WALK.id),
      completedStopIds: ['stop5'],
      stamp: 1,
    });
    playToEnd('stop0');
    expect(progress.getState()[WALK.id]?.completedStopIds).toEqual(['stop0', 'stop5']);
  });

  it("a guest's tour continues after signing in", async () => {
    const { playToEnd, progress, session } = await startTour();
    playToEnd('stop0');
    await session.start(createSession('ana'));
    playToEnd('stop1');
    expect(progress.getState()[WALK.id]?.completedStopIds).toEqual(['stop0', 'stop1']);
  });

  it('signing out ends the tour and leaves none of it to the guest', async () => {
    const { listening, progress, session } = await startTour({ stopId: 'stop0' });
    await session.start(createSession('ana'));
    await session.end();
    expect([listening.store.getState().tour, progress.getState()]).toEqual([null, {}]);
  });
});

describe('a stop played by itself before the walk is started', () => {
  async function sampleThirdStop() {
    const tour = await startTour({ stopId: 'stop2' });
    tour.playToEnd('stop2');
    const getProgress = () => tour.progress.getState()[WALK.id]!;
    return { ...tour, getProgress, isSampleOnly: () => tour.listening.isSampleOnly(getProgress()) };
  }

  it('is only a sample when it is heard far away', async () => {
    const { standAt, isSampleOnly } = await sampleThirdStop();
    standAt(-5000);
    expect(isSampleOnly()).toBe(true);
  });

  it('starts the walk when it is heard on site', async () => {
    const { standAt, isSampleOnly } = await sampleThirdStop();
    standAt(600);
    expect(isSampleOnly()).toBe(false);
  });

  it('starts the walk when another stop follows in the Player', async () => {
    const { playToEnd, isSampleOnly } = await sampleThirdStop();
    playToEnd('stop3');
    expect(isSampleOnly()).toBe(false);
  });

  it('starts the walk when it is the fourth', async () => {
    const { listening, isSampleOnly } = await sampleThirdStop();
    for (const stopId of ['stop3', 'stop4', 'stop5']) void listening.startTour(WALK, { stopId });
    expect(isSampleOnly()).toBe(false);
  });

  it('stays heard for a listener who continues from home', async () => {
    const { listening, standAt, getProgress } = await sampleThirdStop();
    vi.setSystemTime(Date.now() + 86_400_000);
    void listening.startTour(WALK);
    standAt(-5000);
    expect(getProgress().completedStopIds).toEqual(['stop2']);
  });

  it('stays heard for a listener who remains in a room near the route', async () => {
    const { standAt, getProgress } = await sampleThirdStop();
    vi.setSystemTime(Date.now() + 600_000);
    standAt(-300);
    expect(getProgress().completedStopIds).toEqual(['stop2']);
  });

  it('leaves the first stop next once the listener comes to the route', async () => {
    const { listening, standAt } = await sampleThirdStop();
    vi.setSystemTime(Date.now() + 86_400_000);
    standAt(-300);
    expect(getNextStopId(listening.store.getState().tour!.state)).toBe('stop0');
  });

  it('is offered on site another day', async () => {
    const { listening, standAt } = await sampleThirdStop();
    vi.setSystemTime(Date.now() + 86_400_000);
    standAt(600);
    expect(listening.store.getState().tour?.state.offer?.stopId).toBe('stop2');
  });
});
