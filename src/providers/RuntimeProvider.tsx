import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import type { Runtime } from '@/runtime/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
