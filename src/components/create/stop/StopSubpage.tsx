import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { Page, PageBody, Text } from '@/design-system';

import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { EditorTitleBar } from '../editor/EditorTitleBar';
import { useEditorBack } from '../editor/useEditorBack';

type StopSubpageProps = DraftScreenProps & {
  title: string;
  introduction: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function StopSubpage({
  draft,
  title,
  introduction,
  scrollRef,
  children,
}: StopSubpageProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useEditorBack();
  return (
    <Page>
      <EditorTitleBar title={title} draft={draft} />
      <PageBody ref={scrollRef} className="gap-5">
        <Text tone="secondary">{introduction}</Text>
        {children}
      </PageBody>
      <EditorFooter draft={draft} context="stop">
        <GuardedButton label={t('done')} onPress={navigateBack} />
      </EditorFooter>
    </Page>
  );
}
