import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NOW_PLAYING_BAR_HEIGHT } from '@/components/player/bar/BarFrame';
import { useRuntime } from '@/hooks/useRuntime';

export const TAB_ROW_HEIGHT = 58;
/** How far the Create button rises above the tab bar, with its margin. */
export const CREATE_BUTTON_RISE = 34;
const NOW_PLAYING_BAR_GAP = 10;
const MIN_BOTTOM_INSET = 6;

export function useTabBarBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

export function useHasNowPlayingBar(): boolean {
  return useStore(useRuntime().listening.store, ({ tour, recap }) => Boolean(tour ?? recap));
}

/** The height that the tab bar and the now-playing bar cover at the bottom of a tab's screen. */
export function useTabBarClearance(): number {
  const hasNowPlayingBar = useHasNowPlayingBar();
  return (
    useTabBarBottomInset() +
    TAB_ROW_HEIGHT +
    CREATE_BUTTON_RISE +
    (hasNowPlayingBar ? NOW_PLAYING_BAR_HEIGHT + NOW_PLAYING_BAR_GAP : 0)
  );
}
