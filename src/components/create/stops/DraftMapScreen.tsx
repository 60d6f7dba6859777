import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Page, PageFooter, Text } from '@/design-system';

import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorTitleBar } from '../editor/EditorTitleBar';
import { useEditorBack } from '../editor/useEditorBack';
import { DraftRouteMap } from './DraftRouteMap';

export function DraftMapScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['common', 'create']);
  const navigateBack = useEditorBack();
  return (
    <Page>
      <EditorTitleBar title={t('tabs.map')} draft={draft} />
      <View className="flex-1">
        <DraftRouteMap draft={draft} />
      </View>
      <PageFooter>
        <Text variant="small" tone="secondary" className="text-center">
          {t('create:stops.mapHint')}
        </Text>
        <Button label={t('done')} onPress={navigateBack} />
      </PageFooter>
    </Page>
  );
}
