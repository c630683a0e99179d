import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

// A longer ID takes the header's full width, where it needs fewer lines.
const MAX_INLINE_ANIMAL_REF_LENGTH = 20;

function HeaderText(textProps) {
  const { tw } = useTheme();
  return (
    <AppText
      maxFontSizeMultiplier={1.4}
      style={tw`text-center`}
      {...textProps}
    />
  );
}

export function SampleSwitcher({
  samples,
  currentIndex,
  isDisabled,
  onSelect,
}) {
  const { tw } = useTheme();
  const { animalRef, species, sampleType, code } = samples[currentIndex];
  const isLongAnimalRef = animalRef.length > MAX_INLINE_ANIMAL_REF_LENGTH;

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
    <View style={tw`gap-1`}>
      {isLongAnimalRef && (
        <HeaderText weight="semibold">{animalRef}</HeaderText>
      )}
      <View style={tw`flex-row items-center gap-2`}>
        {renderButton(
          'Previous sample',
          ChevronLeft,
          samples[currentIndex - 1],
        )}
        <View style={tw`flex-1`}>
          <HeaderText weight="semibold">
            {joinDetails(
              !isLongAnimalRef && animalRef,
              formatSpecies(species),
              formatSampleType(sampleType),
            )}
          </HeaderText>
          <HeaderText variant="caption" tone="muted" isMono>
            {code}
          </HeaderText>
        </View>
        {renderButton('Next sample', ChevronRight, samples[currentIndex + 1])}
      </View>
    </View>
  );
}
