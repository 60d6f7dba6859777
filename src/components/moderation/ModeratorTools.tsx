import { endpoints, isModerator, type Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SectionHeading, SwitchRow } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { useModerationMutation } from './useModerationMutation';

type ModeratorToolsProps = { experience: Experience };

/** Hide and Exclusive on Detail. Renders nothing for anyone but a moderator. */
export function ModeratorTools({ experience }: ModeratorToolsProps): ReactElement | null {
  const { t } = useTranslation(['moderation', 'common']);
  const { api } = useRuntime();
  const { user } = useSession();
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
          onPress={() =>
            router.push({ pathname: '/experience/[id]/hide', params: { id: experience.id } })
          }
        />
      )}
    </View>
  );
}
