import { APP_LANGUAGES, foldText } from '@cobbletale/domain';
import { FlashList } from '@shopify/flash-list';
import languageCodes from 'iso-639-1';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChoiceRow, Page, sizes, StateMessage, TitleBar } from '@/design-system';
import { SearchField } from '@/design-system/SearchField';
import { useRuntime } from '@/hooks/useRuntime';
import { formatLanguageName } from '@/i18n/formatters';

import type { DraftScreenProps } from '../editor/DraftGate';
import { useEditorBack } from '../editor/useEditorBack';

const COMMON_CODES = ['de', 'it', 'pt', 'nl', 'pl', 'ru', 'zh', 'ja', 'ko', 'ar'];

function listMatchingCodes(query: string, selectedCode: string): string[] {
  const codes = new Set([
    selectedCode,
    ...APP_LANGUAGES,
    ...COMMON_CODES,
    ...languageCodes.getAllCodes(),
  ]);
  return [...codes].filter((code) =>
    foldText(`${formatLanguageName(code)} ${languageCodes.getName(code)}`).includes(
      foldText(query),
    ),
  );
}

export function SpokenLanguageScreen({ draft }: DraftScreenProps): ReactElement {
  const { t, i18n } = useTranslation('create');
  const navigateBack = useEditorBack();
  const { authoring } = useRuntime();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const selectedCode = draft.content.language;

  function selectLanguage(language: string): void {
    authoring.editContent(draft.id, (content) => ({ ...content, language }));
    navigateBack();
  }

  return (
    <Page>
      <TitleBar title={t('details.language')} onBack={navigateBack} />
      <View className="px-gutter pb-2">
        <SearchField label={t('details.findLanguage')} value={query} onChangeText={setQuery} />
      </View>
      <View role="radiogroup" aria-label={t('details.language')} className="flex-1">
        <FlashList
          data={listMatchingCodes(query, selectedCode)}
          keyExtractor={(code) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: insets.bottom }}
          ListEmptyComponent={
            <StateMessage
              icon="globe"
              title={t('details.noLanguage')}
              description={t('details.noLanguageHint')}
            />
          }
          renderItem={({ item: code }) => (
            <ChoiceRow
              label={formatLanguageName(code)}
              description={i18n.language === 'en' ? languageCodes.getName(code) : undefined}
              isSelected={code === selectedCode}
              onPress={() => selectLanguage(code)}
            />
          )}
        />
      </View>
    </Page>
  );
}
