import { toPublishedContent } from '@cobbletale/domain';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toMeasuredDraft, toRehearsalExperience } from '@/authoring/draftConversion';
import { findMedia } from '@/authoring/localDraft';
import { getMediaUri } from '@/authoring/mediaFiles';
import { Badge, Button, showToast, Text, useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useTourLauncher } from '@/hooks/useTourLauncher';
import { formatLanguageName } from '@/i18n/formatters';

import { DraftPicture } from '../DraftPicture';
import type { DraftScreenProps } from '../editor/DraftGate';
import { formatStopName } from '../editor/stopLabels';
import { estimateAudioLengths } from './audioLengths';

export function PreviewCard({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatDistance, formatDuration } = useFormatters();
  const { services, listening } = useRuntime();
  const { user } = useSession();
  const launchTour = useTourLauncher();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { type, title, stopCount, distanceM, durationMin } = toPublishedContent(
    toMeasuredDraft(draft),
  );
  const facts = [t(`common:types.${type}`), t('common:stopCount', { count: stopCount })];
  if (distanceM > 0) facts.push(formatDistance(distanceM));
  if (durationMin > 0) facts.push(formatDuration(durationMin));

  // The editor has no now-playing bar, so coming back from the Player ends the rehearsal.
  useFocusEffect(
    useCallback(() => {
      if (listening.store.getState().tour?.isRehearsal) listening.endTour();
      if (listening.store.getState().recap?.isRehearsal) listening.dismissRecap();
    }, [listening]),
  );

  async function startRehearsal(): Promise<void> {
    // The Player cannot seek in a story of unknown length.
    const estimatedDraft = await estimateAudioLengths(services.files, draft);
    if (!user || !navigation.isFocused()) return;
    const experience = toRehearsalExperience(
      estimatedDraft,
      user,
      (media) => getMediaUri(services.files, media),
      t('untitled'),
    );
    if (experience.stops.length === 0)
      return showToast(t('preview.nothingToTry'), { tone: 'info' });
    const rehearsedIds = new Set(experience.stops.map(({ id }) => id));
    const omittedIndex = draft.content.stops.findIndex(({ id }) => !rehearsedIds.has(id));
    if (omittedIndex !== -1) {
      const name = formatStopName(draft.content, omittedIndex);
      showToast(t('preview.omitted', { name, count: stopCount - rehearsedIds.size }), {
        tone: 'info',
      });
    }
    launchTour(experience, { mode: 'rehearsal' });
  }

  const rehearsal = useMutation({ mutationFn: startRehearsal });

  return (
    <View className="overflow-hidden rounded-card border border-line bg-raised">
      <DraftPicture
        media={findMedia(draft, draft.content.coverUrl)}
        size="full"
        className={`items-end justify-end p-3 ${isCompact ? 'h-[116px]' : 'h-[160px]'}`}
      >
        <Button
          label={t('preview.tryIt')}
          icon="play"
          variant="overlay"
          size="small"
          isBusy={rehearsal.isPending}
          onPress={() => rehearsal.mutate()}
        />
      </DraftPicture>
      <View className="px-4 py-3">
        <Text variant="section" numberOfLines={3}>
          {title.trim() || t('untitled')}
        </Text>
        <Text variant="small" tone="secondary">
          {facts.join(' · ')}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          <Badge icon="globe" label={formatLanguageName(draft.content.language)} />
          {draft.content.official && (
            <Badge icon="check-circle" tone="info" label={t('common:official')} />
          )}
        </View>
      </View>
    </View>
  );
}
