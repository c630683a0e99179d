import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The root view of a screen: holds its header, content and ActionBar. */
export function Screen({ style, ...viewProps }) {
  const { tw } = useTheme();
  return <View style={[tw`flex-1 bg-background`, style]} {...viewProps} />;
}
