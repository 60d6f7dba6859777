import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Runtime } from '@/runtime/createRuntime';

import { RuntimeProvider } from './RuntimeProvider';

const routeModules = require.context('../../app', true, /\.tsx$/);

type CobbletaleAppProps = { runtime: Runtime };

/** The root component that every entry point registers around its own runtime. */
export function CobbletaleApp({ runtime }: CobbletaleAppProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeModules} />
    </RuntimeProvider>
  );
}
