import { LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findMedia, isUnchecked, type DraftMedia } from '@/authoring/localDraft';
import { discardTake, keepTake, putTake } from '@/authoring/mediaEdits';
import { GuardedButton } from '@/components/common/GuardedButton';
import { FormError } from '@/components/forms/FormError';
import { Button, RoundButton, showToast, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import type { StopScreenProps } from '../editor/DraftGate';
import { pickAudioFile } from '../editor/pickers';
import { useEditorBack } from '../editor/useEditorBack';
import { AudioPreview } from './AudioPreview';

type StopProps = Pick<StopScreenProps, 'draft' | 'stop'>;
type AudioDockProps = StopProps & { nextStopButton: ReactElement };
type TakeReviewProps = StopProps & { take: DraftMedia; onRecord: () => void };

function TakeReview({ draft, stop, take, onRecord }: TakeReviewProps): ReactElement {
  const { t } = useTranslation('create');
  const { drafts, recording } = useRuntime().authoring;
  // A take that was never stopped has no length, and the server judges it.
  const isTooShort = take.audioSec !== null && take.audioSec < LIMITS.audioSec.min;

  function keepReviewedTake(): void {
    recording.clearNotice();
    void drafts.update(draft.id, (current) => keepTake(current, stop.id));
  }

  function restoreTake(): void {
    void drafts.update(draft.id, (current) => putTake(current, stop.id, take));
  }

  function discardReviewedTake(): void {
    recording.clearNotice();
    void drafts.update(draft.id, (current) => discardTake(current, stop.id));
    showToast(t('audio.discarded'), {
      tone: 'info',
      action: { label: t('undo'), onPress: restoreTake },
    });
  }

  return (
    <>
      <AudioPreview
        key={take.id}
        media={take}
        label={t(isUnchecked(take) ? 'audio.recoveredTake' : 'audio.newTake')}
        tone="accent"
      />
      {isTooShort && <FormError message={t('audio.takeTooShort')} />}
      {!isTooShort && stop.audioUrl !== null && (
        <Text variant="small" tone="secondary">
          {t('audio.replaces')}
        </Text>
      )}
      <View className="flex-row gap-2.5">
        <GuardedButton
          label={t('audio.discard')}
          variant="secondary"
          className="shrink grow"
          onPress={discardReviewedTake}
        />
        <GuardedButton
          label={t(isTooShort ? 'audio.record' : 'audio.keep')}
          icon={isTooShort ? 'mic' : 'check'}
          className="shrink grow-[3]"
          onPress={isTooShort ? onRecord : keepReviewedTake}
        />
      </View>
    </>
  );
}

/** A stop's audio while nothing is being recorded. */
export function AudioDock({ draft, stop, nextStopButton }: AudioDockProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const navigateBack = useEditorBack();
  const { importer, recording } = useRuntime().authoring;
  const isStarting = useStore(recording, (state) => state.phase === 'starting');
  const take = findMedia(draft, draft.takes[stop.id]);
  const audio = findMedia(draft, stop.audioUrl);

  function startRecording(): void {
    void recording.start({ draftId: draft.id, stopId: stop.id });
  }

  async function importAudio(): Promise<void> {
    recording.clearNotice();
    await importer.importIntoSlot(
      draft.id,
      { kind: 'audio', stopId: stop.id },
      await pickAudioFile(),
    );
  }

  // A preview unmounts before the microphone opens, so it is never recorded.
  if (take && !isStarting)
    return <TakeReview draft={draft} stop={stop} take={take} onRecord={startRecording} />;
  if (!audio || isStarting) {
    return (
      <View className="flex-row gap-2.5">
        <Button
          label={t('audio.import')}
          variant="secondary"
          disabled={isStarting}
          className="shrink grow"
          onPress={importAudio}
        />
        <GuardedButton
          label={t('audio.record')}
          icon="mic"
          isBusy={isStarting}
          className="shrink grow-[3]"
          onPress={startRecording}
        />
      </View>
    );
  }
  return (
    <>
      {audio.name !== '' && (
        <Text variant="caption" tone="muted" numberOfLines={1} className="-my-1">
          {audio.name}
        </Text>
      )}
      <AudioPreview
        key={audio.id}
        media={audio}
        label={t(isUnchecked(audio) ? 'notChecked' : 'audio.ready')}
        tone={isUnchecked(audio) ? 'secondary' : 'success'}
      >
        <RoundButton icon="upload" label={t('audio.importAnother')} onPress={importAudio} />
        <RoundButton icon="mic" label={t('audio.recordAgain')} onPress={startRecording} />
      </AudioPreview>
      {isUnchecked(audio) && (
        <Text variant="caption" tone="muted" className="-mt-1">
          {t('notCheckedHint')}
        </Text>
      )}
      <View className="flex-row gap-2.5">
        <GuardedButton
          label={t('common:done')}
          variant="secondary"
          className="grow"
          onPress={navigateBack}
        />
        {nextStopButton}
      </View>
    </>
  );
}
