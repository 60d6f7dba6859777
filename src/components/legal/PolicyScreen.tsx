import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page, PageBody, SectionHeading, Text, TitleBar } from '@/design-system';

import { navigateBack } from '../navigation/navigateBack';

type PolicyScreenProps = { name: 'privacy' | 'terms' };

export function PolicyScreen({ name }: PolicyScreenProps): ReactElement {
  const { t } = useTranslation('legal');
  const sections = Object.values(t(`${name}.sections`, { returnObjects: true }));
  return (
    <Page>
      <TitleBar title={t(`${name}.title`)} onBack={navigateBack} />
      <PageBody className="gap-6">
        <Text>{t(`${name}.intro`)}</Text>
        {sections.map(({ title, body }) => (
          <View key={title} className="gap-1.5">
            <SectionHeading title={title} />
            <Text tone="secondary">{body}</Text>
          </View>
        ))}
      </PageBody>
    </Page>
  );
}
