import type { Creation } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/design-system';

type HiddenNoticeProps = {
  creation: Pick<
    Creation,
    'id' | 'hiddenReason' | 'hiddenNote' | 'hasOpenAppeal' | 'hasUnpublishedChanges'
  >;
};

/** Why a creation is hidden, and the way to appeal. Renders nothing for one that is not hidden. */
export function HiddenNotice({ creation }: HiddenNoticeProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const { id, hiddenReason, hiddenNote, hasOpenAppeal, hasUnpublishedChanges } = creation;
  if (hiddenReason === null) return null;

  const appealButton = (
    <Button
      label={t(hasOpenAppeal ? 'hiddenNotice.resend' : 'appeal.action')}
      variant="outline"
      size="small"
      onPress={() => router.push({ pathname: '/experience/[id]/appeal', params: { id } })}
    />
  );
  if (hasOpenAppeal) {
    return (
      <Banner
        icon="clock"
        tone="info"
        title={t('hiddenNotice.waitingTitle')}
        description={t('hiddenNotice.waitingBody')}
        action={hasUnpublishedChanges && appealButton}
      />
    );
  }
  const lines = [
    `${t(`hiddenNotice.reasons.${hiddenReason}`)} ${t('hiddenNotice.nextStep')}`,
    ...(hiddenNote ? [t('moderatorNote', { note: hiddenNote })] : []),
  ];
  return (
    <Banner
      icon="eye-off"
      tone="danger"
      title={t('hiddenNotice.title')}
      description={lines.join('\n\n')}
      action={appealButton}
    />
  );
}
