import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { background, border } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, background.sunken, border.outline]}
    >
      <View style={[background.primary, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 12, flexDirection: 'row', borderWidth: 1 } });
