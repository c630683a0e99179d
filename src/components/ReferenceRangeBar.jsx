import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FLAG_TONES } from '../theme/tones';
import { computeRangeLayout } from '../utils/referenceRange';
import { Icon } from './Icon';

const COMPARATOR_ICONS = { '<': ChevronLeft, '>': ChevronRight };

/**
 * Draws a result against its reference range, or nothing when it cannot be placed.
 * The marker of a `<` or `>` value is an arrow at the value's limit.
 * @param {{result: object}} props A `ResultDetail`.
 */
export function ReferenceRangeBar({ result }) {
  const { tw } = useTheme();
  const layout = computeRangeLayout(result);
  if (!layout) {
    return null;
  }
  const { bandStart, bandEnd, markerPosition } = layout;
  const tone = result.flag === 'normal' ? 'ink' : FLAG_TONES[result.flag];
  const comparatorIcon = COMPARATOR_ICONS[result.value[0]];

  function renderZone(width, color) {
    return (
      width > 0 && (
        <View style={[tw`h-1.5 rounded-full bg-${color}`, { flex: width }]} />
      )
    );
  }

  return (
    <View aria-hidden style={tw`h-4 flex-row items-center gap-0.5`}>
      {renderZone(bandStart, 'border')}
      {renderZone(bandEnd - bandStart, 'band')}
      {renderZone(1 - bandEnd, 'border')}
      <View
        style={[
          tw`absolute -ml-2 h-4 w-4 items-center justify-center rounded-full bg-card`,
          { left: `${markerPosition * 100}%` },
        ]}
      >
        {comparatorIcon ? (
          <Icon icon={comparatorIcon} tone={tone} size={16} strokeWidth={4} />
        ) : (
          <View style={tw`h-2.5 w-2.5 rounded-full bg-${tone}`} />
        )}
      </View>
    </View>
  );
}
