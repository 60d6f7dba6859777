import { use } from 'react';

import { RuntimeContext } from '@/providers/RuntimeProvider';
import type { Runtime } from '@/runtime/createRuntime';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}
