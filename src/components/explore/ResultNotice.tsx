import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeading, StateMessage, Text } from '@/design-system';

import type { ResultNoticeKind } from './searchResults';

type ResultNoticeProps = {
  kind: ResultNoticeKind;
  onClearFilters: () => void;
  onRetry: () => void;
};

/** A row of the result list that is not a card. */
export function ResultNotice({ kind, onClearFilters, onRetry }: ResultNoticeProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);

  switch (kind) {
    case 'furtherAway':
      return <SectionHeading title={t('furtherAway')} className="pb-3 pt-2" />;
    case 'noMatchNearby':
      return (
        <Text tone="secondary" className="pb-2">
          {t('noMatchNearby')}
        </Text>
      );
    case 'nothingHere':
      return (
        <StateMessage icon="map-pin" title={t('nothingHere.title')}>
          <Button
            icon="mic"
            label={t('nothingHere.action')}
            onPress={() => router.push('/create')}
          />
        </StateMessage>
      );
    case 'noMatch':
      return (
        <StateMessage icon="search" title={t('noMatch.title')} description={t('noMatch.body')}>
          <Button label={t('filters.clear')} onPress={onClearFilters} />
        </StateMessage>
      );
    case 'noDownloads':
      return (
        <StateMessage
          icon="download"
          title={t('noDownloads.title')}
          description={t('noDownloads.body')}
        >
          <Button
            icon="refresh-cw"
            variant="secondary"
            label={t('common:retry')}
            onPress={onRetry}
          />
        </StateMessage>
      );
  }
}
