import type { ModerationCase, Report } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Icon, Stars, Text, Touchable } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { MediaPicture } from '../common/MediaPicture';
import { CaseActions } from './CaseActions';

const COLLAPSED_REPORT_COUNT = 3;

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
        <Text variant="smallStrong" className="shrink">
          {t(report.isAppeal ? 'appeal.received' : `reasons.${report.reason}`)}
        </Text>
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

type CaseEntryProps = ReportedContentProps & { queueName: 'open' | 'hidden' };

export function CaseEntry({ moderationCase, queueName }: CaseEntryProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { targetType, reportCount, reports, hiddenNote, actorName, actedAt } = moderationCase;
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const appeal = reports.find(({ isAppeal }) => isAppeal);
  const complaintCount = appeal ? reportCount - 1 : reportCount;
  const hasEarlierDecision = appeal !== undefined || hiddenNote !== '' || actedAt !== null;

  return (
    <View role="article" className="gap-3 py-1">
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon={targetType === 'review' ? 'message-square' : 'headphones'}
          label={t(`targets.${targetType}`)}
        />
        {appeal && <Badge icon="rotate-ccw" tone="info" label={t('appeal.title')} />}
        {complaintCount > 0 && (
          <Badge icon="flag" tone="danger" label={t('reportCount', { count: complaintCount })} />
        )}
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
      {hasEarlierDecision && (
        <View className="gap-0.5">
          {appeal && (
            <Text variant="small" tone="secondary">
              {t('appeal.hiddenFor', { reason: t(`reasons.${appeal.reason}`) })}
            </Text>
          )}
          {hiddenNote !== '' && (
            <Text variant="small" tone="secondary">
              {t('moderatorNote', { note: hiddenNote })}
            </Text>
          )}
          {actedAt !== null && (
            <Text variant="small" tone="muted">
              {t('lastAction', {
                name: actorName ?? t('deletedAccount'),
                timeAgo: formatTimeAgo(actedAt),
              })}
            </Text>
          )}
        </View>
      )}
      <CaseActions moderationCase={moderationCase} stage={appeal ? 'appealed' : queueName} />
    </View>
  );
}
