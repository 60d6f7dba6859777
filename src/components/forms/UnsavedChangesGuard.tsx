import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/design-system';

import type { FormSubmission } from './useValidatedForm';

type UnsavedChangesGuardProps = { form: FormSubmission; hasChanges: boolean };

/** Asks before Back, the iOS swipe or Android's back button discards what was entered. */
export function UnsavedChangesGuard({
  form,
  hasChanges,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !form.isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('unsaved.title')}
      description={t('unsaved.body')}
      confirmLabel={t('unsaved.leave')}
      cancelLabel={t('unsaved.stay')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
