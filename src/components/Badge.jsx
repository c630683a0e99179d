import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * In a column, pass `self-start` so that the pill does not stretch.
 * @param {object} props
 * @param {string} props.label
 * @param {'primary'|'amber'|'blue'|'green'|'red'|'violet'|'muted'} [props.tone]
 * @param {import('react').ElementType} [props.icon]
 */
export function Badge({ label, tone = 'muted', icon, style }) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center justify-center gap-1 rounded-xl bg-${tone}-tint px-2.25 py-1`,
        style,
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} strokeWidth={2.25} />}
      <AppText variant="badge" tone={tone} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
