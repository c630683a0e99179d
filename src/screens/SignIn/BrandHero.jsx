import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { SpeciesIcon } from '../../components/SpeciesIcon';
import { useTheme } from '../../context/ThemeContext';

// A shorter window needs the space for the form, and shows only the logo and the name.
const MIN_FULL_WINDOW_HEIGHT = 660;
const WATERMARKS = [
  { species: 'cat', size: 38, position: { left: '44%', top: '12%' } },
  { species: 'cattle', size: 68, position: { left: '6%', top: '16%' } },
  { species: 'dog', size: 56, position: { right: '9%', top: '18%' } },
  { species: 'sheep', size: 46, position: { left: '6%', top: '39%' } },
  { species: 'pig', size: 54, position: { right: '4%', top: '37%' } },
  { species: 'poultry', size: 46, position: { left: '19%', top: '78%' } },
  { species: 'horse', size: 56, position: { right: '21%', top: '76%' } },
];

export function BrandHero() {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT;
  return (
    <View
      style={[
        tw`grow items-center justify-center px-6 pb-14`,
        { paddingTop: insets.top + 8 },
      ]}
    >
      <Gradient />
      {!isCompact &&
        WATERMARKS.map(({ species, size, position }) => (
          <View key={species} style={[tw`absolute opacity-10`, position]}>
            <SpeciesIcon species={species} size={size} tone="white" />
          </View>
        ))}
      <View>
        <Logo size={isCompact ? 56 : 88} tone="white" />
      </View>
      <AppText
        variant="display"
        tone="white"
        maxFontSizeMultiplier={1.3}
        style={tw`mt-1.5 text-[34px] leading-[42px]`}
      >
        Zebu Lab
      </AppText>
      {!isCompact && (
        <AppText tone="white" style={tw`mt-1 text-center`}>
          From sample to result, in your pocket
        </AppText>
      )}
    </View>
  );
}
