import { Pressable } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A Pressable with the button role that dims while pressed. Props go to Pressable; `style` is not a function. */
export function Touchable({ style, ...pressableProps }) {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && tw`opacity-60`]}
      {...pressableProps}
    />
  );
}
