import { endpoints, LIMITS, type User } from '@cobbletale/domain';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidatePublicContent } from '@/api/reviewQueries';
import { Avatar, Button, ListRow, PageBody, showToast } from '@/design-system';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import { SignedInPage } from '../auth/SignedInPage';
import { FormError } from '../forms/FormError';
import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';

const AVATAR_SIZE = 104;

type ProfileFormProps = { user: User };

function ProfileForm({ user }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { api, account, queryClient } = useRuntime();
  const form = useValidatedForm({
    schema: endpoints.updateAccount.body,
    defaultValues: { displayName: user.displayName, avatarUrl: user.avatarUrl },
    async onSubmit(changes) {
      await account.profile.update(changes);
      void invalidatePublicContent(queryClient);
      showToast(t('profile.saved'));
    },
    onSuccess: navigateBack,
  });
  const { field: avatarField } = useController({ control: form.control, name: 'avatarUrl' });
  const avatarUri = usePhotoUri(avatarField.value ?? null, 'small');
  const photoUpload = useMutation({
    async mutationFn() {
      const { assets } = await launchImageLibraryAsync({
        allowsEditing: true,
        aspect: [1, 1],
        quality: 0.8,
      });
      const photo = assets?.[0];
      if (photo) avatarField.onChange((await api.upload(photo.uri)).url);
    },
  });

  return (
    <>
      <PageBody className="gap-5 pt-2" bottomClearance={0}>
        <View className="items-center gap-4">
          <Avatar name={user.displayName} url={avatarUri} size={AVATAR_SIZE} />
          <View className="flex-row flex-wrap justify-center gap-2">
            <Button
              label={t(avatarUri ? 'profile.changePhoto' : 'profile.addPhoto')}
              icon="image"
              variant="secondary"
              size="small"
              isBusy={photoUpload.isPending}
              onPress={() => photoUpload.mutate()}
            />
            {avatarUri !== null && (
              <Button
                label={t('profile.removePhoto')}
                variant="plain"
                size="small"
                onPress={() => avatarField.onChange(null)}
              />
            )}
          </View>
          {photoUpload.isError && (
            <FormError message={describeError(photoUpload.error)} className="text-center" />
          )}
        </View>
        <FormField
          control={form.control}
          name="displayName"
          label={t('auth:fields.displayName')}
          hint={t('auth:fields.displayNameHint')}
          characterLimit={LIMITS.displayName.max}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <ListRow
          icon="mail"
          label={user.email}
          description={t(user.emailVerified ? 'profile.emailHint' : 'emailChange.hint')}
          onPress={user.emailVerified ? undefined : (): void => router.push('/settings/email')}
        />
      </PageBody>
      <FormFooter form={form} label={t('common:save')} disabled={photoUpload.isPending} />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.isDirty} />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <SignedInPage title={t('profile.title')}>{(user) => <ProfileForm user={user} />}</SignedInPage>
  );
}
