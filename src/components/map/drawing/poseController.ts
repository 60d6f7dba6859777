import { createStore } from 'zustand/vanilla';

import type { MapPose } from '@/services/map';
import { computeMoveDurationMs } from '@/services/mapCamera';
import type { ReadonlyStore } from '@/store/readonlyStore';

import { interpolatePose } from './drawingGeometry';

type PoseController = ReadonlyStore<{ pose: MapPose; isMoving: boolean }> & {
  /** Applies one step of a gesture, which `stopMoving` ends. */
  updatePose: (update: (pose: MapPose) => MapPose) => void;
  animateTo: (targetPose: MapPose, isMotionReduced: boolean) => void;
  stopMoving: () => void;
};

export function createPoseController(initialPose: MapPose): PoseController {
  const store = createStore(() => ({ pose: initialPose, isMoving: false }));
  let frameRequestId = 0;

  return {
    ...store,
    updatePose(update) {
      cancelAnimationFrame(frameRequestId);
      store.setState(({ pose }) => ({ pose: update(pose), isMoving: true }));
    },
    animateTo(targetPose, isMotionReduced) {
      const startPose = store.getState().pose;
      const startMs = performance.now();
      const durationMs = computeMoveDurationMs(startPose, targetPose, isMotionReduced);

      function drawFrame(): void {
        const elapsedMs = performance.now() - startMs;
        if (elapsedMs >= durationMs) {
          store.setState({ pose: targetPose, isMoving: false });
          return;
        }
        const easedFraction = 1 - (1 - elapsedMs / durationMs) ** 3;
        store.setState({
          pose: interpolatePose(startPose, targetPose, easedFraction),
          isMoving: true,
        });
        frameRequestId = requestAnimationFrame(drawFrame);
      }

      cancelAnimationFrame(frameRequestId);
      drawFrame();
    },
    stopMoving() {
      cancelAnimationFrame(frameRequestId);
      store.setState({ isMoving: false });
    },
  };
}
