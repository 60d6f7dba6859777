import type { ReactElement } from 'react';

import { InstitutionScreen } from '@/components/account/InstitutionScreen';

export default function InstitutionRoute(): ReactElement {
  return <InstitutionScreen />;
}
