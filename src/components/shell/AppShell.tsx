import '../../../global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetHost, ToastHost } from '@/design-system';

import { DoubleTapOverlay } from './DoubleTapOverlay';
import { RootNavigator } from './RootNavigator';
import { useIsAppReady } from './useIsAppReady';

void SplashScreen.preventAutoHideAsync();

export function AppShell(): ReactElement | null {
  const isReady = useIsAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <DoubleTapOverlay />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
