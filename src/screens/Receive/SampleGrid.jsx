import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

const MIN_CELL_WIDTH = 52;
// The screen's gutter plus the card's padding, on both sides.
const HORIZONTAL_INSET = 62;

export function SampleGrid({ samples, selectedSampleId, onSelect }) {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = Math.floor((width - HORIZONTAL_INSET) / MIN_CELL_WIDTH);
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%` };

  return (
    <View style={tw`-m-0.5 flex-row flex-wrap`}>
      {samples.map(({ id, index, receivedAt }) => (
        <Touchable
          key={id}
          aria-label={`Sample ${index}, ${receivedAt ? 'received' : 'not received'}`}
          accessibilityState={{ selected: id === selectedSampleId }}
          onPress={() => onSelect(id)}
          style={[tw`min-h-12 p-0.5`, cellStyle]}
        >
          <View
            style={tw.style(
              'grow items-center justify-center rounded-lg',
              receivedAt
                ? 'bg-primary-tint'
                : 'border border-dashed border-muted',
              id === selectedSampleId && 'border-2 border-solid border-primary',
            )}
          >
            <AppText
              weight="semibold"
              tone={receivedAt ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {index}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
