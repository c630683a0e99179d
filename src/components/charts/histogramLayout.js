import { scaleLinear } from 'd3-scale';
import { countDecimalPlaces } from '../../utils/decimals';
import { clampLabelCentre, estimateTextWidth } from './labelLayout';

const PLOT_HEIGHT = 84;
const CUTOFF_LABEL_HEIGHT = 16;
const COUNT_LABEL_HEIGHT = 16;
const BAR_GAP = 2;
const MIN_BAR_SIZE = 3;
const LABEL_GAP = 5;
const TICK_COUNT = 4;

/** A label lies on the side of its line that has more space. */
function layoutCutoff(cutoff, x, y, width) {
  const isLabelRight = x < width / 2;
  const labelWidth = estimateTextWidth(cutoff.label);
  const labelX = isLabelRight
    ? Math.min(x + LABEL_GAP, width - labelWidth)
    : Math.max(x - LABEL_GAP, labelWidth);
  return { ...cutoff, x, y, labelX, anchor: isLabelRight ? 'start' : 'end' };
}

/** Ticks have the decimal places of the values, and a tick that would need more is dropped. */
function layoutTicks(scaleX, decimalPlaces, width) {
  return scaleX
    .ticks(TICK_COUNT)
    .map(value => ({ value, label: value.toFixed(decimalPlaces) }))
    .filter(({ value, label }) => Number(label) === value)
    .map(({ value, label }) => ({
      label,
      x: scaleX(value),
      labelX: clampLabelCentre(scaleX(value), label, width),
    }));
}

/** Positions the bars, cut-offs and axis ticks of a `Histogram` that has bins. */
export function layoutHistogram({ bins, cutoffs }, width) {
  const scaleX = scaleLinear([bins[0].start, bins.at(-1).end], [0, width]);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  const barHeight = scaleLinear([0, maxCount], [0, PLOT_HEIGHT]);
  const baseline =
    cutoffs.length * CUTOFF_LABEL_HEIGHT + COUNT_LABEL_HEIGHT + PLOT_HEIGHT;
  // The outermost lines get the top rows, so that no line crosses another's label.
  const getCentreDistance = cutoff =>
    Math.abs(scaleX(cutoff.value) - width / 2);
  const outermostFirst = [...cutoffs].sort(
    (first, second) => getCentreDistance(second) - getCentreDistance(first),
  );

  return {
    baseline,
    bars: bins
      .filter(bin => bin.count > 0)
      .map(bin => {
        const centre = scaleX((bin.start + bin.end) / 2);
        const barWidth = Math.max(
          scaleX(bin.end) - scaleX(bin.start) - BAR_GAP,
          MIN_BAR_SIZE,
        );
        const height = Math.max(barHeight(bin.count), MIN_BAR_SIZE);
        return {
          ...bin,
          x: centre - barWidth / 2,
          y: baseline - height,
          width: barWidth,
          height,
          labelX: clampLabelCentre(centre, String(bin.count), width),
        };
      }),
    cutoffs: outermostFirst.map((cutoff, index) =>
      layoutCutoff(
        cutoff,
        scaleX(cutoff.value),
        index * CUTOFF_LABEL_HEIGHT,
        width,
      ),
    ),
    ticks: layoutTicks(scaleX, countDecimalPlaces(bins[0].label), width),
  };
}
