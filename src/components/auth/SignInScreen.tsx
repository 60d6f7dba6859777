import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page, RoundButton, SegmentedControl, Text, TitleBar, useIsCompact } from '@/design-system';
import { useSession } from '@/hooks/useSession';

import { OfflineBanner } from '../library/OfflineBanner';
import { navigateBack } from '../navigation/navigateBack';
import { LamplitStreet } from './LamplitStreet';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

const FORM_NAMES = ['signIn', 'signUp'] as const;

type SignInScreenProps = {
  initialForm: (typeof FORM_NAMES)[number];
  /** Where to go once signed in. Null returns to the previous screen. */
  destination: Href | null;
};

export function SignInScreen({ initialForm, destination }: SignInScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { status, user } = useSession();
  const isCompact = useIsCompact();
  const [formName, setFormName] = useState(initialForm);
  const [email, setEmail] = useState(user?.email ?? '');

  // A reset link opened above this screen also starts a session, so the state decides, not the form.
  useFocusEffect(
    useCallback(() => {
      if (status !== 'signed_in') return;
      if (destination) router.replace(destination);
      else navigateBack();
    }, [status, destination]),
  );

  const isRenewal = status === 'expired' && formName === 'signIn';
  const title = t(isRenewal ? 'expired.title' : `${formName}.title`);
  const header = (
    <View className="gap-1">
      {!isCompact && (
        <>
          <View aria-hidden className="-mx-gutter mb-1">
            <LamplitStreet />
          </View>
          <RoundButton
            icon="arrow-left"
            label={t('common:back')}
            className="absolute top-3"
            onPress={navigateBack}
          />
          <Text role="heading" variant="page">
            {title}
          </Text>
        </>
      )}
      {/* At this width every intro takes two lines, so the tabs keep their position. */}
      {(isRenewal || !isCompact) && (
        <Text tone="secondary" className="mb-3 max-w-[280px]">
          {t(isRenewal ? 'expired.body' : `${formName}.intro`)}
        </Text>
      )}
      <OfflineBanner title={t('offline')} className="mb-3" />
      <SegmentedControl
        segments={FORM_NAMES.map((value) => ({ value, label: t(`${value}.action`) }))}
        value={formName}
        onChange={setFormName}
      />
    </View>
  );

  const Form = formName === 'signIn' ? SignInForm : SignUpForm;
  return (
    <Page>
      {isCompact && <TitleBar title={title} onBack={navigateBack} />}
      <Form header={header} email={email} onEmailChange={setEmail} />
    </Page>
  );
}
