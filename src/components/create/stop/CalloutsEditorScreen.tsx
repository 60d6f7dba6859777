import { CALLOUT_KINDS, LIMITS, type Callout } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  Pill,
  RoundButton,
  SectionHeading,
  TextField,
} from '@/design-system';

import type { StopScreenProps } from '../editor/DraftGate';
import { StopSubpage } from './StopSubpage';

const BLANK_CALLOUT: Callout = { kind: 'fun_fact', text: '' };

export function CalloutsEditorScreen({ draft, stop, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation(['create', 'player']);
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const callouts = stop.callouts.length > 0 ? stop.callouts : [BLANK_CALLOUT];

  function changeCallout(changedIndex: number, changes: Partial<Callout>): void {
    onChange({
      callouts: callouts.map((callout, index) =>
        index === changedIndex ? { ...callout, ...changes } : callout,
      ),
    });
  }

  function removeCallout(removedIndex: number): void {
    setRemovalIndex(null);
    onChange({ callouts: callouts.filter((_, index) => index !== removedIndex) });
  }

  return (
    <StopSubpage
      draft={draft}
      title={t('fields.callouts')}
      introduction={t('callouts.introduction')}
    >
      {callouts.map((callout, index) => {
        const position = index + 1;
        return (
          <View key={index} className="gap-2.5">
            <View className="min-h-target flex-row items-center justify-between">
              <SectionHeading title={t('callouts.heading', { position })} className="flex-1" />
              {stop.callouts.length > 0 && (
                <RoundButton
                  icon="trash-2"
                  variant="plain"
                  label={t('callouts.remove', { position })}
                  className="-mr-2.5"
                  onPress={() =>
                    callout.text.trim() ? setRemovalIndex(index) : removeCallout(index)
                  }
                />
              )}
            </View>
            <View
              role="radiogroup"
              aria-label={t('callouts.heading', { position })}
              className="flex-row flex-wrap gap-2"
            >
              {CALLOUT_KINDS.map((kind) => (
                <Pill
                  key={kind}
                  label={t(`player:callouts.${kind}`)}
                  isSelected={callout.kind === kind}
                  onPress={() => changeCallout(index, { kind })}
                />
              ))}
            </View>
            <TextField
              multiline
              label={t('callouts.text')}
              value={callout.text}
              characterLimit={LIMITS.calloutText.max}
              onChangeText={(text) => changeCallout(index, { text })}
            />
          </View>
        );
      })}
      {callouts.length < LIMITS.calloutsPerStop.max && (
        <Button
          label={t('callouts.add')}
          icon="plus"
          variant="secondary"
          onPress={() => onChange({ callouts: [...callouts, BLANK_CALLOUT] })}
        />
      )}
      {removalIndex !== null && (
        <ConfirmSheet
          isDestructive
          title={t('callouts.removeQuestion')}
          description={t('callouts.removeBody')}
          confirmLabel={t('remove')}
          onConfirm={() => removeCallout(removalIndex)}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </StopSubpage>
  );
}
