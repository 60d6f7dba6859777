import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreationRow } from '@/authoring/creationRows';
import { getPrintKitHref } from '@/components/share/printKitHref';
import { useShareExperience } from '@/components/share/useShareExperience';
import { Button, ListRow, Sheet, Text, useIsCompact } from '@/design-system';

import { DraftPicture } from '../DraftPicture';

type PublishedSheetProps = { row: CreationRow; onClose: () => void };

/** Announces a publication, and offers the ways to bring listeners to it. */
export function PublishedSheet({
  row: { id, type, title, cover },
  onClose,
}: PublishedSheetProps): ReactElement {
  const { t } = useTranslation(['create', 'share']);
  const shareExperience = useShareExperience();
  const isCompact = useIsCompact();

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={t(`publish.live.${type}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('share:action')}
          icon="share"
          onPress={() => shareExperience({ id, title })}
        />
      }
    >
      <DraftPicture
        media={cover}
        size="full"
        className={`mb-3 rounded-card ${isCompact ? 'h-[104px]' : 'h-[180px]'}`}
      />
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="small" tone="secondary" className="mb-1">
        {t('publish.liveBody')}
      </Text>
      <ListRow
        icon="eye"
        label={t('creations.view')}
        onPress={() => openScreen({ pathname: '/experience/[id]', params: { id } })}
      />
      {type === 'museum_guide' && (
        <ListRow
          icon="printer"
          label={t('share:print.title')}
          onPress={() => openScreen(getPrintKitHref(id))}
        />
      )}
    </Sheet>
  );
}
