import type { Institution } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { InstitutionIdentity } from '../account/InstitutionIdentity';

type RequestSummaryProps = { request: Institution };

/** What a moderator judges an institution request by. The requester's text is never a link. */
export function RequestSummary({ request }: RequestSummaryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormatters();
  const { evidence, requesterEmailDomain, requesterName, createdAt } = request;
  const facts: { icon: IconName; text: string }[] = [
    { icon: 'globe', text: evidence || t('request.noEvidence') },
    { icon: 'at-sign', text: t('request.emailDomain', { domain: requesterEmailDomain }) },
    {
      icon: 'user',
      text: t('request.requestedBy', { name: requesterName, timeAgo: formatTimeAgo(createdAt) }),
    },
  ];
  return (
    <View className="gap-3">
      <InstitutionIdentity institution={request} />
      <View className="gap-1.5">
        {facts.map(({ icon, text }) => (
          <View key={icon} className="flex-row gap-2.5">
            <View className="pt-0.5">
              <Icon name={icon} size={16} tone="muted" />
            </View>
            <Text selectable variant="small" tone="secondary" className="min-w-0 flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
