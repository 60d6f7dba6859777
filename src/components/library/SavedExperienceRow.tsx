import type { ExperienceSummary } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { Badge, Text, Touchable, useIsNarrow } from '@/design-system';
import { useIsFinished } from '@/hooks/useIsFinished';

type SavedExperienceRowProps = {
  summary: ExperienceSummary;
  /** The lines below the title. */
  children: ReactNode;
  trailing: ReactNode;
  /** A button below the text, where one beside it would leave the text too little room. */
  footer?: ReactNode;
  onLongPress?: () => void;
};

/** A cover and a title that open Experience Detail. */
export function SavedExperienceRow({
  summary,
  children,
  trailing,
  footer,
  onLongPress,
}: SavedExperienceRowProps): ReactElement {
  const { t } = useTranslation('library');
  const isFinished = useIsFinished(summary.id);
  const isNarrow = useIsNarrow();
  return (
    <View className="py-2">
      <View className="flex-row items-center gap-2">
        <Touchable
          className="flex-1 flex-row items-center gap-3.5"
          onPress={() => router.push({ pathname: '/experience/[id]', params: { id: summary.id } })}
          onLongPress={onLongPress}
        >
          <MediaPicture
            url={summary.coverUrl}
            size="small"
            className={`rounded-thumbnail ${isNarrow ? 'h-12 w-12' : 'h-[68px] w-[68px]'}`}
          />
          <View className="flex-1 justify-center">
            <Text variant="label" numberOfLines={2}>
              {summary.title}
            </Text>
            {children}
            {isFinished && (
              <View className="mt-1 items-start">
                <Badge icon="flag" label={t('finished')} />
              </View>
            )}
          </View>
        </Touchable>
        {trailing}
      </View>
      {footer ? (
        <View className={`mt-2 items-start ${isNarrow ? 'ml-[62px]' : 'ml-[82px]'}`}>{footer}</View>
      ) : null}
    </View>
  );
}
