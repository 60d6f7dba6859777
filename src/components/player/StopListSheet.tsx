import type { Stop } from '@cobbletale/domain';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame, SheetTitle, sizes } from '@/design-system';

type StopListSheetProps = {
  stops: Stop[];
  renderStop: (stop: Stop) => ReactElement;
  /** Scrolls with the list, after its last stop. */
  listFooter?: ReactElement;
  /** Pinned below the list. */
  children?: ReactNode;
  onClose: () => void;
};

/** A virtualised list, because a museum guide can have 999 stops. */
export function StopListSheet({
  stops,
  renderStop,
  listFooter,
  children,
  onClose,
}: StopListSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame title={t('stops')} isTall onClose={onClose}>
      <SheetTitle title={t('stops')} onClose={onClose} />
      <BottomSheetFlatList
        data={stops}
        windowSize={3}
        renderItem={({ item }) => renderStop(item)}
        ListFooterComponent={listFooter}
        contentContainerStyle={{
          paddingHorizontal: sizes.gutter,
          paddingBottom: children ? 0 : insets.bottom + sizes.gutter,
        }}
      />
      {children}
    </SheetFrame>
  );
}
