import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRefusal } from '@/authoring/localDraft';
import { Banner, Button, ListRow, RoundButton, Sheet } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeErrorCode } from '@/i18n/errorMessages';

import type { DraftScreenProps } from './DraftGate';
import { NoticeRow } from './NoticeRow';
import { formatStopReference } from './stopLabels';

const EDITOR_CODES = [
  'not_audio',
  'not_photo',
  'copy_failed',
  'no_matching_stop',
  'unknown_stop_number',
  'ambiguous_stop_number',
  'too_many_photos',
  'too_many_stops',
  'stop_has_audio',
  'stop_has_script',
  'script_unreadable',
  'script_not_utf8',
  'script_too_large',
] as const;

type RefusalNoticeProps = DraftScreenProps & {
  /** When false, the notice appears only once a file is refused while it is mounted. */
  isShownInitially: boolean;
  /** When true, a single refusal also takes one row, and its cause is in the sheet. */
  isCollapsed: boolean;
};

/** Lists the files that were not added, until the creator dismisses them. */
export function RefusalNotice({
  draft,
  isShownInitially,
  isCollapsed,
}: RefusalNoticeProps): ReactElement | null {
  const { t } = useTranslation('create');
  const { drafts } = useRuntime().authoring;
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstRefusal] = draft.refusals;
  const [initialRefusals] = useState(draft.refusals);
  const isShown =
    isShownInitially || draft.refusals.some((refusal) => !initialRefusals.includes(refusal));
  if (!firstRefusal || !isShown) return null;

  const title = t('refusals.title', { count: draft.refusals.length });

  function describeRefusal({ code, format, number, stopId }: FileRefusal): string {
    const editorCode = EDITOR_CODES.find((candidate) => candidate === code);
    const cause = editorCode
      ? t(`refusals.codes.${editorCode}`, { number })
      : describeErrorCode(code, format);
    const stop = draft.content.stops.find(({ id }) => id === stopId);
    if (!stop) return cause;
    const outcome = stop.audioUrl === null ? cause : `${cause} ${t('refusals.audioKept')}`;
    return `${formatStopReference(draft.content, stop.id)}\n${outcome}`;
  }

  function dismissRefusals(): void {
    setIsListOpen(false);
    void drafts.update(draft.id, (current) => ({ ...current, refusals: [] }));
  }

  if (draft.refusals.length === 1 && !isCollapsed) {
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
      <NoticeRow
        icon="alert-circle"
        tone="danger"
        message={title}
        action={{ label: t('refusals.show'), onPress: () => setIsListOpen(true) }}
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
