import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    audioElements: HTMLAudioElement[];
  }
}

/** The arrival chime is shorter than this, and every story is longer. */
const MIN_STORY_SEC = 3;

/** The audio elements that are playing a story now. */
function listPlayingAudio(page: Page) {
  return page.evaluate(
    (minDurationSec) =>
      [...new Set(window.audioElements)]
        .filter((audio) => !audio.paused && audio.duration > minDurationSec)
        .map(({ currentTime, duration, playbackRate }) => ({
          currentTime,
          duration,
          playbackRate,
        })),
    MIN_STORY_SEC,
  );
}

/** Asserts that exactly one story plays and advances, and that it is `stop`'s when given. */
export async function expectAudioToAdvance(page: Page, stop?: { audioSec: number }) {
  await expect(async () => {
    const playing = await listPlayingAudio(page);
    expect(playing).toHaveLength(1);
    if (stop) expect(Math.abs(playing[0]!.duration - stop.audioSec)).toBeLessThan(1.1);
  }).toPass({ timeout: 15_000, intervals: [50, 100] });
  const [audio] = await listPlayingAudio(page);
  await expect
    .poll(async () => (await listPlayingAudio(page))[0]?.currentTime, { intervals: [100] })
    .toBeGreaterThan(audio!.currentTime + 0.1);
  return audio!;
}

export async function expectSilence(page: Page) {
  await expect.poll(() => listPlayingAudio(page)).toEqual([]);
}

/** Seeks the playing story to its last moment, so that it ends by itself. */
export async function skipToStoryEnd(page: Page) {
  await page.evaluate((minDurationSec) => {
    const audio = window.audioElements.find(
      ({ paused, duration }) => !paused && duration > minDurationSec,
    )!;
    audio.currentTime = audio.duration - 0.2;
  }, MIN_STORY_SEC);
}
