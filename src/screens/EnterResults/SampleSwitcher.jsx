import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { describeSample } from '../LabOrder/labSamples';

export function SampleSwitcher({
  samples,
  currentIndex,
  isDisabled,
  onSelect,
}) {
  const { tw } = useTheme();
  const sample = samples[currentIndex];

  function renderButton(label, icon, targetSample) {
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="filled"
        size={48}
        isDisabled={isDisabled || !targetSample}
        onPress={() => onSelect(targetSample.id)}
      />
    );
  }

  return (
    <View style={tw`flex-row items-center gap-2`}>
      {renderButton('Previous sample', ChevronLeft, samples[currentIndex - 1])}
      <View style={tw`flex-1`}>
        <AppText
          weight="semibold"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={tw`text-center`}
        >
          {describeSample(sample)}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          isMono
          maxFontSizeMultiplier={1.4}
          style={tw`text-center`}
        >
          {sample.code}
        </AppText>
      </View>
      {renderButton('Next sample', ChevronRight, samples[currentIndex + 1])}
    </View>
  );
}
