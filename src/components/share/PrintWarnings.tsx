import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreations } from '@/components/create/creations/useCreations';
import { getDraftHref } from '@/components/create/editorRoutes';
import { Banner, Button } from '@/design-system';

type WarningProps = { experience: Experience };

export function UnpublishedChangesWarning({
  experience: { id },
}: WarningProps): ReactElement | null {
  const { t } = useTranslation('share');
  const creation = useCreations().rows.find((row) => row.id === id);
  if (!creation?.hasUnpublishedChanges) return null;
  return (
    <Banner
      icon="edit-3"
      tone="info"
      title={t('print.pendingChanges')}
      description={t('print.pendingChangesBody')}
      action={
        <Button
          label={t('print.reviewChanges')}
          variant="outline"
          size="small"
          onPress={() => router.push(getDraftHref(id, 'preview'))}
        />
      }
    />
  );
}

export function MissingTranscriptsWarning({
  experience: { id, stops },
}: WarningProps): ReactElement | null {
  const { t } = useTranslation('share');
  const missingCount = stops.filter(({ text }) => text === '').length;
  if (missingCount === 0) return null;
  return (
    <Banner
      icon="alert-triangle"
      title={t('print.missingTranscripts', { count: missingCount, total: stops.length })}
      description={t('print.missingTranscriptsBody')}
      action={
        <Button
          label={t('print.addTranscripts')}
          variant="outline"
          size="small"
          onPress={() => router.push(getDraftHref(id, 'stops'))}
        />
      }
    />
  );
}
