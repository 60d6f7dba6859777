import type { Institution } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text } from '@/design-system';

type InstitutionIdentityProps = { institution: Institution };

export function InstitutionIdentity({
  institution: { name, kind, city },
}: InstitutionIdentityProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar name={name} url={null} size={56} tone="info" />
      <View className="flex-1">
        <Text variant="heading">{name}</Text>
        <Text variant="small" tone="secondary">
          {t(`institution.kinds.${kind}`)} · {city}
        </Text>
      </View>
    </View>
  );
}
