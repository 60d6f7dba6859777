import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { PushLinkHandler } from '@/components/account/PushLinkHandler';
import { SessionWatcher } from '@/components/auth/SessionWatcher';
import { palette } from '@/design-system';

import { useAlertResponses } from './useAlertResponses';
import { useStoreReviewPrompt } from './useStoreReviewPrompt';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.ground,
    card: palette.ground,
    primary: palette.accent,
  },
};

/** The back swipe is off, because it would start on the scrubber and on a zoomed photo. */
const PLAYER_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  useAlertResponses();
  useStoreReviewPrompt();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="player/index" options={PLAYER_OPTIONS} />
        <Stack.Screen name="player/transcript" options={PLAYER_OPTIONS} />
        <Stack.Screen name="player/photo" options={{ ...PLAYER_OPTIONS, animation: 'fade' }} />
      </Stack>
      <SessionWatcher />
      <PushLinkHandler />
    </ThemeProvider>
  );
}
