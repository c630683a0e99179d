import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { FONTS } from '../../theme/typography';
import { formatCount } from '../../utils/text';
import { LABEL_FONT_SIZE, layoutHistogram } from './histogramLayout';

const AXIS_HEIGHT = 22;
const INITIAL_WIDTH = 254;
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

function Label({ tone = 'muted', ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors[tone]}
      fontFamily={FONTS.regular}
      fontSize={LABEL_FONT_SIZE}
      textAnchor="middle"
      {...textProps}
    />
  );
}

/** @param {{name: string, histogram: object}} props `histogram` is a `Histogram` with at least one bin. */
export function Histogram({ name, histogram }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { baseline, bars, cutoffs, ticks } = layoutHistogram(histogram, width);
  return (
    <View
      accessible
      role="img"
      aria-label={describeHistogram(name, histogram)}
      onLayout={event =>
        setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)
      }
    >
      <Svg width="100%" height={baseline + AXIS_HEIGHT}>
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
            <Label x={labelX} y={y + LABEL_FONT_SIZE} textAnchor={anchor}>
              {label}
            </Label>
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
            <Label x={bar.labelX} y={bar.y - 4} tone="ink">
              {String(bar.count)}
            </Label>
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
            <Label x={labelX} y={baseline + AXIS_HEIGHT - 5}>
              {label}
            </Label>
          </G>
        ))}
      </Svg>
    </View>
  );
}
