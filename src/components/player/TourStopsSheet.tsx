import { getCurrentStopId, getNextStopId, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { PageFooter, RoundButton, SwitchRow, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';

import { AutoPlaySwitch } from './AutoPlaySwitch';
import { openTranscript } from './playerNavigation';
import { ReadingSwitch } from './reading/ReadingSwitch';
import { StopListSheet } from './StopListSheet';
import { StopRow, type StopRowState } from './StopRow';
import { useFamilyMode } from './useFamilyMode';
import { useTour } from './useTour';

type TourSettingsProps = { isWalk: boolean };

function TourSettings({ isWalk }: TourSettingsProps): ReactElement {
  const { t } = useTranslation('player');
  const [chimeOnArrival, setChimeOnArrival] = useSetting('chimeOnArrival');
  const [familyMode, setFamilyMode] = useFamilyMode();
  return (
    <View className="mt-2 border-t border-line py-2">
      {isWalk ? (
        <>
          <AutoPlaySwitch />
          <SwitchRow
            icon="bell"
            label={t('chime')}
            isOn={chimeOnArrival}
            onChange={setChimeOnArrival}
          />
        </>
      ) : (
        <ReadingSwitch icon="file-text" description={t('reading.preferenceHint')} />
      )}
      <SwitchRow
        icon="users"
        label={t('familyMode')}
        description={t('familyHint')}
        isOn={familyMode}
        onChange={setFamilyMode}
      />
    </View>
  );
}

type TourStopsSheetProps = { onPlay: (stopId: string) => void; onClose: () => void };

export function TourStopsSheet({ onPlay, onClose }: TourStopsSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const { stops, type } = useTour((tour) => tour.experience);
  const isWalk = type !== 'museum_guide';
  const isRehearsal = useTour((tour) => tour.isRehearsal);
  const heardStopIds = useTour(({ state }) => state.progress.completedStopIds);
  const currentStopId = useTour(({ state }) => getCurrentStopId(state));
  const nextStopId = useTour(({ state }) => (isWalk ? getNextStopId(state) : null));

  function getRowState({ id }: Stop): StopRowState | undefined {
    if (id === currentStopId) return 'current';
    if (heardStopIds.includes(id)) return 'heard';
    return id === nextStopId ? 'next' : undefined;
  }

  function renderStop(stop: Stop): ReactElement {
    const { id: stopId, title } = stop;
    const state = getRowState(stop);
    return (
      <StopRow
        stop={stop}
        state={state}
        onPlay={() => {
          onPlay(stopId);
          onClose();
        }}
      >
        {isWalk && !state && (
          <RoundButton
            icon="navigation"
            variant="plain"
            label={t('walkToNamed', { title })}
            onPress={() => {
              listening.send({ type: 'choose_next', stopId });
              onClose();
            }}
          />
        )}
        <RoundButton
          icon="file-text"
          variant="plain"
          label={t('readNamed', { title })}
          onPress={() => {
            onClose();
            openTranscript(stopId);
          }}
        />
      </StopRow>
    );
  }

  return (
    <StopListSheet
      stops={stops}
      renderStop={renderStop}
      listFooter={<TourSettings isWalk={isWalk} />}
      onClose={onClose}
    >
      <PageFooter className="border-t border-line">
        {!isRehearsal && (
          <Text variant="caption" tone="secondary" className="-my-0.5 text-center">
            {t('endHint')}
          </Text>
        )}
        <GuardedButton
          label={t(isWalk ? 'endTour' : 'endVisit')}
          icon="flag"
          variant="secondary"
          onPress={listening.endTour}
        />
      </PageFooter>
    </StopListSheet>
  );
}
