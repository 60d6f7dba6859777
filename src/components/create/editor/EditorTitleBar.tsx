import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isUntouched, type LocalDraft } from '@/authoring/localDraft';
import { Banner, Button, Icon, Text, TitleBar, useIsNarrow } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useEditorBack } from './useEditorBack';

type EditorTitleBarProps = { title: string; draft: LocalDraft };

/** A title bar that also says whether the draft is stored on the phone. */
export function EditorTitleBar({ title, draft }: EditorTitleBarProps): ReactElement {
  const { t } = useTranslation(['create', 'common', 'errors']);
  const navigateBack = useEditorBack();
  const isNarrow = useIsNarrow();
  const { drafts } = useRuntime().authoring;
  const hasWriteFailed = useStore(drafts.writeStates, (states) => states[draft.id] === 'failed');
  const isSaved = !hasWriteFailed && !isUntouched(draft);
  return (
    <>
      <TitleBar
        title={title}
        onBack={navigateBack}
        trailing={
          isSaved && (
            <View className="flex-row items-center gap-1">
              <Icon name="check" size={14} tone="success" />
              <Text variant="caption" tone="success" maxFontSizeMultiplier={1.2}>
                {t(isNarrow ? 'savedShort' : 'saved')}
              </Text>
            </View>
          )
        }
      />
      {hasWriteFailed && (
        <Banner
          isFullWidth
          icon="hard-drive"
          tone="danger"
          title={t('notSaved')}
          description={t('errors:storageFailed')}
          action={
            <Button label={t('common:retry')} size="small" onPress={() => drafts.put(draft)} />
          }
        />
      )}
    </>
  );
}
