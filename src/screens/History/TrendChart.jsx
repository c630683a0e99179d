import { scaleBand, scaleLinear } from 'd3-scale';
import { Line, Rect } from 'react-native-svg';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { ChartLabels } from '../../components/charts/ChartText';
import {
  positionDateLabels,
  positionLabels,
} from '../../components/charts/labelLayout';
import { useChartWidth } from '../../components/charts/useChartWidth';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { formatPositiveCount, formatPositiveShare } from './trendText';

const HEIGHT = 196;
const PLOT = { top: 24, bottom: 156 };
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
// Keeps a share of 1% from filling the chart.
const MIN_AXIS_SHARE = 0.1;
const MAX_LABELLED_BAR_COUNT = 6;

function describeChart(reports) {
  const describeReport = report =>
    `${formatPositiveShare(report)} on ${formatDate(report.receivedAt)}`;
  const latest = describeReport(reports[reports.length - 1]);
  const title = `Chart of positive samples in ${formatCount(reports.length, 'report')}`;
  return reports.length === 1
    ? `${title}: ${latest}`
    : `${title}, from ${describeReport(reports[0])} to ${latest}`;
}

/** @param {{reports: object[]}} props `TrendReport`s, oldest first. */
export function TrendChart({ reports }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useChartWidth();
  const shares = reports.map(item => item.positiveCount / item.sampleCount);
  const scaleX = scaleBand([...reports.keys()], [0, width]).padding(0.25);
  const scaleY = scaleLinear(
    [0, Math.max(MIN_AXIS_SHARE, ...shares)],
    [PLOT.bottom - MIN_BAR_HEIGHT, PLOT.top],
  );
  const barWidth = Math.min(scaleX.bandwidth(), MAX_BAR_WIDTH);
  const bars = reports.map((report, index) => ({
    ...report,
    time: report.receivedAt,
    x: scaleX(index) + scaleX.bandwidth() / 2,
    y: scaleY(shares[index]),
  }));
  const isSparse = bars.length <= MAX_LABELLED_BAR_COUNT;
  const tallestBar = bars[shares.lastIndexOf(Math.max(...shares))];
  const shareLabels = (isSparse ? bars : [tallestBar]).map(bar => ({
    text: formatPositiveShare(bar),
    x: bar.x,
    y: bar.y - 7,
  }));
  const countLabels = (isSparse ? bars : []).map(bar => ({
    text: `${bar.positiveCount}/${bar.sampleCount}`,
    x: bar.x,
    y: HEIGHT - 5,
  }));

  return (
    <ChartFrame
      label={`${describeChart(reports)}, ${formatPositiveCount(bars[bars.length - 1])}`}
      height={HEIGHT}
      onLayout={handleLayout}
    >
      <Line
        x1={0}
        x2={width}
        y1={PLOT.bottom}
        y2={PLOT.bottom}
        stroke={colors.border}
      />
      {bars.map(({ reportId, positiveCount, x, y }) => (
        <Rect
          key={reportId}
          x={x - barWidth / 2}
          y={y}
          width={barWidth}
          height={PLOT.bottom - y}
          rx={Math.min(4, barWidth / 4)}
          fill={positiveCount > 0 ? colors.chartRed : colors.chartTeal}
        />
      ))}
      <ChartLabels labels={positionLabels(shareLabels, width)} isEmphasized />
      <ChartLabels
        labels={positionDateLabels(bars, { y: PLOT.bottom + 18, width })}
      />
      <ChartLabels labels={positionLabels(countLabels, width)} />
    </ChartFrame>
  );
}
