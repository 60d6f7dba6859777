import { findTextFaults } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/i18n/errorMessages';

import { MY_CREATIONS_HREF } from '../editorRoutes';
import { describeTextFault } from '../preview/checkRows';
import { ConflictSheet } from './ConflictSheet';
import type { DraftScreenProps } from './DraftGate';
import { NoticeRow } from './NoticeRow';

/** Names the first text that the server refuses. */
function InvalidTextNotice({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const [fault] = findTextFaults(draft.content);
  if (!fault) return <NoticeRow icon="cloud-off" message={t('sync.phoneOnly')} />;
  const { title, description, fixHref } = describeTextFault(draft, fault);
  return (
    <NoticeRow
      icon="cloud-off"
      message={t('sync.invalidText', { text: title, cure: description })}
      action={{ label: t('preview.fix'), onPress: () => router.navigate(fixHref) }}
    />
  );
}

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
      <NoticeRow
        icon="lock"
        message={t('sync.phoneOnly')}
        action={{ label: t('sync.signIn'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  switch (problem?.kind) {
    case undefined:
      return null;
    case 'refused':
      if (problem.error.code === 'invalid_input') return <InvalidTextNotice draft={draft} />;
      return (
        <NoticeRow
          icon="cloud-off"
          message={`${t('sync.phoneOnly')}. ${describeError(problem.error)}`}
        />
      );
    case 'deleted':
      return (
        <NoticeRow
          icon="trash-2"
          tone="danger"
          message={t('sync.deleted')}
          action={{ label: t('sync.recreate'), onPress: keepDeletedDraft }}
        />
      );
    case 'conflict':
      return (
        <>
          <NoticeRow
            icon="git-branch"
            message={t('sync.conflict')}
            action={{ label: t('conflict.choose'), onPress: () => setIsChoosing(true) }}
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
