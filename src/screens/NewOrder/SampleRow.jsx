import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { buildErrorKey, sampleRemoved } from '../../store/orderDraftSlice';
import { useDraftError } from './useDraftField';

export const SampleRow = memo(function SampleRowContent({
  id,
  tubeLabel,
  animalRef,
  repeatedTubeLabel,
}) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const error = useDraftError(buildErrorKey(id, 'animalRef'));
  return (
    <View style={tw`border-l border-r border-border bg-card px-4`}>
      <View style={tw`flex-row items-center gap-2 border-t border-border`}>
        <AppText isMono variant="caption" tone="muted" style={tw`min-w-8`}>
          {tubeLabel}
        </AppText>
        <View
          style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2`}
        >
          <AppText weight="semibold" style={tw`max-w-full`}>
            {animalRef}
          </AppText>
          {repeatedTubeLabel && (
            <Badge label={`Same as ${repeatedTubeLabel}`} tone="amber" />
          )}
          <FieldError message={error} style={tw`w-full`} />
        </View>
        <IconButton
          icon={X}
          label={`Remove ${tubeLabel}, ${animalRef}`}
          tone="muted"
          size={48}
          iconSize={18}
          onPress={() => dispatch(sampleRemoved(id))}
          style={tw`-mr-3.5`}
        />
      </View>
    </View>
  );
});
