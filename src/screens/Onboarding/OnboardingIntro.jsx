import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';

export function OnboardingIntro({ title, message }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1 px-0.5 py-1`}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}
