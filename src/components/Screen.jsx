import { View } from 'react-native';
import { ActionBarProvider } from '../context/ActionBarContext';
import { useTheme } from '../context/ThemeContext';

/** The root view of a screen: holds its header, content and ActionBar. */
export function Screen({ style, ...viewProps }) {
  const { tw } = useTheme();
  return (
    <ActionBarProvider>
      <View style={[tw`flex-1 bg-background`, style]} {...viewProps} />
    </ActionBarProvider>
  );
}
