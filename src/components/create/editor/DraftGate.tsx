import { updateStop, type DraftStopContent } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDraft } from '@/authoring/localDraft';
import { LoadFailure } from '@/components/common/LoadFailure';
import { navigateBack } from '@/components/navigation/navigateBack';
import {
  Page,
  PageBody,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StateMessage,
  TitleBar,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { GuestPrompt } from '../GuestPrompt';
import { useFocusedDrafts } from '../useFocusedDrafts';

export type DraftScreenProps = { draft: LocalDraft };

export type StopScreenProps = DraftScreenProps & {
  stop: DraftStopContent;
  stopIndex: number;
  onChange: (changes: Partial<DraftStopContent>) => void;
};

type DraftLoaderProps = { draftId: string; children: (draft: LocalDraft) => ReactElement };

/** Shows the phone's copy at once, and meanwhile asks the server for a newer one. */
function DraftLoader({ draftId, children }: DraftLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { authoring } = useRuntime();
  const isGuest = useSession().status === 'guest';
  const isFocused = useIsFocused();
  const draft = useFocusedDrafts()[draftId];
  const { error, refetch } = useQuery({
    queryKey: ['creations', 'refresh', draftId, draft !== undefined],
    queryFn: () => authoring.refreshDraft(draftId).then(() => null),
    enabled: isFocused && !isGuest,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  if (draft) return children(draft);
  return (
    <Page>
      <TitleBar title={t('tabs.create')} onBack={navigateBack} />
      <PageBody>
        {isGuest && <GuestPrompt />}
        {!isGuest && error && <LoadFailure error={error} onRetry={refetch} />}
        {!isGuest && !error && (
          <Skeleton className="gap-5">
            <SkeletonBlock className="h-44 rounded-card" />
            <SkeletonRows />
          </Skeleton>
        )}
      </PageBody>
    </Page>
  );
}

type DraftGateProps = { draftId: string; screen: ComponentType<DraftScreenProps> };

export function DraftGate({ draftId, screen: Screen }: DraftGateProps): ReactElement {
  return <DraftLoader draftId={draftId}>{(draft) => <Screen draft={draft} />}</DraftLoader>;
}

type StopGateProps = { draftId: string; stopId: string; screen: ComponentType<StopScreenProps> };

export function StopGate({ draftId, stopId, screen: Screen }: StopGateProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();

  function changeStop(changes: Partial<DraftStopContent>): void {
    authoring.editContent(draftId, (content) => updateStop(content, stopId, changes));
  }

  function renderStop(draft: LocalDraft): ReactElement {
    const stopIndex = draft.content.stops.findIndex(({ id }) => id === stopId);
    const stop = draft.content.stops[stopIndex];
    if (stop)
      return <Screen draft={draft} stop={stop} stopIndex={stopIndex} onChange={changeStop} />;
    return (
      <Page>
        <TitleBar title={t('common:tabs.create')} onBack={navigateBack} />
        <StateMessage icon="map-pin" title={t('stop.gone')} />
      </Page>
    );
  }

  return <DraftLoader draftId={draftId}>{renderStop}</DraftLoader>;
}
