import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

/** @param {{title: string, action?: {label: string, onPress: () => void}}} props `action` holds Button props. */
export function SectionHeader({ title, action, style }) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`-mb-2.5 -mt-1.5 min-h-11 flex-row items-center gap-3 px-0.5`,
        style,
      ]}
    >
      <AppText role="heading" variant="heading" style={tw`flex-1`}>
        {title}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
