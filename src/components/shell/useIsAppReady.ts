import { fontAssets } from '@cobbletale/brand/fonts';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

type StoreLoad = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

/** True once the fonts and stores have loaded. A failed store load is thrown to the error boundary. */
export function useIsAppReady(): boolean {
  const { ready } = useRuntime();
  const [hasFonts, fontError] = useFonts({ ...fontAssets, ...Feather.font });
  const [storeLoad, setStoreLoad] = useState<StoreLoad>({ status: 'loading' });

  useEffect(() => {
    ready.then(
      () => setStoreLoad({ status: 'loaded' }),
      (error: unknown) => setStoreLoad({ status: 'failed', error }),
    );
  }, [ready]);

  if (storeLoad.status === 'failed') throw storeLoad.error;
  return storeLoad.status === 'loaded' && (hasFonts || fontError !== null);
}
