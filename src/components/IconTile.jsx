import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/**
 * A tinted square around `icon`, or around `children`.
 * @param {object} props
 * @param {import('react').ElementType} [props.icon]
 * @param {'primary'|'amber'|'blue'|'green'|'red'|'violet'|'muted'} [props.tone]
 * @param {number} [props.size]
 */
export function IconTile({ icon, tone = 'primary', size = 44, children }) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-xl bg-${tone}-tint`,
        { width: size, height: size },
      ]}
    >
      {icon ? <Icon icon={icon} tone={tone} size={size / 2} /> : children}
    </View>
  );
}
