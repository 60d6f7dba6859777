import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';

export default function RootLayout(): ReactElement {
  return <AppShell />;
}
