import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_ROW_HEIGHT = 58;
/** How far the Create button rises above the tab bar, with its margin. */
export const CREATE_BUTTON_RISE = 34;
const MIN_BOTTOM_INSET = 6;

export function useTabBarBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The height that the tab bar and the now-playing bar cover at the bottom of a tab's screen. */
export function useTabBarClearance(): number {
  return useTabBarBottomInset() + TAB_ROW_HEIGHT + CREATE_BUTTON_RISE;
}
