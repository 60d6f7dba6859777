import { REPORT_REASONS } from '@cobbletale/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HideScreen } from '@/components/moderation/HideScreen';

export default function HideRoute(): ReactElement {
  const params = useLocalSearchParams<{
    id: string;
    reportId?: string;
    reason?: string;
    stage?: string;
  }>();
  const reason = REPORT_REASONS.find((name) => name === params.reason);
  const report = params.reportId && reason ? { id: params.reportId, reason } : undefined;
  return (
    <HideScreen experienceId={params.id} report={report} isAppealed={params.stage === 'appealed'} />
  );
}
