import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDraft } from '@/authoring/localDraft';
import { Text, Touchable } from '@/design-system';

import { getDraftHref } from '../editorRoutes';
import { EditorTitleBar } from './EditorTitleBar';

const STEPS = ['details', 'stops', 'preview'] as const;

const STEP_STYLES = {
  earlier: { bar: 'bg-success', tone: 'secondary' },
  current: { bar: 'bg-accent', tone: 'accent' },
  later: { bar: 'bg-track', tone: 'muted' },
} as const;

type Step = (typeof STEPS)[number];
type StepHeaderProps = { draft: LocalDraft; currentStep: Step };

export function StepHeader({ draft, currentStep }: StepHeaderProps): ReactElement {
  const { t } = useTranslation('create');

  function getRelation(step: Step): keyof typeof STEP_STYLES {
    if (step === currentStep) return 'current';
    return STEPS.indexOf(step) < STEPS.indexOf(currentStep) ? 'earlier' : 'later';
  }

  function openStep(step: Step): void {
    const href = getDraftHref(draft.id, step);
    if (getRelation(step) === 'earlier') router.dismissTo(href);
    if (getRelation(step) === 'later') router.push(href);
  }

  return (
    <>
      <EditorTitleBar title={t(`steps.${currentStep}`)} draft={draft} />
      <View role="tablist" className="flex-row gap-1.5 px-gutter">
        {STEPS.map((step, index) => {
          const { bar, tone } = STEP_STYLES[getRelation(step)];
          return (
            <Touchable
              key={step}
              role="tab"
              aria-selected={step === currentStep}
              className="min-h-target flex-1 gap-1.5 pt-0.5"
              onPress={() => openStep(step)}
            >
              <View className={`h-1 rounded-full ${bar}`} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
              >{`${index + 1}. ${t(`steps.${step}`)}`}</Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
