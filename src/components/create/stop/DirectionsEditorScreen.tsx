import { LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/design-system';

import type { StopScreenProps } from '../editor/DraftGate';
import { StopSubpage } from './StopSubpage';

export function DirectionsEditorScreen({ draft, stop, onChange }: StopScreenProps): ReactElement {
  const { t } = useTranslation('create');
  return (
    <StopSubpage
      draft={draft}
      title={t('fields.directions')}
      introduction={t('directions.introduction')}
    >
      <TextField
        multiline
        label={t('directions.label')}
        placeholder={t('directions.routePlaceholder')}
        value={stop.directions}
        characterLimit={LIMITS.directions.max}
        onChangeText={(directions) => onChange({ directions })}
      />
    </StopSubpage>
  );
}
