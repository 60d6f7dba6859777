import type { ExperienceType } from '@cobbletale/domain';

import type { IconName } from '@/design-system';

export const TYPE_ICONS: Record<ExperienceType, IconName> = {
  route: 'map',
  guided_tour: 'headphones',
  museum_guide: 'hash',
};
