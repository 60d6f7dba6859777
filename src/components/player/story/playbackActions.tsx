import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon, Text } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

import { useFamilyMode } from '../useFamilyMode';
import { SpeedSheet } from './SpeedSheet';

type PlaybackActionProps = { isCaptionHidden?: boolean };

export function SpeedAction({ isCaptionHidden }: PlaybackActionProps): ReactElement {
  const { t } = useTranslation('player');
  const [rate] = useSetting('playbackRate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rateText = t('rate', { rate });
  return (
    <>
      <CaptionedAction
        label={t('speed')}
        aria-label={`${t('speed')} ${rateText}`}
        isCaptionHidden={isCaptionHidden}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant={rateText.length > 4 ? 'caption' : 'smallStrong'} allowFontScaling={false}>
          {rateText}
        </Text>
      </CaptionedAction>
      {isSheetOpen && <SpeedSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function FamilyModeAction({ isCaptionHidden }: PlaybackActionProps): ReactElement {
  const { t } = useTranslation('player');
  const [isOn, setIsOn] = useFamilyMode();
  return (
    <CaptionedAction
      role="switch"
      aria-checked={isOn}
      label={t('familyMode')}
      isActive={isOn}
      isCaptionHidden={isCaptionHidden}
      onPress={() => setIsOn(!isOn)}
    >
      <Icon name="users" tone={isOn ? 'accent' : 'primary'} />
    </CaptionedAction>
  );
}
