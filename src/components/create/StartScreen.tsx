import { EXPERIENCE_TYPES } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Icon, ListRow, Page, PageBody, SectionHeading, Text, TitleBar } from '@/design-system';
import { useSession } from '@/hooks/useSession';

import { CreationListRow } from './creations/CreationListRow';
import { useCreations } from './creations/useCreations';
import { MY_CREATIONS_HREF } from './editorRoutes';
import { GuestPrompt } from './GuestPrompt';
import { TypeCard } from './TypeCard';
import { useDraftStarter } from './useDraftStarter';

const RECENT_DRAFT_COUNT = 2;

function StartOptions(): ReactElement {
  const { t } = useTranslation(['create', 'library']);
  const startDraft = useDraftStarter();
  const { rows } = useCreations();
  const recentDrafts = rows.filter(({ status }) => status === 'draft').slice(0, RECENT_DRAFT_COUNT);

  return (
    <>
      {rows.length > 0 && (
        <View className="mb-4">
          <SectionHeading title={t('start.continue')} className="mb-1" />
          {recentDrafts.map((row) => (
            <CreationListRow key={row.id} row={row} />
          ))}
          {rows.length > recentDrafts.length && (
            <ListRow
              icon="folder"
              label={t('library:tabs.creations')}
              value={t('library:itemCount', { count: rows.length })}
              onPress={() => router.dismissTo(MY_CREATIONS_HREF)}
            />
          )}
        </View>
      )}
      <SectionHeading title={t('start.question')} />
      <View className="mt-3 gap-3">
        {EXPERIENCE_TYPES.map((type) => (
          <TypeCard key={type} type={type} onPress={() => startDraft(type)} />
        ))}
      </View>
      <View className="mt-auto flex-row items-center gap-3.5 pt-5">
        <Icon name="wifi-off" tone="muted" />
        <Text variant="small" tone="muted" className="flex-1">
          {t('start.offlineHint')}
        </Text>
      </View>
    </>
  );
}

export function StartScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession().status === 'guest';
  return (
    <Page>
      <TitleBar title={t('tabs.create')} onBack={navigateBack} />
      <PageBody>{isGuest ? <GuestPrompt /> : <StartOptions />}</PageBody>
    </Page>
  );
}
