import { scaleLinear } from 'd3-scale';

export const PLOT_HEIGHT = 84;
export const CUTOFF_LABEL_HEIGHT = 16;
export const LABEL_FONT_SIZE = 12;
const COUNT_LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7;
const BAR_GAP = 2;
const MIN_BAR_SIZE = 3;
const LABEL_GAP = 5;
const TICK_COUNT = 4;

const estimateTextWidth = text => String(text).length * CHARACTER_WIDTH;

/** Returns the centre nearest to `x` at which `text` lies within `width`. */
function clampLabel(x, text, width) {
  const halfWidth = estimateTextWidth(text) / 2;
  return Math.min(Math.max(x, halfWidth), width - halfWidth);
}

/** A label lies on the side of its line that has more space. */
function layoutCutoff(cutoff, x, y, width) {
  const isLabelRight = x < width / 2;
  const labelWidth = estimateTextWidth(cutoff.label);
  const labelX = isLabelRight
    ? Math.min(x + LABEL_GAP, width - labelWidth)
    : Math.max(x - LABEL_GAP, labelWidth);
  return { ...cutoff, x, y, labelX, anchor: isLabelRight ? 'start' : 'end' };
}

/** Positions the bars, cut-offs and axis ticks of a `Histogram` that has bins. */
export function layoutHistogram({ bins, cutoffs }, width) {
  const x = scaleLinear([bins[0].start, bins.at(-1).end], [0, width]);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  const barHeight = scaleLinear([0, maxCount], [0, PLOT_HEIGHT]);
  const baseline =
    cutoffs.length * CUTOFF_LABEL_HEIGHT + COUNT_LABEL_HEIGHT + PLOT_HEIGHT;
  const formatTick = x.tickFormat(TICK_COUNT, 'f');
  // The outermost lines get the top rows, so that no line crosses another's label.
  const getCentreDistance = cutoff => Math.abs(x(cutoff.value) - width / 2);
  const outermostFirst = [...cutoffs].sort(
    (first, second) => getCentreDistance(second) - getCentreDistance(first),
  );

  return {
    baseline,
    bars: bins
      .filter(bin => bin.count > 0)
      .map(bin => {
        const centre = x((bin.start + bin.end) / 2);
        const barWidth = Math.max(
          x(bin.end) - x(bin.start) - BAR_GAP,
          MIN_BAR_SIZE,
        );
        const height = Math.max(barHeight(bin.count), MIN_BAR_SIZE);
        return {
          ...bin,
          x: centre - barWidth / 2,
          y: baseline - height,
          width: barWidth,
          height,
          labelX: clampLabel(centre, bin.count, width),
        };
      }),
    cutoffs: outermostFirst.map((cutoff, index) =>
      layoutCutoff(cutoff, x(cutoff.value), index * CUTOFF_LABEL_HEIGHT, width),
    ),
    ticks: x.ticks(TICK_COUNT).map(value => ({
      label: formatTick(value),
      x: x(value),
      labelX: clampLabel(x(value), formatTick(value), width),
    })),
  };
}
