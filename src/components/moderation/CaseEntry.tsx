import { endpoints, type ModerationCase, type Report } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Icon, showToast, Stars, Text, Touchable } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { MediaPicture } from '../common/MediaPicture';
import { useModerationMutation } from './useModerationMutation';

const COLLAPSED_REPORT_COUNT = 3;

const ACTIONS = {
  dismiss: { endpoint: endpoints.dismissReports, icon: 'x', variant: 'secondary' },
  hide: { endpoint: endpoints.hideReported, icon: 'eye-off', variant: 'primary' },
  restore: { endpoint: endpoints.restoreReported, icon: 'rotate-ccw', variant: 'outline' },
} as const;

const ACTION_NAMES_BY_QUEUE = { open: ['dismiss', 'hide'], hidden: ['restore'] } as const;

type ReportedContentProps = { moderationCase: ModerationCase };

/** The content as it was when reported, with a link to the live experience. */
function ReportedContent({ moderationCase }: ReportedContentProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { snapshot, experienceId, authorName } = moderationCase;
  return (
    <View className="gap-2 rounded-card bg-raised px-4 pb-4 pt-3">
      <Touchable
        aria-label={t('openExperience', { title: snapshot.title })}
        className="min-h-target flex-row items-center gap-3"
        onPress={() => router.push({ pathname: '/experience/[id]', params: { id: experienceId } })}
      >
        {snapshot.coverUrl !== null && (
          <MediaPicture
            url={snapshot.coverUrl}
            size="small"
            className="mt-1 h-14 w-14 rounded-thumbnail"
          />
        )}
        <Text variant="heading" className="flex-1">
          {snapshot.title}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {snapshot.stars !== null && <Stars value={snapshot.stars} />}
        <Text variant="small" tone="muted" className="shrink">
          {t('byAuthor', { name: authorName || t('deletedAccount') })}
        </Text>
      </View>
      {snapshot.text !== '' && <Text tone="secondary">{snapshot.text}</Text>}
    </View>
  );
}

type ReportLineProps = { report: Report };

function ReportLine({ report }: ReportLineProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormatters();
  return (
    <View className="border-l-2 border-track pl-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong">{t(`reasons.${report.reason}`)}</Text>
        <Text variant="small" tone="muted">
          {formatTimeAgo(report.createdAt)}
        </Text>
      </View>
      {report.note !== '' && (
        <Text variant="small" tone="secondary">
          {report.note}
        </Text>
      )}
    </View>
  );
}

type CaseEntryProps = ReportedContentProps & { queueName: keyof typeof ACTION_NAMES_BY_QUEUE };

export function CaseEntry({ moderationCase, queueName }: CaseEntryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const { formatTimeAgo } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, targetType, reportCount, reports, actorName, actedAt } = moderationCase;
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const decision = useModerationMutation(async (actionName: keyof typeof ACTIONS) => {
    await api.call(ACTIONS[actionName].endpoint, { params: { id } });
    showToast(t(`outcomes.${actionName}`));
  });

  return (
    <View role="article" className="gap-3 py-1">
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon={targetType === 'review' ? 'message-square' : 'headphones'}
          label={t(`targets.${targetType}`)}
        />
        <Badge icon="flag" tone="danger" label={t('reportCount', { count: reportCount })} />
      </View>
      <ReportedContent moderationCase={moderationCase} />
      {shownReports.map((report) => (
        <ReportLine key={report.id} report={report} />
      ))}
      {shownReports.length < reports.length && (
        <Button
          label={t('showMoreReports')}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {actedAt !== null && (
        <Text variant="small" tone="muted">
          {t('lastAction', {
            name: actorName ?? t('deletedAccount'),
            timeAgo: formatTimeAgo(actedAt),
          })}
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {ACTION_NAMES_BY_QUEUE[queueName].map((name) => (
          <Button
            key={name}
            label={t(`actions.${name}`)}
            icon={ACTIONS[name].icon}
            variant={ACTIONS[name].variant}
            size="small"
            className="flex-1"
            disabled={decision.isPending}
            isBusy={decision.isPending && decision.variables === name}
            onPress={() => decision.mutate(name)}
          />
        ))}
      </View>
    </View>
  );
}
