import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { describeZone, getZones, getZoneTone } from './referenceZones';

/** Names the zones of the latest value, and explains what is unusual in a `computeHistoryLayout` result. */
export function HistoryLegend({ layout }) {
  const { tw, colors } = useTheme();
  const { markers, isLogarithmic, hasChangedReference } = layout;
  const latest = markers.at(-1);
  const notes = [
    hasChangedReference &&
      'The reference has changed. The shading shows the one used for each value.',
    markers.some(marker => marker.comparator) &&
      'A triangle points to where the true value lies.',
    isLogarithmic && 'Logarithmic scale, because the values are far apart.',
  ].filter(Boolean);
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-1`}>
        {getZones(latest).map((zone, index) => (
          <View key={index} style={tw`shrink flex-row items-center gap-1.5`}>
            <View
              style={[
                tw`h-3 w-3 rounded-sm border border-outline`,
                { backgroundColor: colors[getZoneTone(zone)] },
              ]}
            />
            <AppText variant="caption" tone="muted" style={tw`shrink`}>
              {describeZone(zone, latest)}
            </AppText>
          </View>
        ))}
      </View>
      {notes.map(note => (
        <AppText key={note} variant="caption" tone="muted">
          {note}
        </AppText>
      ))}
    </View>
  );
}
