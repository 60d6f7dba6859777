import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import { ScreenReaderContext } from '@/design-system';
import type { Runtime } from '@/runtime/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ScreenReaderContext value={runtime.services.device}>{children}</ScreenReaderContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
