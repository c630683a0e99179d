import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * Two tiles share a line in a parent with `flex-row flex-wrap gap-3`.
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.count
 * @param {import('react').ElementType} props.icon
 * @param {'amber'|'blue'|'green'|'violet'} props.tone
 * @param {() => void} props.onPress
 */
export function CountTile({ label, count, icon, tone, onPress, style }) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      onPress={onPress}
      style={[
        tw`min-h-24.5 grow basis-2/5 justify-between gap-2 overflow-hidden rounded-2xl p-3.5`,
        style,
      ]}
    >
      <Gradient name={tone} />
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <View
          style={tw`h-9.5 w-9.5 items-center justify-center rounded-full bg-white/20`}
        >
          <Icon icon={icon} tone="white" />
        </View>
        <AppText variant="display" tone="white">
          {count}
        </AppText>
      </View>
      <AppText weight="semibold" tone="white">
        {label}
      </AppText>
    </Touchable>
  );
}
