import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDraft } from '@/authoring/localDraft';
import { Icon, Text, Touchable } from '@/design-system';

import { getDraftHref } from '../editorRoutes';
import { findFaultySteps } from '../preview/checkRows';
import { EditorTitleBar } from './EditorTitleBar';

const STEPS = ['details', 'stops', 'preview'] as const;

const STEP_STYLES = {
  earlier: { bar: 'bg-success', tone: 'secondary' },
  faulty: { bar: 'bg-danger', tone: 'danger' },
  current: { bar: 'bg-accent', tone: 'accent' },
  later: { bar: 'bg-track', tone: 'muted' },
} as const;

type Step = (typeof STEPS)[number];
type StepHeaderProps = { draft: LocalDraft; currentStep: Step };

export function StepHeader({ draft, currentStep }: StepHeaderProps): ReactElement {
  const { t } = useTranslation('create');
  // Only earlier steps are marked, so typing in the first step checks nothing.
  const faultySteps = useMemo(
    () => (currentStep === 'details' ? new Set() : findFaultySteps(draft.content)),
    [currentStep, draft.content],
  );

  function getRelation(step: Step): 'earlier' | 'current' | 'later' {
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
          const isFaulty = getRelation(step) === 'earlier' && faultySteps.has(step);
          const { bar, tone } = STEP_STYLES[isFaulty ? 'faulty' : getRelation(step)];
          const label = `${index + 1}. ${t(`steps.${step}`)}`;
          return (
            <Touchable
              key={step}
              role="tab"
              aria-label={isFaulty ? t('steps.faulty', { step: label }) : label}
              aria-selected={step === currentStep}
              className="min-h-target flex-1 gap-1.5 pt-0.5"
              onPress={() => openStep(step)}
            >
              <View className={`h-1 rounded-full ${bar}`} />
              <View className="flex-row items-center gap-1">
                <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
                  {label}
                </Text>
                {isFaulty && <Icon name="alert-circle" size={12} tone={tone} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
