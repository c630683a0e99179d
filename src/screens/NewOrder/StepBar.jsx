import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const STEP_LABELS = ['Farm', 'Samples', 'Dispatch', 'Review'];
// Four labels must fit on a phone 320 points wide.
const MAX_LABEL_FONT_SCALE = 1.2;

/** A completed step is a button that returns to it. */
export function StepBar({ currentStep, isDisabled, onSelect }) {
  const { tw } = useTheme();
  useAnnouncement(STEP_LABELS[currentStep]);
  return (
    <View style={tw`-mb-3 flex-row gap-1.5`}>
      {STEP_LABELS.map((label, step) => {
        const isCurrent = step === currentStep;
        return (
          <Touchable
            key={label}
            aria-label={`Step ${step + 1} of ${STEP_LABELS.length}: ${label}`}
            aria-current={isCurrent ? 'step' : undefined}
            accessibilityState={{ selected: isCurrent }}
            disabled={isDisabled || step >= currentStep}
            onPress={() => onSelect(step)}
            style={tw`min-h-12 flex-1 gap-1.5 pt-1.5`}
          >
            <View
              style={tw.style(
                'h-1 rounded-full',
                step <= currentStep ? 'bg-primary' : 'bg-border',
              )}
            />
            <AppText
              variant="caption"
              weight={isCurrent ? 'semibold' : 'regular'}
              tone={isCurrent ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
