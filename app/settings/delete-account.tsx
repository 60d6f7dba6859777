import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';

export default function DeleteAccountRoute(): ReactElement {
  return <DeleteAccountScreen />;
}
