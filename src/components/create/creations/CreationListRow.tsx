import type { ExperienceStatus } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CreationRow } from '@/authoring/creationRows';
import { TYPE_ICONS } from '@/components/common/typeIcons';
import { Icon, Text, Touchable, type IconName, type Tone } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { DraftPicture } from '../DraftPicture';
import { getDraftHref } from '../editorRoutes';

const STATUS_STYLES: Record<ExperienceStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-3', tone: 'accent' },
  published: { icon: 'check-circle', tone: 'success' },
  unpublished: { icon: 'archive', tone: 'secondary' },
  hidden: { icon: 'eye-off', tone: 'danger' },
};

/** The most pressing thing to know about the row's working copy, if any. */
function useRowNote({
  id,
  status,
  hasLocalChanges,
  hasUnpublishedChanges,
}: CreationRow): string | null {
  const { t } = useTranslation('create');
  const problemKind = useStore(useRuntime().authoring.sync, (problems) => problems[id]?.kind);
  if (problemKind === 'conflict' || problemKind === 'deleted') return t(`sync.${problemKind}`);
  if (hasLocalChanges) return t('sync.phoneOnly');
  return status === 'published' && hasUnpublishedChanges ? t('creations.unpublishedChanges') : null;
}

type CreationListRowProps = { row: CreationRow; trailing?: ReactNode };

export function CreationListRow({ row, trailing }: CreationListRowProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatRating } = useFormatters();
  const { icon, tone } = STATUS_STYLES[row.status];
  const note = useRowNote(row);
  const facts = [t(`common:types.${row.type}`), t('common:stopCount', { count: row.stopCount })];
  if (row.official) facts.push(t('common:official'));

  return (
    <View className="flex-row items-center py-2">
      <Touchable
        className="flex-1 flex-row items-center gap-3.5"
        onPress={() => router.push(getDraftHref(row.id, row.stopCount > 0 ? 'stops' : 'details'))}
      >
        <DraftPicture
          media={row.cover}
          size="small"
          placeholderIcon={TYPE_ICONS[row.type]}
          className="h-[64px] w-[64px] rounded-thumbnail"
        />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {row.title || t('untitled')}
          </Text>
          <Text variant="small" tone="secondary">
            {facts.join(' · ')}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Icon name={icon} size={14} tone={tone} />
            <Text variant="small" tone={tone} className="mr-2">
              {t(`statuses.${row.status}`)}
            </Text>
            {row.ratingCount > 0 && (
              <View className="flex-row items-center gap-1">
                <Icon name="star" size={14} tone="accent" isSolid />
                <Text variant="small">
                  {t('creations.rating', {
                    rating: formatRating(row.ratingAvg),
                    reviewCount: row.ratingCount,
                  })}
                </Text>
              </View>
            )}
          </View>
          {note !== null && (
            <Text variant="small" tone="accent">
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
