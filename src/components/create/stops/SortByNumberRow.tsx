import { isInNumberOrder, restoreStopOrder, sortStopsByNumber } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import type { DraftScreenProps } from '../editor/DraftGate';

/** Shown only for a museum guide that is out of number order. */
export function SortByNumberRow({ draft: { id, content } }: DraftScreenProps): ReactElement | null {
  const { t } = useTranslation('create');
  const { editContent } = useRuntime().authoring;
  if (isInNumberOrder(content)) return null;

  function sortStops(): void {
    editContent(id, sortStopsByNumber);
    showToast(t('stops.sorted'), {
      action: {
        label: t('undo'),
        onPress: () => editContent(id, (current) => restoreStopOrder(content, current)),
      },
    });
  }

  return (
    <View className="pt-2">
      <ListRow
        icon="list"
        tone="accent"
        label={t('stops.sort')}
        description={t('stops.sortHint')}
        trailing={null}
        onPress={sortStops}
      />
    </View>
  );
}
