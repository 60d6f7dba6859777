import { EXPERIENCE_TYPES, fillStopNumbers, LIMITS, type DraftContent } from '@cobbletale/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { TYPE_ICONS } from '@/components/common/typeIcons';
import { ChoiceRow, ListRow, Page, PageBody, SectionHeading, TextField } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { formatLanguageName } from '@/i18n/formatters';

import type { DraftScreenProps } from '../editor/DraftGate';
import { EditorFooter } from '../editor/EditorFooter';
import { StepHeader } from '../editor/StepHeader';
import { getDraftHref, type PageTarget } from '../editorRoutes';
import { CoverPicker } from './CoverPicker';
import { OfficialSwitch } from './OfficialSwitch';

export function DetailsStepScreen({ draft }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();
  const { field: targetField } = useLocalSearchParams<PageTarget>();
  const { id, content } = draft;
  const isMuseumGuide = content.type === 'museum_guide';

  function changeFields(changes: Partial<DraftContent>): void {
    authoring.editContent(id, (current) => ({ ...current, ...changes }));
  }

  return (
    <Page>
      <StepHeader draft={draft} currentStep="details" />
      <PageBody className="gap-4">
        <CoverPicker draft={draft} />
        <TextField
          label={t('fields.title')}
          autoFocus={targetField === 'title'}
          value={content.title}
          characterLimit={LIMITS.title.max}
          onChangeText={(title) => changeFields({ title })}
        />
        <TextField
          multiline
          label={t('fields.description')}
          placeholder={t('details.descriptionPlaceholder')}
          autoFocus={targetField === 'description'}
          value={content.description}
          characterLimit={LIMITS.description.max}
          onChangeText={(description) => changeFields({ description })}
        />
        <TextField
          label={t('fields.city')}
          autoCapitalize="words"
          autoFocus={targetField === 'city'}
          value={content.city}
          characterLimit={LIMITS.placeName.max}
          onChangeText={(city) => changeFields({ city })}
        />
        {isMuseumGuide && (
          <TextField
            label={t('fields.venue')}
            placeholder={t('details.venuePlaceholder')}
            autoCapitalize="words"
            autoFocus={targetField === 'venue'}
            value={content.venue}
            characterLimit={LIMITS.placeName.max}
            onChangeText={(venue) => changeFields({ venue })}
          />
        )}
        <View>
          {isMuseumGuide && (
            <ListRow
              icon="map-pin"
              label={t('details.venuePosition')}
              value={t(content.startLat === null ? 'notSet' : 'added')}
              onPress={() => router.push(getDraftHref(id, 'venue'))}
            />
          )}
          <ListRow
            icon="globe"
            label={t('details.language')}
            value={formatLanguageName(content.language)}
            onPress={() => router.push(getDraftHref(id, 'language'))}
          />
          <OfficialSwitch
            isOn={content.official}
            onChange={(official) => changeFields({ official })}
          />
        </View>
        <SectionHeading title={t('details.type')} />
        <View role="radiogroup" aria-label={t('details.type')} className="-mt-3 gap-1">
          {EXPERIENCE_TYPES.map((type) => (
            <ChoiceRow
              key={type}
              icon={TYPE_ICONS[type]}
              label={t(`common:types.${type}`)}
              description={t(`typeHints.${type}`)}
              isSelected={content.type === type}
              onPress={() =>
                authoring.editContent(id, (current) => fillStopNumbers({ ...current, type }))
              }
            />
          ))}
        </View>
      </PageBody>
      <EditorFooter draft={draft}>
        <GuardedButton
          label={t('details.next')}
          onPress={() => router.push(getDraftHref(id, 'stops'))}
        />
      </EditorFooter>
    </Page>
  );
}
