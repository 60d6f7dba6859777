import { isOwner, PRINT_ITEMS, type User } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExperienceOptions } from '@/api/experienceQueries';
import { SignedInPage } from '@/components/auth/SignedInPage';
import { LoadFailure } from '@/components/common/LoadFailure';
import { MY_CREATIONS_HREF } from '@/components/create/editorRoutes';
import { Button, Skeleton, SkeletonBlock, StateMessage, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { PrintKitForm } from './PrintKitForm';
import type { LabelScope } from './printKitHref';

function PrintKitSkeleton(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Skeleton>
      <View className="gap-2.5 px-gutter">
        <SkeletonBlock className="h-6 w-3/5 rounded-full" />
        <View className={`flex-row gap-1.5 ${isCompact ? 'h-32' : 'h-40'}`}>
          {PRINT_ITEMS.map((item) => (
            <SkeletonBlock key={item} className="flex-1 rounded-field" />
          ))}
        </View>
        <SkeletonBlock className="h-4 rounded-full" />
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        <SkeletonBlock className="h-11 rounded-full" />
        <SkeletonBlock className="h-11 rounded-full" />
      </View>
    </Skeleton>
  );
}

type PrintKitScreenProps = { experienceId: string; initialScope: LabelScope };

export function PrintKitScreen({ experienceId, initialScope }: PrintKitScreenProps): ReactElement {
  const { t } = useTranslation('share');
  const {
    data: experience,
    error,
    refetch,
  } = useQuery({
    ...getExperienceOptions(useRuntime().api, experienceId),
    refetchOnMount: 'always',
  });

  function renderContent(user: User): ReactElement {
    if (!experience)
      return error ? <LoadFailure error={error} onRetry={refetch} /> : <PrintKitSkeleton />;
    if (experience.status === 'published' && isOwner(user, experience))
      return <PrintKitForm experience={experience} initialScope={initialScope} />;
    return (
      <StateMessage
        icon="printer"
        title={t('print.unpublishedTitle')}
        description={t('print.unpublishedBody')}
      >
        <Button
          label={t('print.openCreations')}
          onPress={() => router.dismissTo(MY_CREATIONS_HREF)}
        />
      </StateMessage>
    );
  }

  return <SignedInPage title={t('print.title')}>{renderContent}</SignedInPage>;
}
