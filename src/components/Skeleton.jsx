import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A placeholder block, 16 high unless `style` sets its size. */
export function Skeleton({ style }) {
  const { tw } = useTheme();
  return <View style={[tw`h-4 rounded-lg bg-border`, style]} />;
}
