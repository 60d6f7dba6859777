import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon'> & {
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a list. Put the list in a view with `role="radiogroup"`. */
export function ChoiceRow({ isSelected, ...props }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : undefined}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size={22}
          tone={isSelected ? 'accent' : 'muted'}
        />
      }
      {...props}
    />
  );
}
