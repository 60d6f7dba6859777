import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/design-system';

type AccountSectionProps = { title: string; children: ReactNode };

export function AccountSection({ title, children }: AccountSectionProps): ReactElement {
  return (
    <View className="mt-5">
      <SectionHeading title={title} className="mb-0.5" />
      {children}
    </View>
  );
}
