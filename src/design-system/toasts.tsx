import { toast, Toasts } from '@backpackapp-io/react-native-toast';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useScreenReader } from './screenReader';
import { Text } from './Text';
import { palette, sizes } from './theme';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Reaching a toast's action takes many swipes. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
/** A toast this new is about the screen or sheet that is opening. */
const NEW_TOAST_AGE_MS = 1500;

/** The library's default leaves content showing on both sides on a large phone. */
const MAX_WIDTH = 420;
const CARD_SHADOW = `0 6px 20px ${palette.ground}`;

const ICON_BY_TONE = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'info',
} satisfies Record<string, IconName>;

type ToastOptions = {
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => void };
};

/** By message, which is also a toast's id. */
const visibleToasts = new Map<string, ToastOptions & { shownAtMs: number }>();

type ToastCardProps = ToastOptions & {
  message: string;
  width: number | undefined;
  isVisible: boolean;
};

function ToastCard({
  message,
  width,
  isVisible,
  tone = 'success',
  action,
}: ToastCardProps): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      className="min-h-row flex-row items-center gap-3 rounded-card border border-muted/50 bg-line px-4 py-1"
      style={{ width, boxShadow: CARD_SHADOW }}
    >
      <Icon name={ICON_BY_TONE[tone]} tone={tone} />
      <Text role="status" variant="small" className="min-w-0 flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="link"
          size="small"
          className="-mr-3"
          onPress={() => {
            toast.dismiss(message);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Shows and announces `message`. A repeat replaces the toast that is already showing it. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const { action, tone } = options;
  const durationMs = tone === 'danger' ? LONG_DURATION_MS : DURATION_MS;
  visibleToasts.set(message, { ...options, shownAtMs: Date.now() });
  toast(message, {
    id: message,
    accessabilityMessage: action ? `${message}, ${action.label}` : message,
    // `ToastHost` sets the duration of a toast with an action.
    duration: action ? undefined : durationMs,
    onHide: () => visibleToasts.delete(message),
    maxWidth: MAX_WIDTH,
    disableShadow: true,
    styles: { pressable: { backgroundColor: 'transparent' } },
    customToast: ({ width, visible }) => (
      <ToastCard message={message} isVisible={visible} width={width} {...options} />
    ),
  });
}

/** Dismisses the toasts about what the user is leaving. */
export function dismissEarlierToasts(): void {
  for (const [id, { shownAtMs }] of visibleToasts) {
    if (Date.now() - shownAtMs > NEW_TOAST_AGE_MS) toast.dismiss(id);
  }
}

/** Toasts appear below the title bar, so that they never cover its Back button. */
const TOAST_INSETS = { top: sizes.row };

export function ToastHost(): ReactElement {
  const device = useScreenReader();
  const pathname = usePathname();

  useEffect(dismissEarlierToasts, [pathname]);

  /** A screen reader treats the whole toast as one control, and cannot reach the button inside. */
  function handlePress({ id }: { id: string }): void {
    if (device.isScreenReaderEnabled()) visibleToasts.get(id)?.action?.onPress();
    toast.dismiss(id);
  }

  return (
    <Toasts
      preventScreenReaderFromHiding
      globalLimit={2}
      extraInsets={TOAST_INSETS}
      defaultDuration={
        device.isScreenReaderEnabled() ? SCREEN_READER_ACTION_DURATION_MS : LONG_DURATION_MS
      }
      onToastPress={handlePress}
    />
  );
}
