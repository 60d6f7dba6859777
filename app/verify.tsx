import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VerifyEmailScreen } from '@/components/auth/VerifyEmailScreen';

export default function VerifyEmailRoute(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <VerifyEmailScreen code={code} />;
}
