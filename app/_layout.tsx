import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '@/components/account/CrashScreen';

export default function RootLayout(): ReactElement {
  return <AppShell />;
}
