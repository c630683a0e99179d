import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

/**
 * The box of a checkbox, or the circle of a radio button with `isRound`.
 * @param {{isChecked: boolean, isRound?: boolean}} props
 */
export function SelectionMark({ isChecked, isRound = false }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'h-6 w-6 items-center justify-center',
        isRound ? 'rounded-full' : 'rounded-md',
        isChecked ? 'bg-primary' : 'border-2 border-outline',
      )}
    >
      {isChecked && (
        <Icon icon={Check} tone="onPrimary" size={16} strokeWidth={3} />
      )}
    </View>
  );
}
