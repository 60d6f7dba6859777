import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreationRow } from '@/authoring/creationRows';
import { getPrintKitHref } from '@/components/share/printKitHref';
import { useShareExperience } from '@/components/share/useShareExperience';
import { ConfirmSheet, ListRow, Sheet, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import { getDraftHref } from '../editorRoutes';

type Withdrawal = 'unpublish' | 'delete';
type CreationMenuProps = { row: CreationRow; onClose: () => void };

export function CreationMenu({ row, onClose }: CreationMenuProps): ReactElement {
  const { t } = useTranslation(['create', 'share', 'counts']);
  const { authoring, listening } = useRuntime();
  const shareExperience = useShareExperience();
  const [requestedWithdrawal, setRequestedWithdrawal] = useState<Withdrawal | null>(null);
  const { id, status } = row;
  const title = row.title || t('untitled');
  const isLive = status === 'published';
  const canPublish = isLive ? row.hasUnpublishedChanges : status !== 'hidden';

  const withdrawal = useMutation({
    mutationFn: (kind: Withdrawal) =>
      kind === 'delete' ? authoring.deleteCreation(id) : authoring.unpublish(id),
    onSuccess(_result, kind) {
      const isPlayingDeleted =
        kind === 'delete' && listening.store.getState().tour?.experience.id === id;
      if (isPlayingDeleted) {
        listening.endTour();
        listening.dismissRecap();
      }
      showToast(t(`creations.${kind}.done`));
      onClose();
    },
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  if (requestedWithdrawal) {
    const sentences = [t(`creations.${requestedWithdrawal}.body`, { title })];
    if (row.type === 'museum_guide' && row.version > 0)
      sentences.push(t(`creations.${requestedWithdrawal}.labels`));
    return (
      <ConfirmSheet
        title={t(`creations.${requestedWithdrawal}.question`)}
        description={sentences.join('\n\n')}
        confirmLabel={t(`creations.${requestedWithdrawal}.action`)}
        isDestructive={requestedWithdrawal === 'delete'}
        isBusy={withdrawal.isPending}
        onConfirm={() => withdrawal.mutate(requestedWithdrawal)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        icon="edit-3"
        label={t('creations.edit')}
        onPress={() => openScreen(getDraftHref(id, 'details'))}
      />
      {canPublish && (
        <ListRow
          icon="upload-cloud"
          label={t(isLive ? 'publish.changes' : 'publish.action')}
          onPress={() => openScreen(getDraftHref(id, 'preview'))}
        />
      )}
      {row.version > 0 && (
        <>
          <ListRow
            icon="eye"
            label={t('creations.view')}
            onPress={() => openScreen({ pathname: '/experience/[id]', params: { id } })}
          />
          <ListRow
            icon="bar-chart-2"
            label={t('counts:title')}
            onPress={() => openScreen(getDraftHref(id, 'counts'))}
          />
        </>
      )}
      {isLive && (
        <>
          <ListRow
            icon="share"
            label={t('share:action')}
            trailing={null}
            onPress={() => shareExperience({ id, title })}
          />
          <ListRow
            icon="printer"
            label={t('share:print.title')}
            onPress={() => openScreen(getPrintKitHref(id))}
          />
          <ListRow
            icon="archive"
            label={t('creations.unpublish.action')}
            trailing={null}
            onPress={() => setRequestedWithdrawal('unpublish')}
          />
        </>
      )}
      <ListRow
        icon="trash-2"
        tone="danger"
        label={t('creations.delete.action')}
        trailing={null}
        onPress={() => setRequestedWithdrawal('delete')}
      />
    </Sheet>
  );
}
