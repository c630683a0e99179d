import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

const MIN_CELL_WIDTH = 48;
// The screen's gutter plus the card's padding, on both sides.
const HORIZONTAL_INSET = 62;

const APPEARANCES = {
  received: { label: 'received', classes: 'bg-primary-tint', tone: 'primary' },
  missing: {
    label: 'marked missing',
    classes: 'border border-red bg-red-tint',
    tone: 'red',
  },
  closed: { label: 'not tested', classes: 'bg-muted-tint', tone: 'muted' },
  expected: {
    label: 'not received',
    classes: 'border border-dashed border-muted',
    tone: 'muted',
  },
};

function getCellState({ id, status, receivedAt }, missingIds) {
  if (receivedAt) {
    return 'received';
  }
  if (status === 'not_tested') {
    return 'closed';
  }
  return missingIds.includes(id) ? 'missing' : 'expected';
}

export function SampleGrid({ samples, selectedSampleId, missingIds, onPress }) {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = Math.floor((width - HORIZONTAL_INSET) / MIN_CELL_WIDTH);
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%` };

  return (
    <View style={tw`-m-0.5 flex-row flex-wrap`}>
      {samples.map(sample => {
        const state = getCellState(sample, missingIds);
        const { label, classes, tone } = APPEARANCES[state];
        const isSelected = sample.id === selectedSampleId;
        return (
          <Touchable
            key={sample.id}
            aria-label={`Sample ${sample.index}, ${label}`}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onPress(sample.id)}
            style={[tw`min-h-12 p-0.5`, cellStyle]}
          >
            <View
              style={tw.style(
                'grow items-center justify-center rounded-lg',
                classes,
                isSelected && 'border-2 border-solid border-primary',
              )}
            >
              <AppText
                weight="semibold"
                tone={tone}
                maxFontSizeMultiplier={1.4}
                style={tw.style(state === 'missing' && 'line-through')}
              >
                {sample.index}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
