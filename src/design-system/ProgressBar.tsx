import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  /** Between 0 and 1. */
  fraction: number;
  /** Omit when nearby text already states the progress. */
  label?: string;
};

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1 overflow-hidden rounded-full bg-track"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
