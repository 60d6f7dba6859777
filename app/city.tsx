import type { ReactElement } from 'react';

import { CityPickerScreen } from '@/components/explore/CityPickerScreen';

export default function CityRoute(): ReactElement {
  return <CityPickerScreen />;
}
