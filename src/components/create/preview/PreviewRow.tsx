import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VerifyBanner } from '@/components/auth/VerifyBanner';
import { Button, ListRow, SectionHeading } from '@/design-system';

import type { CheckResult, Finding } from './checkRows';

export type PreviewItem =
  | Finding
  | CheckResult
  | { kind: 'heading'; title: string; detail: string }
  | { kind: 'unverified' };

type PreviewRowProps = { item: PreviewItem };

export function PreviewRow({ item }: PreviewRowProps): ReactElement {
  const { t } = useTranslation('create');
  switch (item.kind) {
    case 'heading':
      return <SectionHeading title={item.title} detail={item.detail} className="pb-1 pt-5" />;
    case 'passed':
      return (
        <ListRow icon="check-circle" iconTone="success" label={item.title} value={item.value} />
      );
    case 'unverified':
      return (
        <View className="py-1.5">
          <VerifyBanner isFullWidth={false} />
        </View>
      );
    case 'advice':
      return (
        <ListRow
          icon="info"
          iconTone="accent"
          label={item.title}
          description={item.description}
          onPress={() => router.push(item.fixHref)}
        />
      );
    case 'fault':
      return (
        <ListRow
          icon="alert-circle"
          iconTone="danger"
          label={item.title}
          description={item.description}
          trailing={
            <Button
              label={t('preview.fix')}
              aria-label={t('preview.fixNamed', { fault: item.title })}
              variant="outline"
              size="small"
              onPress={() => router.push(item.fixHref)}
            />
          }
        />
      );
  }
}
