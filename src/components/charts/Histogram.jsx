import { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { formatCount } from '../../utils/text';
import { ChartFrame } from './ChartFrame';
import { ChartText } from './ChartText';
import { layoutHistogram } from './histogramLayout';
import { LABEL_FONT_SIZE } from './labelLayout';
import { useChartWidth } from './useChartWidth';

const AXIS_HEIGHT = 22;
const BAR_TONES = {
  ...FLAG_TONES,
  normal: 'chartTeal',
  negative: 'chartTeal',
  inconclusive: 'chartAmber',
  positive: 'chartRed',
  high: 'chartRed',
};

function describeHistogram(name, { bins, cutoffs }) {
  return [
    `Histogram of ${name}`,
    ...cutoffs.map(cutoff => cutoff.label),
    ...bins
      .filter(bin => bin.count > 0)
      .map(
        ({ label, count, flag }) =>
          `${label}: ${formatCount(count, 'sample')}, ${flag ?? 'no flag'}`,
      ),
  ].join('. ');
}

/** @param {{name: string, histogram: object}} props `histogram` is a `Histogram` with at least one bin. */
export function Histogram({ name, histogram }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useChartWidth();
  const { baseline, bars, cutoffs, ticks } = layoutHistogram(histogram, width);
  return (
    <ChartFrame
      label={describeHistogram(name, histogram)}
      height={baseline + AXIS_HEIGHT}
      onLayout={handleLayout}
    >
      <Line x2={width} y1={baseline} y2={baseline} stroke={colors.outline} />
      {cutoffs.map(({ label, x, y, labelX, anchor }) => (
        <G key={label}>
          <Line
            x1={x}
            x2={x}
            y1={y}
            y2={baseline}
            stroke={colors.muted}
            strokeDasharray="3 3"
          />
          <ChartText x={labelX} y={y + LABEL_FONT_SIZE} textAnchor={anchor}>
            {label}
          </ChartText>
        </G>
      ))}
      {bars.map(bar => (
        <G key={bar.start}>
          <Rect
            x={bar.x}
            y={bar.y}
            width={bar.width}
            height={bar.height}
            rx={3}
            fill={colors[BAR_TONES[bar.flag] ?? 'muted']}
          />
          <ChartText x={bar.labelX} y={bar.y - 4} isEmphasized>
            {String(bar.count)}
          </ChartText>
        </G>
      ))}
      {ticks.map(({ label, x, labelX }) => (
        <G key={label}>
          <Line
            x1={x}
            x2={x}
            y1={baseline}
            y2={baseline + 4}
            stroke={colors.outline}
          />
          <ChartText x={labelX} y={baseline + AXIS_HEIGHT - 5}>
            {label}
          </ChartText>
        </G>
      ))}
    </ChartFrame>
  );
}
