import { useEffect, useState, type ReactElement } from 'react';

import { CobbletaleApp } from '@/providers/CobbletaleApp';
import type { Runtime } from '@/runtime/createRuntime';

import { DevPanel } from '../panel/DevPanel';

type BrowserAppProps = { pendingRuntime: Promise<Runtime> };

export function BrowserApp({ pendingRuntime }: BrowserAppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void pendingRuntime.then(setRuntime);
  }, [pendingRuntime]);

  if (!runtime) return null;
  return (
    <>
      <CobbletaleApp runtime={runtime} />
      <DevPanel runtime={runtime} />
    </>
  );
}
