import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';

export default function ResetPasswordRoute(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <ResetPasswordScreen key={code} code={code} />;
}
