import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function Divider({ style }) {
  const { tw } = useTheme();
  return <View style={[tw`h-px bg-border`, style]} />;
}
