import { endpoints, isModerator, type Experience, type ReportReason } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ListRow,
  SectionHeading,
  Sheet,
  showToast,
  SwitchRow,
  Text,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { ReasonPicker } from './ReasonPicker';
import { useModerationMutation } from './useModerationMutation';

type HideSheetProps = { experienceId: string; onClose: () => void };

function HideSheet({ experienceId, onClose }: HideSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  // The report records the reason, and is what the Hidden queue lists and restores.
  const hiding = useModerationMutation(async (reason: ReportReason) => {
    const { id } = await api.call(endpoints.createReport, {
      body: { targetType: 'experience', targetId: experienceId, reason },
    });
    await api.call(endpoints.hideReported, { params: { id } });
    showToast(t('outcomes.hide'));
  });

  return (
    <Sheet title={t('tools.hide')} className="gap-3" onClose={onClose}>
      <Text tone="secondary">{t('tools.hideHint')}</Text>
      <ReasonPicker value={selectedReason} onChange={setSelectedReason} />
      <Button
        label={t('actions.hide')}
        variant="danger"
        disabled={!selectedReason}
        isBusy={hiding.isPending}
        onPress={() => selectedReason && hiding.mutate(selectedReason, { onSettled: onClose })}
      />
    </Sheet>
  );
}

type ModeratorToolsProps = { experience: Experience };

/** Hide and Exclusive on Detail. Renders nothing for anyone but a moderator. */
export function ModeratorTools({ experience }: ModeratorToolsProps): ReactElement | null {
  const { t } = useTranslation(['moderation', 'common']);
  const { api } = useRuntime();
  const { user } = useSession();
  const [isHideSheetOpen, setIsHideSheetOpen] = useState(false);
  const exclusivity = useModerationMutation((exclusive: boolean) =>
    api.call(endpoints.setExclusive, { params: { id: experience.id }, body: { exclusive } }),
  );

  if (!isModerator(user)) return null;
  return (
    <View className="gap-1">
      <SectionHeading title={t('tools.title')} />
      <SwitchRow
        icon="award"
        label={t('common:exclusive')}
        description={t('tools.exclusiveHint')}
        isOn={exclusivity.isPending ? exclusivity.variables : experience.exclusive}
        disabled={exclusivity.isPending}
        onChange={exclusivity.mutate}
      />
      {experience.status === 'hidden' ? (
        <ListRow
          icon="eye-off"
          label={t('outcomes.hide')}
          description={t('tools.restoreHint')}
          onPress={() => router.navigate({ pathname: '/moderation', params: { queue: 'hidden' } })}
        />
      ) : (
        <ListRow
          icon="eye-off"
          tone="danger"
          label={t('tools.hide')}
          onPress={() => setIsHideSheetOpen(true)}
        />
      )}
      {isHideSheetOpen && (
        <HideSheet experienceId={experience.id} onClose={() => setIsHideSheetOpen(false)} />
      )}
    </View>
  );
}
