import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Page, PageBody, SectionHeading, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { AudioDock } from '../audio/AudioDock';
import { RecordingNoticeBanner } from '../audio/RecordingNoticeBanner';
import { RecordingPanel } from '../audio/RecordingPanel';
import type { StopScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { EditorTitleBar } from '../editor/EditorTitleBar';
import { formatStopOrdinal } from '../editor/stopLabels';
import { markStopEdited } from '../stops/useEditedStop';
import { NextStopButton } from './NextStopButton';
import { StopForm } from './StopForm';

/** Large enough to read aloud at arm's length. */
const PROMPTER_TEXT_STYLE = { fontSize: 21, lineHeight: 32 };

function Prompter({ stop }: Pick<StopScreenProps, 'stop'>): ReactElement {
  const { t } = useTranslation('create');
  const script = stop.text.trim();
  return (
    <PageBody className="gap-2">
      <SectionHeading title={stop.title.trim() || t('fields.text')} />
      <Text tone={script ? 'primary' : 'secondary'} style={PROMPTER_TEXT_STYLE}>
        {script || t('audio.noScript')}
      </Text>
    </PageBody>
  );
}

export function StopEditorScreen(props: StopScreenProps): ReactElement {
  const { draft, stop, stopIndex } = props;
  const { recording } = useRuntime().authoring;
  const isRecording = useStore(recording, ({ phase }) => phase !== 'idle' && phase !== 'starting');
  // Read once, because renumbering moves the open stop.
  const [nextStopId] = useState(draft.content.stops[stopIndex + 1]?.id);

  useEffect(() => markStopEdited(stop.id), [stop.id]);

  // Leaving the screen ends a recording and keeps it as a take.
  useFocusEffect(useCallback(() => (): void => void recording.close(), [recording]));

  return (
    <Page>
      <EditorTitleBar title={formatStopOrdinal(draft.content, stopIndex)} draft={draft} />
      {isRecording ? <Prompter stop={stop} /> : <StopForm {...props} />}
      <EditorFooter
        draft={draft}
        context={isRecording ? 'recording' : 'stop'}
        className="rounded-t-sheet border border-b-0 border-line bg-raised pt-4"
      >
        <RecordingNoticeBanner stopId={stop.id} />
        {isRecording ? (
          <RecordingPanel />
        ) : (
          <AudioDock
            draft={draft}
            stop={stop}
            nextStopButton={<NextStopButton draft={draft} nextStopId={nextStopId} />}
          />
        )}
      </EditorFooter>
    </Page>
  );
}
