import { View } from 'react-native';
import { Circle, Line, Polygon, Rect } from 'react-native-svg';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { ChartLabels } from '../../components/charts/ChartText';
import { useChartWidth } from '../../components/charts/useChartWidth';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { getValueTone } from '../Report/resultFlags';
import { formatValue } from './analyteSeries';
import { CHART_HEIGHT, computeHistoryLayout } from './historyChartLayout';
import { HistoryLegend } from './HistoryLegend';
import { getZoneTone } from './referenceZones';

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

/** A `<` or `>` value is a hollow triangle at its limit, pointing to where the value lies. */
function Marker({ marker, radius }) {
  const { colors } = useTheme();
  const { x, y, comparator } = marker;
  const color = colors[getValueTone(marker)];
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
        {layout.zones.map((zone, index) => (
          <Rect
            key={index}
            x={zone.left}
            y={zone.top}
            width={zone.right - zone.left}
            height={Math.max(zone.bottom - zone.top, 2)}
            rx={4}
            fill={colors[getZoneTone(zone)]}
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
      <HistoryLegend layout={layout} />
    </View>
  );
}
