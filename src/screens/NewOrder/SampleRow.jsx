import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { buildErrorKey } from '../../store/orderDraftSlice';
import { joinDetails } from '../../utils/text';
import { removeSample, restoreSample } from './sampleThunks';
import { useDraftError } from './useDraftField';

export const SampleRow = memo(function SampleRowContent({
  id,
  tubeLabel,
  animalRef,
  repeatedTubeLabel,
  onEdit,
}) {
  const { tw } = useTheme();
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const error = useDraftError(buildErrorKey(id, 'animalRef'));

  function undoRemoval(removal) {
    const message = dispatch(restoreSample(removal));
    if (message) {
      showToast({ tone: 'error', message });
    }
  }

  function handleRemove() {
    const removal = dispatch(removeSample(id));
    showToast({
      message: `Removed ${tubeLabel}, ${animalRef}`,
      action: { label: 'Undo', onPress: () => undoRemoval(removal) },
    });
  }

  return (
    <View style={tw`border-l border-r border-border bg-card px-4`}>
      <View style={tw`flex-row items-center gap-2 border-t border-border`}>
        <AppText isMono variant="caption" tone="muted" style={tw`min-w-8`}>
          {tubeLabel}
        </AppText>
        <Touchable
          aria-label={joinDetails(
            `Edit ${tubeLabel}, ${animalRef}`,
            repeatedTubeLabel && `same as ${repeatedTubeLabel}`,
            error,
          )}
          onPress={() => onEdit(id)}
          style={tw`min-h-12 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 py-2`}
        >
          <AppText weight="semibold" style={tw`max-w-full`}>
            {animalRef}
          </AppText>
          {repeatedTubeLabel && (
            <Badge label={`Same as ${repeatedTubeLabel}`} tone="amber" />
          )}
          <FieldError message={error} style={tw`w-full`} />
        </Touchable>
        <IconButton
          icon={X}
          label={`Remove ${tubeLabel}, ${animalRef}`}
          tone="muted"
          size={48}
          iconSize={18}
          onPress={handleRemove}
          style={tw`-mr-3.5`}
        />
      </View>
    </View>
  );
});
