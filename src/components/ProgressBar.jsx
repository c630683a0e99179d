import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** @param {{value: number, max?: number, tone?: string, label?: string}} props `label` is the accessible name. */
export function ProgressBar({
  value,
  max = 1,
  tone = 'blue',
  label = 'Progress',
  style,
}) {
  const { tw, colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-border`, style]}
    >
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}
