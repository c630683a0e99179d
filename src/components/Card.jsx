import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/**
 * A bordered surface with padding 16; a card of ListRows takes `py-0` or `py-1`. Other props go to the view.
 * @param {{onPress?: () => void}} props With `onPress`, the card must contain no other pressable.
 */
export function Card({ style, ...containerProps }) {
  const { tw } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[tw`rounded-2xl border border-border bg-card p-4`, style]}
      {...containerProps}
    />
  );
}
