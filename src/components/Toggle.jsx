import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * The track and thumb of a SwitchRow, which handles the press.
 * @param {{value: boolean}} props
 */
export function Toggle({ value }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'w-12.5 rounded-full p-0.5',
        value ? 'items-end bg-primary' : 'items-start bg-outline',
      )}
    >
      <View style={tw`h-6.5 w-6.5 rounded-full bg-white`} />
    </View>
  );
}
