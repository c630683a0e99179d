import { scaleLinear, scaleSymlog } from 'd3-scale';
import {
  positionDateLabels,
  positionLabels,
} from '../../components/charts/labelLayout';
import { getComparator } from './analyteSeries';
import { getZones } from './referenceZones';

export const CHART_HEIGHT = 204;
const PLOT_BOTTOM = 180;
const INSET = { x: 26, top: 30, bottom: 24 };
const LABEL_OFFSET = { above: -12, below: 18 };
// Beyond this ratio to the median, one value would flatten all others on a linear scale.
const OUTLIER_RATIO = 10;
const MAX_LABELLED_MARKER_COUNT = 12;

function createValueScale(points) {
  const bounds = points
    .flatMap(getZones)
    .flatMap(zone => [zone.low, zone.high]);
  const values = [
    ...points.map(point => point.numericValue),
    ...new Set(bounds.filter(bound => bound !== null)),
  ];
  const positives = values
    .filter(value => value > 0)
    .sort((first, second) => first - second);
  const median = positives[Math.floor((positives.length - 1) / 2)];
  const isLogarithmic = Math.max(...values) > OUTLIER_RATIO * median;
  const scale = isLogarithmic
    ? scaleSymlog().constant(positives[0])
    : scaleLinear();
  scale
    .domain([Math.min(...values), Math.max(...values)])
    .range([PLOT_BOTTOM - INSET.bottom, INSET.top]);
  return { scaleY: scale, isLogarithmic };
}

/** Each run of markers with equal zones gets its own rectangles, ending halfway to the next run. */
function buildZoneRuns(markers, scaleY, width) {
  const getSignature = marker => JSON.stringify(getZones(marker));
  const starts = markers.flatMap((marker, index) => {
    const previous = markers[index - 1];
    if (!previous) {
      return [{ marker, x: 0 }];
    }
    return getSignature(previous) === getSignature(marker)
      ? []
      : [{ marker, x: (previous.x + marker.x) / 2 }];
  });
  return starts.map(({ marker, x }, index) =>
    getZones(marker).map(zone => ({
      ...zone,
      left: x,
      right: starts[index + 1]?.x ?? width,
      top: zone.high === null ? 0 : scaleY(zone.high),
      bottom: zone.low === null ? PLOT_BOTTOM : scaleY(zone.low),
    })),
  );
}

/** Only consecutive results are joined: a word or another unit between two markers breaks the line. */
function buildSegments(markers) {
  return markers
    .slice(1)
    .map((end, index) => ({ start: markers[index], end }))
    .filter(({ start, end }) => end.index === start.index + 1);
}

/** True when a line rises from the marker at `index` at more than 45°, through the space above it. */
function hasSteepRise(markers, index) {
  const { x, y } = markers[index];
  return [markers[index - 1], markers[index + 1]].some(
    neighbour => neighbour && y - neighbour.y > Math.abs(neighbour.x - x),
  );
}

/** A dense chart labels only its extremes, where no line crosses the text. */
function positionValueLabels(markers, width) {
  const labels = markers.map(({ value, x, y }, index) => ({
    text: value,
    x,
    y:
      y +
      (hasSteepRise(markers, index) ? LABEL_OFFSET.below : LABEL_OFFSET.above),
  }));
  const positions = markers.map(marker => marker.y);
  const highestLabel = labels[positions.indexOf(Math.min(...positions))];
  const lowest = markers[positions.lastIndexOf(Math.max(...positions))];
  const otherLabels =
    markers.length > MAX_LABELLED_MARKER_COUNT
      ? [{ text: lowest.value, x: lowest.x, y: lowest.y + LABEL_OFFSET.below }]
      : labels.reverse();
  return positionLabels([highestLabel, ...otherLabels], width);
}

/** Lays out numeric points of one unit, as `groupByUnit` returns them. */
export function computeHistoryLayout(points, width) {
  const scaleX = scaleLinear()
    .domain([points[0].time, points[points.length - 1].time])
    .range([INSET.x, width - INSET.x]);
  const { scaleY, isLogarithmic } = createValueScale(points);
  const markers = points.map(point => ({
    ...point,
    x: scaleX(point.time),
    y: scaleY(point.numericValue),
    comparator: getComparator(point),
  }));
  const zoneRuns = buildZoneRuns(markers, scaleY, width);
  return {
    markers,
    segments: buildSegments(markers),
    zones: zoneRuns.flat(),
    valueLabels: positionValueLabels(markers, width),
    dateLabels: positionDateLabels(markers, { y: CHART_HEIGHT - 5, width }),
    isLogarithmic,
    hasChangedReference: zoneRuns.length > 1,
  };
}
