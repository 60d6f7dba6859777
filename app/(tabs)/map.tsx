import type { ReactElement } from 'react';

import { MapTabScreen } from '@/components/map/MapTabScreen';

export default function MapRoute(): ReactElement {
  return <MapTabScreen />;
}
