import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRefusal } from '@/authoring/localDraft';
import { Banner, Button, ListRow, RoundButton, Sheet } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeErrorCode } from '@/i18n/errorMessages';

import type { DraftScreenProps } from './DraftGate';

const EDITOR_CODES = [
  'not_audio',
  'not_photo',
  'copy_failed',
  'no_matching_stop',
  'too_many_photos',
  'too_many_stops',
  'stop_has_audio',
  'stop_has_script',
  'script_unreadable',
  'script_too_large',
] as const;

/** Lists the files that were not added, until the creator dismisses them. */
export function RefusalNotice({ draft }: DraftScreenProps): ReactElement | null {
  const { t } = useTranslation('create');
  const { drafts } = useRuntime().authoring;
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstRefusal] = draft.refusals;
  if (!firstRefusal) return null;

  const title = t('refusals.title', { count: draft.refusals.length });

  function describeRefusal({ code, format }: FileRefusal): string {
    const editorCode = EDITOR_CODES.find((candidate) => candidate === code);
    return editorCode ? t(`refusals.codes.${editorCode}`) : describeErrorCode(code, format);
  }

  function dismissRefusals(): void {
    setIsListOpen(false);
    void drafts.update(draft.id, (current) => ({ ...current, refusals: [] }));
  }

  if (draft.refusals.length === 1) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={firstRefusal.name ? t('refusals.named', { name: firstRefusal.name }) : title}
        description={describeRefusal(firstRefusal)}
        action={
          <RoundButton
            icon="x"
            variant="plain"
            label={t('refusals.dismiss')}
            className="-mx-3"
            onPress={dismissRefusals}
          />
        }
      />
    );
  }
  return (
    <>
      <Banner
        icon="alert-circle"
        tone="danger"
        title={title}
        action={
          <Button
            label={t('refusals.show')}
            size="small"
            variant="outline"
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)}>
          {draft.refusals.map((refusal, index) => (
            <ListRow
              key={index}
              icon="file"
              iconTone="danger"
              label={refusal.name || t('refusals.unnamed')}
              description={describeRefusal(refusal)}
            />
          ))}
          <Button
            label={t('refusals.dismiss')}
            variant="secondary"
            className="mt-3"
            onPress={dismissRefusals}
          />
        </Sheet>
      )}
    </>
  );
}
