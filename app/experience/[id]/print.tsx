import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LABEL_SCOPES } from '@/components/share/printKitHref';
import { PrintKitScreen } from '@/components/share/PrintKitScreen';

export default function PrintKitRoute(): ReactElement {
  const { id, labels } = useLocalSearchParams<{ id: string; labels?: string }>();
  const initialScope = LABEL_SCOPES.find((scope) => scope === labels) ?? 'all';
  return <PrintKitScreen experienceId={id} initialScope={initialScope} />;
}
