import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon } from '@/design-system';

import { getDraftHref } from './editorRoutes';

type EditActionProps = { experience: Pick<Experience, 'id'> };

export function EditAction({ experience: { id } }: EditActionProps): ReactElement {
  const { t } = useTranslation('create');
  return (
    <CaptionedAction
      label={t('creations.edit')}
      onPress={() => router.push(getDraftHref(id, 'details'))}
    >
      <Icon name="edit-3" />
    </CaptionedAction>
  );
}
