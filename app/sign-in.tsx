import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/auth/SignInScreen';
import { parseDestination } from '@/components/auth/parseDestination';

export default function SignInRoute(): ReactElement {
  const { form, next } = useLocalSearchParams<{ form?: string; next?: string }>();
  return (
    <SignInScreen
      initialForm={form === 'signUp' ? form : 'signIn'}
      destination={parseDestination(next)}
    />
  );
}
