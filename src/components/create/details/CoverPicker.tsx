import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMedia } from '@/authoring/localDraft';
import { Button, Icon, Text, Touchable } from '@/design-system';

import { DraftPicture } from '../DraftPicture';
import type { DraftScreenProps } from '../editor/DraftGate';
import { PhotoSourceSheet } from '../editor/PhotoSourceSheet';

export function CoverPicker({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const [isPicking, setIsPicking] = useState(false);
  const cover = findMedia(draft, draft.content.coverUrl);
  const label = t(cover ? 'details.changeCover' : 'details.addCover');
  return (
    <>
      {cover ? (
        <DraftPicture
          media={cover}
          size="full"
          className="h-[160px] items-end justify-end rounded-card p-3"
        >
          {cover.url === null && (
            <Text
              variant="caption"
              className="absolute left-3 top-3 overflow-hidden rounded-full bg-ground/90 px-2.5 py-1.5"
            >
              {t('notChecked')}
            </Text>
          )}
          <Button
            label={label}
            icon="camera"
            variant="overlay"
            size="small"
            onPress={() => setIsPicking(true)}
          />
        </DraftPicture>
      ) : (
        <Touchable
          aria-label={label}
          className="min-h-[160px] items-center justify-center gap-1 rounded-card border border-dashed border-accent bg-raised px-4"
          onPress={() => setIsPicking(true)}
        >
          <Icon name="camera" size={28} tone="accent" />
          <Text variant="label" tone="accent" className="mt-1">
            {label}
          </Text>
          <Text variant="small" tone="secondary" className="text-center">
            {t('details.coverHint')}
          </Text>
        </Touchable>
      )}
      {isPicking && (
        <PhotoSourceSheet
          title={label}
          draftId={draft.id}
          slot={{ kind: 'cover' }}
          maxCount={1}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
