import type { ReactElement } from 'react';

import { PlayerScreen } from '@/components/player/PlayerScreen';

export default function PlayerRoute(): ReactElement {
  return <PlayerScreen />;
}
