import { parseDate } from '../../utils/dates';

export function getAnalyteKey({ analysisCode, analyteCode }) {
  return `${analysisCode}/${analyteCode}`;
}

/** "171 µmol/L", or a word such as "Not detected", which has no unit. */
export function formatValue({ value, numericValue, unit }) {
  return numericValue === null || unit === '' ? value : `${value} ${unit}`;
}

/** "<" or ">" for a value that is a limit, else undefined. */
export function getComparator({ value }) {
  return value.match(/^[<>]/)?.[0];
}

/**
 * Groups the values of an `AnimalHistory` by analyte, those of the latest report first.
 * @returns {{key: string, label: string, analysisName: string, points: object[]}[]}
 *   A point is a `ResultDetail` with `sampleId`, `time` and its `index` in `points`, oldest first.
 */
export function buildAnalyteSeries({ reports }) {
  const seriesByKey = new Map();
  for (const { samples, analyses } of reports) {
    for (const sample of [...samples].reverse()) {
      for (const result of sample.results.filter(item => item.value !== null)) {
        const key = getAnalyteKey(result);
        const series = seriesByKey.get(key) ?? {
          key,
          name: result.analyteName,
          analysisName: analyses.find(item => item.code === result.analysisCode)
            .name,
          points: [],
        };
        const time = parseDate(sample.receivedAt).getTime();
        series.points.unshift({ ...result, sampleId: sample.id, time });
        seriesByKey.set(key, series);
      }
    }
  }
  const allSeries = [...seriesByKey.values()];
  return allSeries.map(({ key, name, analysisName, points }) => ({
    key,
    analysisName,
    label: allSeries.some(other => other.name === name && other.key !== key)
      ? `${name}, ${analysisName}`
      : name,
    points: points
      .sort((first, second) => first.time - second.time)
      .map((point, index) => ({ ...point, index })),
  }));
}

/** Returns the numeric points of each unit, starting with the most recent unit. */
export function groupByUnit(points) {
  const numericPoints = points.filter(point => point.numericValue !== null);
  const units = new Set(numericPoints.map(point => point.unit).reverse());
  return [...units].map(unit =>
    numericPoints.filter(point => point.unit === unit),
  );
}
