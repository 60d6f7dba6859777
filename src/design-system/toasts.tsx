import { toast, Toasts } from '@backpackapp-io/react-native-toast';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { sizes } from './theme';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ICON_BY_TONE = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'info',
} satisfies Record<string, IconName>;

type ToastOptions = {
  tone?: keyof typeof ICON_BY_TONE;
  action?: { label: string; onPress: () => void };
};

type ToastCardProps = ToastOptions & { message: string; width: number | undefined };

function ToastCard({ message, width, tone = 'success', action }: ToastCardProps): ReactElement {
  return (
    <View
      className="min-h-row flex-row items-center gap-3 rounded-card border border-track bg-chip px-4 py-1"
      style={{ width }}
    >
      <Icon name={ICON_BY_TONE[tone]} tone={tone} />
      <Text role="status" variant="small" className="flex-1 py-2">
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
  toast(message, {
    id: message,
    accessabilityMessage: message,
    duration: options.action || options.tone === 'danger' ? LONG_DURATION_MS : DURATION_MS,
    disableShadow: true,
    styles: { pressable: { backgroundColor: 'transparent' } },
    customToast: ({ width }) => <ToastCard message={message} width={width} {...options} />,
  });
}

/** Toasts appear below the title bar, so that they never cover its Back button. */
const TOAST_INSETS = { top: sizes.row };

export function ToastHost(): ReactElement {
  return <Toasts preventScreenReaderFromHiding globalLimit={2} extraInsets={TOAST_INSETS} />;
}
