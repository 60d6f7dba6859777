import { EXPERIENCE_TYPES, type ExperienceType } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Icon, Page, PageBody, SectionHeading, Text, TitleBar, Touchable } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { CreationListRow } from './creations/CreationListRow';
import { useCreations } from './creations/useCreations';
import { TYPE_ICONS } from './typeIcons';
import { getDraftHref } from './editorRoutes';
import { GuestPrompt } from './GuestPrompt';

const RECENT_DRAFT_COUNT = 2;

function StartOptions(): ReactElement {
  const { t, i18n } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();
  const recentDrafts = useCreations()
    .rows.filter(({ status }) => status === 'draft')
    .slice(0, RECENT_DRAFT_COUNT);

  function startDraft(type: ExperienceType): void {
    router.push(getDraftHref(authoring.createDraft(type, i18n.language), 'details'));
  }

  return (
    <>
      {recentDrafts.length > 0 && (
        <View className="mb-4">
          <SectionHeading title={t('start.continue')} className="mb-1" />
          {recentDrafts.map((row) => (
            <CreationListRow key={row.id} row={row} />
          ))}
        </View>
      )}
      <SectionHeading title={t('start.question')} />
      {EXPERIENCE_TYPES.map((type) => (
        <Touchable
          key={type}
          className="flex-row items-center gap-3.5 py-3"
          onPress={() => startDraft(type)}
        >
          <View className="h-[64px] w-[64px] items-center justify-center rounded-thumbnail bg-accent-surface">
            <Icon name={TYPE_ICONS[type]} size={26} tone="accent" />
          </View>
          <View className="flex-1">
            <Text variant="heading">{t(`common:types.${type}`)}</Text>
            <Text variant="small" tone="secondary">
              {t(`typeHints.${type}`)}
            </Text>
          </View>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      ))}
      <View className="mt-auto flex-row items-center gap-3.5 pt-6">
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
