import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RegisterSheetContext } from './SheetHost';
import { useBackButton } from './useBackButton';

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
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet that is open for as long as it is mounted. */
export function SheetFrame({
  title,
  isTall = false,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  // The second tap of a double tap lands on the backdrop while the sheet is still opening.
  const hasOpened = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);

  useBackButton(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <View
          className="absolute inset-0 bg-black/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => {
            if (hasOpened.current) onClose();
          }}
        />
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
          onChange={() => (hasOpened.current = true)}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </View>
    </Portal>
  );
}
