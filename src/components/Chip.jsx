import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A pill 36 high in a touch target 48 high. Other props go to Pressable.
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.isSelected] Omit for a chip that performs an action.
 * @param {import('react').ElementType} [props.icon]
 */
export function Chip({ label, isSelected, icon, style, ...pressableProps }) {
  const { tw } = useTheme();
  const tone = isSelected ? 'card' : 'ink';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={[tw`max-w-full py-1.5`, style]}
      {...pressableProps}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-ink bg-ink' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <AppText weight="semibold" tone={tone} style={tw`shrink text-[14px]`}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
