import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scheduleFocus, useScreenReader } from './screenReader';
import { SheetFooter, SheetFooterContext } from './SheetFooter';
import { RegisterSheetContext } from './SheetHost';
import { dismissEarlierToasts } from './toasts';
import { getLastPressedView } from './Touchable';
import { useBackButton } from './useBackButton';
import { ignoreSecondTap } from './useDoubleTapGuard';

const TOP_GAP = 24;
const ANIMATION = { duration: 220 };
const TALL_SNAP_POINTS = ['90%'];

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-sheet border border-b-0 border-line bg-raised"
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-track" />;
}

type SheetFrameProps = {
  title: string;
  /** A tall sheet has a fixed height, for a virtualised list; any other fits its content. */
  isTall?: boolean;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet that is open for as long as it is mounted. */
export function SheetFrame({
  title,
  isTall = false,
  footer,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  const device = useScreenReader();

  useEffect(() => {
    Keyboard.dismiss();
    ignoreSecondTap();
    dismissEarlierToasts();
    return registerSheet?.();
  }, [registerSheet]);

  useEffect(() => {
    const opener = getLastPressedView();
    return (): void => void scheduleFocus(device, opener);
  }, [device]);

  useBackButton(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        // Unlike `Pressable`, a native `View` does not read `aria-modal`.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <View
          className="absolute inset-0 bg-black/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <SheetFooterContext value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
            topInset={insets.top + TOP_GAP}
            animationConfigs={ANIMATION}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={onClose}
          >
            {children}
          </BottomSheet>
        </SheetFooterContext>
      </View>
    </Portal>
  );
}
