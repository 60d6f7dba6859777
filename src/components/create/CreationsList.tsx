import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CreationRow } from '@/authoring/creationRows';
import { LoadFailure } from '@/components/common/LoadFailure';
import { useTabBarClearance } from '@/components/navigation/useTabBarClearance';
import {
  Button,
  PageBody,
  RoundButton,
  SectionHeading,
  sizes,
  Skeleton,
  SkeletonRows,
  StateMessage,
} from '@/design-system';
import { useSession } from '@/hooks/useSession';

import { CreationListRow } from './creations/CreationListRow';
import { CreationMenu } from './creations/CreationMenu';
import { HiddenNotice } from './creations/HiddenNotice';
import { PublishedSheet } from './creations/PublishedSheet';
import { useCreations } from './creations/useCreations';

function NoCreations(): ReactElement {
  const { t } = useTranslation('create');
  return (
    <StateMessage icon="mic" title={t('creations.empty')} description={t('creations.emptyBody')}>
      <Button label={t('creations.create')} onPress={() => router.push('/create')} />
    </StateMessage>
  );
}

function OwnCreations(): ReactElement {
  const { t } = useTranslation(['create', 'library']);
  const { rows, isPending, error, refetch } = useCreations();
  const bottomClearance = useTabBarClearance();
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  const menuRow = rows.find(({ id }) => id === menuRowId);
  const { publishedId } = useLocalSearchParams<{ publishedId?: string }>();
  const publishedRow = rows.find(({ id, status }) => id === publishedId && status === 'published');
  const isFocused = useIsFocused();

  // The menu is in a portal, so it would cover a screen that a toast or a link opens.
  useFocusEffect(useCallback(() => (): void => setMenuRowId(null), []));

  function renderRow({ item: row }: { item: CreationRow }): ReactElement {
    const menuLabel = t('creations.menu', { title: row.title || t('untitled') });
    return (
      <View className={row.hiddenReason ? 'pb-2' : ''}>
        <CreationListRow
          row={row}
          trailing={
            <RoundButton
              icon="more-horizontal"
              variant="plain"
              label={menuLabel}
              onPress={() => setMenuRowId(row.id)}
            />
          }
        />
        <HiddenNotice creation={row} />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <PageBody bottomClearance={bottomClearance}>
        {error && <LoadFailure error={error} onRetry={refetch} />}
        {isPending && (
          <Skeleton className="pt-2">
            <SkeletonRows />
          </Skeleton>
        )}
        {!error && !isPending && <NoCreations />}
      </PageBody>
    );
  }
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListHeaderComponent={
          <SectionHeading
            title={t('creations.heading')}
            detail={t('library:itemCount', { count: rows.length })}
            className="pb-1.5 pt-3"
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: bottomClearance }}
      />
      {menuRow && <CreationMenu row={menuRow} onClose={() => setMenuRowId(null)} />}
      {publishedRow && isFocused && (
        <PublishedSheet
          row={publishedRow}
          onClose={() => router.setParams({ publishedId: undefined })}
        />
      )}
    </>
  );
}

/** The Library's "My creations" tab. */
export function CreationsList(): ReactElement {
  const bottomClearance = useTabBarClearance();
  if (useSession().status !== 'guest') return <OwnCreations />;
  return (
    <PageBody bottomClearance={bottomClearance}>
      <NoCreations />
    </PageBody>
  );
}
