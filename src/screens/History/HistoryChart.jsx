import { View } from 'react-native';
import { Circle, Line, Polygon, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { formatDate } from '../../utils/dates';
import { formatFlag } from '../../utils/labels';
import { formatCount } from '../../utils/text';
import { isFlaggedResult } from '../Report/reportRows';
import { formatValue } from './analyteSeries';
import { ChartFrame, ChartLabels, useChartWidth } from './ChartFrame';
import { CHART_HEIGHT, computeHistoryLayout } from './historyChartLayout';

const MAX_LARGE_MARKER_COUNT = 20;

function describeChart(points) {
  const describePoint = point =>
    `${formatValue(point)} on ${formatDate(point.time)}`;
  const latest = points[points.length - 1];
  const title = `Chart of ${latest.analyteName}, ${formatCount(points.length, 'value')}`;
  return points.length === 1
    ? `${title}: ${describePoint(latest)}`
    : `${title}, from ${describePoint(points[0])} to ${describePoint(latest)}`;
}

function getZoneColor(colors, flag) {
  return flag === 'normal' || flag === 'negative'
    ? colors.primaryTint
    : colors[`${FLAG_TONES[flag]}Tint`];
}

function describeZone({ flag, low, high }, { referenceText }) {
  if (flag === 'normal') {
    return `Reference range ${referenceText}`;
  }
  const bounds = [
    low !== null && `from ${low}`,
    high !== null && `up to ${high}`,
  ];
  return [formatFlag(flag), ...bounds].filter(Boolean).join(' ');
}

/** A `<` or `>` value is a hollow triangle at its limit, pointing to where the value lies. */
function Marker({ marker, radius }) {
  const { colors } = useTheme();
  const { x, y, comparator } = marker;
  const color =
    colors[isFlaggedResult(marker) ? FLAG_TONES[marker.flag] : 'ink'];
  if (!comparator) {
    return (
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={color}
        stroke={colors.card}
        strokeWidth={radius / 3}
      />
    );
  }
  const offset = comparator === '<' ? radius : -radius;
  return (
    <Polygon
      points={`${x - radius},${y - offset} ${x + radius},${y - offset} ${x},${y + offset}`}
      fill={colors.card}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

function ChartLegend({ layout, width }) {
  const { tw, colors } = useTheme();
  const { markers, zones, isLogarithmic, hasChangedReference } = layout;
  const notes = [
    hasChangedReference &&
      'The reference changed. Each value is drawn over its own.',
    markers.some(marker => marker.comparator) &&
      'A triangle marks a limit: the value lies below or above it.',
    isLogarithmic && 'Logarithmic scale, because the values are far apart.',
  ].filter(Boolean);
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-1`}>
        {zones
          .filter(zone => zone.right === width)
          .map((zone, index) => (
            <View key={index} style={tw`shrink flex-row items-center gap-1.5`}>
              <View
                style={[
                  tw`h-3 w-3 rounded-sm border border-outline`,
                  { backgroundColor: getZoneColor(colors, zone.flag) },
                ]}
              />
              <AppText variant="caption" tone="muted" style={tw`shrink`}>
                {describeZone(zone, markers[markers.length - 1])}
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

/** @param {{points: object[]}} props Numeric points of one unit, oldest first. */
export function HistoryChart({ points }) {
  const { tw, colors } = useTheme();
  const [width, handleLayout] = useChartWidth();
  const layout = computeHistoryLayout(points, width);
  const radius = points.length > MAX_LARGE_MARKER_COUNT ? 3 : 5.5;
  return (
    <View style={tw`gap-2`}>
      <ChartFrame
        label={describeChart(points)}
        height={CHART_HEIGHT}
        onLayout={handleLayout}
      >
        {layout.zones.map(({ flag, left, right, top, bottom }, index) => (
          <Rect
            key={index}
            x={left}
            y={top}
            width={right - left}
            height={Math.max(bottom - top, 2)}
            rx={4}
            fill={getZoneColor(colors, flag)}
          />
        ))}
        {layout.segments.map(({ start, end }) => (
          <Line
            key={end.sampleId}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.ink}
            strokeWidth={1.5}
            strokeDasharray={
              start.comparator || end.comparator ? '3 4' : undefined
            }
          />
        ))}
        {layout.markers.map(marker => (
          <Marker key={marker.sampleId} marker={marker} radius={radius} />
        ))}
        <ChartLabels labels={layout.valueLabels} isEmphasized />
        <ChartLabels labels={layout.dateLabels} />
      </ChartFrame>
      <ChartLegend layout={layout} width={width} />
    </View>
  );
}
