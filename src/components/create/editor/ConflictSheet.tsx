import { findDraftDifferences, type Draft, type DraftContent } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toServerContent } from '@/authoring/draftConversion';
import type { ConflictChoice } from '@/authoring/draftSync';
import type { LocalDraft } from '@/authoring/localDraft';
import { ListRow, Sheet, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

type ConflictSheetProps = { draft: LocalDraft; serverDraft: Draft; onClose: () => void };

export function ConflictSheet({ draft, serverDraft, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatTimeAgo } = useFormatters();
  const { authoring } = useRuntime();

  function describeVersion({ title, stops }: DraftContent, updatedAt: string): string {
    return [
      title.trim() || t('untitled'),
      t('common:stopCount', { count: stops.length }),
      formatTimeAgo(updatedAt),
    ].join(' · ');
  }

  function listDifferences(): string[] {
    const { hasDifferentDetails, hasDifferentOrder, stops } = findDraftDifferences(
      toServerContent(draft),
      serverDraft,
    );
    return [
      ...(hasDifferentDetails ? [t('conflict.details')] : []),
      ...(hasDifferentOrder ? [t('conflict.order')] : []),
      ...stops.map(({ title }) => t('stop.quotedTitle', { title: title.trim() || t('untitled') })),
    ];
  }

  function chooseVersion(choice: ConflictChoice): void {
    onClose();
    void authoring.sync.resolveConflict(draft.id, choice);
  }

  const differences = listDifferences();
  return (
    <Sheet title={t('conflict.question')} className="gap-1.5" onClose={onClose}>
      <Text tone="secondary">{t('conflict.body')}</Text>
      {differences.length > 0 && (
        <Text variant="smallStrong" tone="accent" numberOfLines={4}>
          {t('conflict.differences', { parts: differences.join(', ') })}
        </Text>
      )}
      <ListRow
        icon="smartphone"
        label={t('conflict.keepLocal')}
        description={describeVersion(draft.content, draft.updatedAt)}
        onPress={() => chooseVersion('local')}
      />
      <ListRow
        icon="cloud"
        label={t('conflict.keepServer')}
        description={describeVersion(serverDraft, serverDraft.updatedAt)}
        onPress={() => chooseVersion('server')}
      />
      <ListRow
        icon="copy"
        label={t('conflict.keepBoth')}
        description={t('conflict.keepBothHint')}
        onPress={() => chooseVersion('both')}
      />
    </Sheet>
  );
}
