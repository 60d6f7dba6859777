import { getQuizState, LIMITS } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, PageBody, SectionHeading, TextField } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import type { StopScreenProps } from '../editor/DraftGate';
import { useEditorBack } from '../editor/useEditorBack';
import { getStopHref, type StopPage } from '../editorRoutes';
import { useStopActions } from '../stops/useStopActions';
import { PhotoStrip } from './PhotoStrip';
import { StopNumberField } from './StopNumberField';

const SCRIPT_STYLE = { lineHeight: 23 };
const QUIZ_STATE_KEYS = { blank: 'optional', incomplete: 'incomplete', complete: 'added' } as const;

export function StopForm(props: StopScreenProps): ReactElement {
  const { draft, stop, stopIndex, onChange } = props;
  const { t } = useTranslation('create');
  const navigateBack = useEditorBack();
  const { formatDistance } = useFormatters();
  const { deleteStop } = useStopActions(draft);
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
        value={stop.title}
        characterLimit={LIMITS.stopTitle.max}
        onChangeText={(title) => onChange({ title })}
      />
      {isMuseumGuide && <StopNumberField {...props} />}
      <View className="-my-2">
        {!isMuseumGuide && (
          <ListRow
            icon="map-pin"
            iconTone={stop.lat === null ? 'danger' : undefined}
            label={t('pin.title')}
            value={
              stop.lat === null
                ? t('notSet')
                : t('pin.radius', { radius: formatDistance(stop.triggerRadiusM) })
            }
            onPress={() => openPage('pin')}
          />
        )}
        <ListRow
          icon="corner-up-right"
          label={t('directions.label')}
          value={t(stop.directions.trim() ? 'added' : 'optional')}
          onPress={() => openPage('directions')}
        />
      </View>
      <PhotoStrip draft={draft} stop={stop} />
      <TextField
        multiline
        numberOfLines={6}
        style={SCRIPT_STYLE}
        label={t('fields.text')}
        placeholder={t('stop.scriptPlaceholder')}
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
