import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, Button, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/i18n/errorMessages';

import { MY_CREATIONS_HREF } from '../editorRoutes';
import { ConflictSheet } from './ConflictSheet';
import type { DraftScreenProps } from './DraftGate';

/** Says why the draft does not reach the server, and what resolves it. */
export function SyncNotice({ draft }: DraftScreenProps): ReactElement | null {
  const { t } = useTranslation('create');
  const { authoring } = useRuntime();
  const isExpired = useSession().status === 'expired';
  const problem = useStore(authoring.sync, (problems) => problems[draft.id]);
  const [isChoosing, setIsChoosing] = useState(false);

  async function keepDeletedDraft(): Promise<void> {
    router.dismissTo(MY_CREATIONS_HREF);
    const isRecreated = await authoring.recreateDraft(draft.id);
    showToast(t(isRecreated ? 'sync.recreated' : 'notSaved'), {
      tone: isRecreated ? 'success' : 'danger',
    });
  }

  if (isExpired) {
    return (
      <Banner
        icon="lock"
        title={t('sync.phoneOnly')}
        action={
          <Button label={t('sync.signIn')} size="small" onPress={() => router.push('/sign-in')} />
        }
      />
    );
  }
  switch (problem?.kind) {
    case undefined:
      return null;
    case 'refused':
      return (
        <Banner
          icon="cloud-off"
          title={t('sync.phoneOnly')}
          description={
            problem.error.code === 'invalid_input'
              ? t('sync.invalidText')
              : describeError(problem.error)
          }
        />
      );
    case 'deleted':
      return (
        <Banner
          icon="trash-2"
          tone="danger"
          title={t('sync.deleted')}
          action={<Button label={t('sync.recreate')} size="small" onPress={keepDeletedDraft} />}
        />
      );
    case 'conflict':
      return (
        <>
          <Banner
            icon="git-branch"
            title={t('sync.conflict')}
            action={
              <Button
                label={t('conflict.choose')}
                size="small"
                onPress={() => setIsChoosing(true)}
              />
            }
          />
          {isChoosing && (
            <ConflictSheet
              draft={draft}
              serverDraft={problem.serverDraft}
              onClose={() => setIsChoosing(false)}
            />
          )}
        </>
      );
  }
}
