import { jest } from '@jest/globals';
import { defineTask } from 'expo-task-manager';

import type { Runtime } from '@/runtime/createRuntime';

import type { DemoExperience } from '../../dev/demo/demoTypes';
import { alamoToHaight as walk } from '../../dev/demo/experiences/alamoToHaight';
import { finishPlayback } from './mocks/expoAudio';

const STEP_MS = 1000;

export const walkStop = walk.stops[0]!;

export async function downloadWalk({ offline }: Runtime) {
  offline.downloads.start(await offline.loadExperience(walk.id));
  await jest.advanceTimersByTimeAsync(STEP_MS);
}

export async function startTour(
  { offline, listening }: Runtime,
  { id }: DemoExperience,
  stopId?: string,
) {
  listening.startTour(await offline.loadExperience(id), { stopId });
  await jest.advanceTimersByTimeAsync(STEP_MS);
}

export function playWalkStop(runtime: Runtime) {
  return startTour(runtime, walk, walkStop.id);
}

export async function finishStoryAsFamily(runtime: Runtime) {
  await runtime.settings.update({ familyMode: true });
  await playWalkStop(runtime);
  finishPlayback();
  await jest.advanceTimersByTimeAsync(STEP_MS);
}

/** Delivers two fixes through the phone's background location task. */
export async function arriveAtWalkStop(runtime: Runtime) {
  await runtime.settings.update({ autoPlay: false });
  await startTour(runtime, walk);

  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;
  const { lat: latitude, lng: longitude } = walkStop.position!;
  for (const eventId of ['first', 'second']) {
    const locations = [{ coords: { latitude, longitude, accuracy: 8 }, timestamp: Date.now() }];
    await runTask({ data: { locations }, error: null, executionInfo: { eventId, taskName } });
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }
}
