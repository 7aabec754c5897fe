import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: ProgressBarProps): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
    className="h-1.5 overflow-hidden rounded-full bg-raised"
  >
    <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
  </View>
);
