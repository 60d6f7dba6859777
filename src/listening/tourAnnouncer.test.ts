import { beforeEach, describe, expect, it, vi } from 'vitest';

import { flushPromises, resetTestPhone, startTour, WALK } from './test/testTour';

vi.mock('expo-audio', () => import('../../test/fakeExpoAudio'));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(resetTestPhone);

type TestTour = Awaited<ReturnType<typeof startTour>>;

/** Returns what is announced while the listener stands at each of `eastsM` in turn. */
async function listAnnouncements({ services, standAt }: TestTour, ...eastsM: number[]) {
  services.device.announce.mockClear();
  for (const eastM of eastsM) {
    standAt(eastM);
    await flushPromises();
  }
  return services.device.announce.mock.calls.flat();
}

describe('a screen reader', () => {
  it('hears the directions after a story, then each distance milestone once', async () => {
    const { standAt, playToEnd, services } = await startTour({ stopId: 'stop0' });
    standAt(0);
    playToEnd('stop0');
    expect(services.device.announce).toHaveBeenCalledWith(
      'Next: Stop 1. 300 metres east. Directions 1',
    );

    services.device.announce.mockClear();
    for (const eastM of [50, 110, 90, 120, 210]) standAt(eastM);
    expect(services.device.announce.mock.calls.flat()).toEqual([
      '190 metres east, ahead',
      '90 metres east, ahead',
    ]);
  });

  it("hears the first stop's directions at Start, also without location", async () => {
    const { services } = await startTour({ access: 'denied' });
    expect(services.device.announce).toHaveBeenCalledWith('Next: Stop 0. Directions 0');
  });

  it('hears nothing over a story that Start plays', async () => {
    const { services } = await startTour({ stopId: 'stop0' });
    expect(services.device.announce).not.toHaveBeenCalled();
  });

  it('hears the directions to a chosen stop', async () => {
    const { listening, services } = await startTour();
    listening.send({ type: 'choose_next', stopId: 'stop4' });
    expect(services.device.announce).toHaveBeenLastCalledWith('Next: Stop 4. Directions 4');
  });

  it('hears that a story failed', async () => {
    const { player, services } = await startTour({ stopId: 'stop0' });
    player.emitStatus({ error: 'Source error' });
    expect(services.device.announce).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining('This story didn’t load'),
    );
  });

  it('hears that the tour is complete', async () => {
    const { playToEnd, services } = await startTour();
    WALK.stops.forEach(({ id }) => playToEnd(id));
    expect(services.device.announce).toHaveBeenLastCalledWith('You explored it all');
  });

  it('hears that the signal is lost', async () => {
    const { standAt, services } = await startTour();
    standAt(-500);
    await vi.advanceTimersByTimeAsync(30_000);
    expect(services.device.announce).toHaveBeenLastCalledWith(
      expect.stringContaining('No GPS signal'),
    );
  });
});

describe('spoken guidance', () => {
  it('waits for the answer to the question of the first Start', async () => {
    const tour = await startTour({ settings: { autoPlay: null } });
    expect(await listAnnouncements(tour, -300)).toEqual([]);
    await tour.settings.update({ autoPlay: true });
    expect(await listAnnouncements(tour, -300)).toEqual([
      'Next: Stop 0. 300 metres east. Directions 0',
    ]);
  });

  it('gives the directions only once the listener is on their leg', async () => {
    const tour = await startTour({ experience: { ...WALK, stops: WALK.stops.slice(0, 2) } });
    tour.standAt(-700);
    tour.playToEnd('stop0');
    expect(tour.services.device.announce).toHaveBeenLastCalledWith(
      'Next: Stop 1. 1 kilometre east',
    );
    expect(await listAnnouncements(tour, 0)).toEqual(['300 metres east, ahead. Directions 1']);
  });

  it('gives no bearing to a stop that the listener stands on', async () => {
    const tour = await startTour();
    expect(await listAnnouncements(tour, -1)).toEqual(['Right here']);
  });

  it('warns of the wrong way, and repeats the milestones on the way back', async () => {
    const tour = await startTour();
    tour.standAt(-180);
    expect(await listAnnouncements(tour, -210, -250, -290, -190)).toEqual([
      'You’re moving away from Stop 0. 250 metres east, behind you',
      '190 metres east, ahead',
    ]);
  });

  it('reports a withdrawn permission at once after another signal change', async () => {
    const { phone, services } = await startTour({ access: 'approximate' });
    phone.access = 'denied';
    await vi.advanceTimersByTimeAsync(2000);
    expect(services.device.announce).toHaveBeenLastCalledWith(
      expect.stringContaining('Location not allowed'),
    );
  });
});

describe('with an offer of the first stop', () => {
  async function arriveAtFirstStop() {
    const tour = await startTour({ settings: { chimeOnArrival: false } });
    await listAnnouncements(tour, 0);
    return tour;
  }

  it('walking on says once that it is behind, and guides to the following stop', async () => {
    expect(await listAnnouncements(await arriveAtFirstStop(), 60, 120, 130)).toEqual([
      'You passed Stop 0. Play it? Next: Stop 1. 180 metres east, ahead. Directions 1',
    ]);
  });

  it('a lost signal is still spoken', async () => {
    const { services } = await arriveAtFirstStop();
    await vi.advanceTimersByTimeAsync(30_000);
    expect(services.device.announce).toHaveBeenLastCalledWith(
      expect.stringContaining('No GPS signal'),
    );
  });

  it('Later is followed by silence at the stop', async () => {
    const { listening, services } = await arriveAtFirstStop();
    listening.send({ type: 'dismiss_offer' });
    expect(services.device.announce).toHaveBeenLastCalledWith('You’ve arrived at Stop 0');
  });

  it('coming back after Later says once how to play it', async () => {
    const tour = await arriveAtFirstStop();
    tour.listening.send({ type: 'dismiss_offer' });
    tour.standAt(-90);
    expect(await listAnnouncements(tour, -20, -35, -10)).toEqual([
      'You’re at Stop 0. Choose “I’m here” to play it',
    ]);
  });
});

describe('in the background', () => {
  async function walkInBackground() {
    const tour = await startTour();
    tour.phone.isInForeground = false;
    tour.standAt(-300);
    return tour;
  }

  it('guidance is posted as a notification', async () => {
    const { services } = await walkInBackground();
    expect(services.alerts.showGuidance).toHaveBeenCalledExactlyOnceWith('300 metres east');
  });

  it('the next stop is repeated on return', async () => {
    const tour = await walkInBackground();
    tour.phone.isInForeground = true;
    expect(await listAnnouncements(tour, -300)).toEqual([
      'Next: Stop 0. 300 metres east. Directions 0',
    ]);
  });
});
