import { endpoints, type ModerationCase } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useModerationMutation } from './useModerationMutation';

const ENDPOINT_BY_DECISION = {
  dismiss: endpoints.dismissReports,
  hide: endpoints.hideReported,
  restore: endpoints.restoreReported,
};
type Decision = keyof typeof ENDPOINT_BY_DECISION;

const ACTIONS = {
  dismiss: { decision: 'dismiss', icon: 'x', variant: 'secondary' },
  hide: { decision: 'hide', icon: 'eye-off', variant: 'primary' },
  keepHidden: { decision: 'hide', icon: undefined, variant: 'secondary' },
  restore: { decision: 'restore', icon: 'rotate-ccw', variant: 'outline' },
} as const;

const ACTION_NAMES_BY_STAGE = {
  open: ['dismiss', 'hide'],
  hidden: ['restore'],
  appealed: ['keepHidden', 'restore'],
} as const;

type CaseActionsProps = {
  moderationCase: ModerationCase;
  stage: keyof typeof ACTION_NAMES_BY_STAGE;
};

export function CaseActions({ moderationCase, stage }: CaseActionsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const { id, targetType, experienceId, reports } = moderationCase;
  const mutation = useModerationMutation(async (decision: Decision) => {
    await api.call(ENDPOINT_BY_DECISION[decision], { params: { id } });
    showToast(t(`outcomes.${decision}`));
  });

  /** Hiding an experience first asks for a note to its owner. */
  function startDecision(decision: Decision): void {
    if (decision !== 'hide' || targetType === 'review') return mutation.mutate(decision);
    router.push({
      pathname: '/experience/[id]/hide',
      params: { id: experienceId, reportId: id, reason: reports[0]?.reason, stage },
    });
  }

  return (
    <View className="flex-row gap-2.5">
      {ACTION_NAMES_BY_STAGE[stage].map((name) => {
        const { decision, icon, variant } = ACTIONS[name];
        return (
          <Button
            key={name}
            label={t(`actions.${name}`)}
            icon={icon}
            variant={variant}
            size="small"
            className="flex-1"
            disabled={mutation.isPending}
            isBusy={mutation.isPending && mutation.variables === decision}
            onPress={() => startDecision(decision)}
          />
        );
      })}
    </View>
  );
}
