import { getAccuracyM, MAX_PIN_ACCURACY_M, type LatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addImpreciseFix } from '@/authoring/localDraft';
import { Button, ProgressBar, Sheet, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { useStandingFix } from './useStandingFix';

type StandingSheetProps = {
  draftId: string;
  onPosition: (position: LatLng) => void;
  onUseMap: () => void;
  onClose: () => void;
};

/** Waits for a precise position, and asks what to do when none comes. */
export function StandingSheet({
  draftId,
  onPosition,
  onUseMap,
  onClose,
}: StandingSheetProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatDistance } = useFormatters();
  const { authoring, services } = useRuntime();
  const acceptFix = ({ lat, lng }: LatLng): void => onPosition({ lat, lng });
  const state = useStandingFix(acceptFix);
  const mapButton = <Button label={t('standing.useMap')} variant="secondary" onPress={onUseMap} />;

  if (state.kind === 'unavailable') {
    return (
      <Sheet title={t('standing.unavailable')} className="gap-3" onClose={onClose}>
        <Text tone="secondary">{t(`standing.access.${state.access}`)}</Text>
        <Button label={t('common:openSettings')} onPress={services.device.openSettings} />
        {mapButton}
      </Sheet>
    );
  }

  const { latestFix, hasTimedOut } = state;
  const accuracyM = latestFix ? getAccuracyM(latestFix) : Infinity;

  function acceptImpreciseFix({ lat, lng }: LatLng): void {
    void authoring.drafts.update(draftId, (draft) =>
      addImpreciseFix(draft, { lat, lng, accuracyM }),
    );
    onPosition({ lat, lng });
  }

  return (
    <Sheet title={t('standing.title')} className="gap-3" onClose={onClose}>
      <Text>
        {latestFix
          ? t('standing.accuracy', { accuracy: formatDistance(accuracyM) })
          : t('standing.waiting', { target: formatDistance(MAX_PIN_ACCURACY_M) })}
      </Text>
      <ProgressBar fraction={MAX_PIN_ACCURACY_M / accuracyM} />
      <Text variant="small" tone="secondary" className="mb-1">
        {t('standing.hint')}
      </Text>
      {hasTimedOut && latestFix && (
        <Button label={t('standing.useAnyway')} onPress={() => acceptImpreciseFix(latestFix)} />
      )}
      {mapButton}
    </Sheet>
  );
}
