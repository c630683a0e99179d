import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { BrandHero } from './BrandHero';

/** The brand gradient, with a form on a sheet below it. */
export function SignInLayout({ title, message, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <ScrollScreen
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        scrollEventThrottle={16}
        bounces={false}
        style={tw`bg-card`}
        contentContainerStyle={tw`gap-0 px-0 py-0`}
      >
        <BrandHero />
        <View
          style={[
            tw`-mt-8 gap-3 rounded-t-[32px] bg-card px-6 pt-7`,
            { paddingBottom: insets.bottom + 20 },
          ]}
        >
          <View style={tw`mb-1 gap-1`}>
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText tone="muted">{message}</AppText>
          </View>
          {children}
        </View>
      </ScrollScreen>
      {/* The light status bar would be invisible over the sheet. */}
      {isScrolled && (
        <View style={[tw`absolute inset-x-0 top-0`, { height: insets.top }]}>
          <Gradient />
        </View>
      )}
    </Screen>
  );
}
