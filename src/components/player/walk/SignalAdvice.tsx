import { isSignalFault, type Signal } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';

const BOX_CLASSES = 'min-h-target justify-center rounded-field bg-accent-surface px-3.5 py-2';
const NO_BREAK_SPACE = '\u00a0';

type SignalAdviceProps = {
  /** An offer has neither the status line nor the "I'm here" button that the advice refers to. */
  isInOffer?: boolean;
};

/** How to mend whatever keeps arrivals from being detected. */
export function SignalAdvice({ isInOffer = false }: SignalAdviceProps): ReactElement | null {
  const { t } = useTranslation(['player', 'common']);
  const { listening, services } = useRuntime();
  const signal = useTour((tour) => tour.signal);
  if (!isSignalFault(signal)) return null;

  const settingsAction = { label: t('common:openSettings'), onPress: services.device.openSettings };
  const actions: Partial<Record<Signal, typeof settingsAction>> = {
    denied: settingsAction,
    approximate: settingsAction,
    services_off: settingsAction,
    undetermined: { label: t('signal.allow'), onPress: listening.requestPermissions },
    suspended: {
      label: t('signal.resume'),
      onPress: () => listening.send({ type: 'resume_location' }),
    },
  };
  const action = actions[signal];

  const content = (
    <Text variant="small">
      {/* Weak GPS still gives a distance, so the status line does not name it. */}
      {(isInOffer || signal === 'weak') && (
        <Text variant="smallStrong">{`${t(`signal.${signal}.title`)}. `}</Text>
      )}
      {t(isInOffer ? 'signal.mayMissStops' : `signal.${signal}.advice`)}{' '}
      <Text variant="smallStrong" tone="accent">
        {action?.label.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>
    </Text>
  );

  if (!action) return <View className={BOX_CLASSES}>{content}</View>;
  return (
    <Touchable className={BOX_CLASSES} onPress={action.onPress}>
      {content}
    </Touchable>
  );
}
