import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@/context/theme';
import type {ColorName} from '@/styles/colors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({label, fraction, color = 'primary'}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{borderRadius: 4, backgroundColor: colors.inset}}
    >
      <View
        style={{width: `${percent}%`, height: 8, borderRadius: 4, backgroundColor: colors[color]}}
      />
    </View>
  );
}
