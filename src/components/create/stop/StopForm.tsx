import { getQuizState, LIMITS } from '@cobbletale/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findImpreciseFix } from '@/authoring/localDraft';
import { ListRow, PageBody, SectionHeading, TextField } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import type { StopScreenProps } from '../editor/DraftGate';
import { formatFieldName } from '../editor/stopLabels';
import { useEditorBack } from '../editor/useEditorBack';
import { getStopHref, type PageTarget, type StopPage } from '../editorRoutes';
import { useStopActions } from '../stops/useStopActions';
import { PhotoStrip } from './PhotoStrip';
import { StopNumberField } from './StopNumberField';

const SCRIPT_STYLE = { lineHeight: 23 };
const ROOM_HINT_STYLE = { minHeight: 72 };
const QUIZ_STATE_KEYS = { blank: 'optional', incomplete: 'incomplete', complete: 'added' } as const;

export function StopForm(props: StopScreenProps): ReactElement {
  const { draft, stop, stopIndex, onChange } = props;
  const { t } = useTranslation('create');
  const navigateBack = useEditorBack();
  const { formatDistance } = useFormatters();
  const { deleteStop } = useStopActions(draft);
  const { field: targetField } = useLocalSearchParams<PageTarget>();
  const impreciseFix = findImpreciseFix(draft, stop);
  const isMuseumGuide = draft.content.type === 'museum_guide';
  const calloutCount = stop.callouts.filter(({ text }) => text.trim() !== '').length;
  const openPage = (page: StopPage): void => router.push(getStopHref(draft.id, stop.id, page));

  function deleteAndLeave(): void {
    navigateBack();
    deleteStop(stopIndex);
  }

  return (
    <PageBody className="gap-4">
      <TextField
        label={t('fields.title')}
        autoFocus={targetField === 'title'}
        value={stop.title}
        characterLimit={LIMITS.stopTitle.max}
        onChangeText={(title) => onChange({ title })}
      />
      {isMuseumGuide ? (
        <>
          <StopNumberField {...props} />
          <TextField
            multiline
            style={ROOM_HINT_STYLE}
            label={formatFieldName(draft.content, 'directions')}
            placeholder={t('directions.museumPlaceholder')}
            autoFocus={targetField === 'directions'}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            value={stop.directions}
            characterLimit={LIMITS.directions.max}
            onChangeText={(directions) => onChange({ directions })}
          />
        </>
      ) : (
        <View className="-my-2">
          <ListRow
            icon="map-pin"
            iconTone={stop.lat === null ? 'danger' : undefined}
            label={t('pin.title')}
            description={
              impreciseFix &&
              t('pin.imprecise', { accuracy: formatDistance(impreciseFix.accuracyM) })
            }
            value={
              stop.lat === null
                ? t('notSet')
                : t('pin.radius', { radius: formatDistance(stop.triggerRadiusM) })
            }
            onPress={() => openPage('pin')}
          />
          <ListRow
            icon="corner-up-right"
            label={t('directions.label')}
            value={t(stop.directions.trim() ? 'added' : 'optional')}
            onPress={() => openPage('directions')}
          />
        </View>
      )}
      <PhotoStrip draft={draft} stop={stop} />
      <TextField
        multiline
        numberOfLines={6}
        style={SCRIPT_STYLE}
        label={formatFieldName(draft.content, 'text')}
        placeholder={t(isMuseumGuide ? 'stop.transcriptPlaceholder' : 'stop.scriptPlaceholder')}
        autoFocus={targetField === 'text'}
        value={stop.text}
        characterLimit={LIMITS.stopText.max}
        onChangeText={(text) => onChange({ text })}
      />
      <View>
        <SectionHeading title={t('stop.extras')} />
        <ListRow
          icon="zap"
          label={t('fields.callouts')}
          value={
            calloutCount > 0
              ? t('fraction', { part: calloutCount, total: LIMITS.calloutsPerStop.max })
              : t('optional')
          }
          onPress={() => openPage('callouts')}
        />
        <ListRow
          icon="help-circle"
          label={t('fields.quiz')}
          value={t(QUIZ_STATE_KEYS[stop.quiz ? getQuizState(stop.quiz) : 'blank'])}
          onPress={() => openPage('quiz')}
        />
        <ListRow
          icon="trash-2"
          tone="danger"
          label={t('stop.delete')}
          trailing={null}
          onPress={deleteAndLeave}
        />
      </View>
    </PageBody>
  );
}
