import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so that the target is large and is announced once. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={`h-8 w-[52px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-track'}`}
        >
          <View
            className={`h-[26px] w-[26px] rounded-full ${isOn ? 'bg-accent-ink' : 'bg-secondary'}`}
          />
        </View>
      }
      {...props}
    />
  );
}
