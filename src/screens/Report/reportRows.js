import {
  ATTENTION_FLAGS,
  isFlaggedResult,
  isFlaggedSample,
} from './resultFlags';

/** Returns a representative result when all samples of a herd measure one analyte against one reference. */
function findHerdResult({ samples, analyses }) {
  const results = samples.flatMap(sample => sample.results);
  const isUniform = results.every(
    ({ analyteCode, referenceText, unit }) =>
      analyteCode === results[0].analyteCode &&
      referenceText === results[0].referenceText &&
      unit === results[0].unit,
  );
  return samples.length > 1 && analyses.length === 1 && isUniform
    ? results[0]
    : undefined;
}

/** Returns the herd summary of a report that has a single analysis. */
export function findOnlySummary({ analyses, herdSummaries }) {
  return analyses.length === 1 ? herdSummaries[0] : undefined;
}

/** Ranks flagged samples by severity, then untested samples, then the rest. */
function getSampleRank({ results }) {
  const flagRank = ATTENTION_FLAGS.findIndex(flag =>
    results.some(result => result.flag === flag),
  );
  if (flagRank >= 0) {
    return flagRank;
  }
  const isTested = results.some(result => result.value !== null);
  return ATTENTION_FLAGS.length + (isTested ? 1 : 0);
}

function sortFlaggedFirst(samples) {
  return samples
    .map(sample => ({ sample, rank: getSampleRank(sample) }))
    .sort(
      (first, second) =>
        first.rank - second.rank || first.sample.index - second.sample.index,
    )
    .map(({ sample }) => sample);
}

function markCardEdges(rows) {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
    hasDivider: index > 0 && rows[index - 1].type !== 'analysis',
  }));
}

/** Returns one array of rows for each analysis of `sample` that has a result to show. */
function buildAnalysisGroups(report, sample, isShown) {
  return sample.analysisCodes.flatMap(code => {
    const { name } = report.analyses.find(analysis => analysis.code === code);
    const key = `${sample.id}/${code}`;
    const resultRows = sample.results
      .filter(result => result.analysisCode === code && isShown(result))
      .map(result => ({
        type: 'result',
        key: `${key}/${result.analyteCode}`,
        result,
      }));
    return resultRows.length > 0
      ? [[{ type: 'analysis', key, name }, ...resultRows]]
      : [];
  });
}

function buildCards(report, isFlaggedOnly) {
  if (report.samples.length === 1) {
    const [sample] = report.samples;
    return sample.results.length === 0
      ? [[{ type: 'sample', key: sample.id, sample }]]
      : buildAnalysisGroups(
          report,
          sample,
          result => !isFlaggedOnly || isFlaggedResult(result),
        );
  }

  const samples = sortFlaggedFirst(
    isFlaggedOnly ? report.samples.filter(isFlaggedSample) : report.samples,
  );
  if (findHerdResult(report)) {
    return [
      samples.map(sample => ({ type: 'herdSample', key: sample.id, sample })),
    ];
  }
  // A flagged sample keeps all of its results: a positive culture needs its organism.
  return samples.map(sample => [
    { type: 'sample', key: sample.id, sample },
    ...buildAnalysisGroups(report, sample, () => true).flat(),
  ]);
}

/** Flattens a `ReportDetail` into list rows. Each run from `isFirst` to `isLast` is drawn as one card. */
export function buildReportRows(report, { isFlaggedOnly = false } = {}) {
  return buildCards(report, isFlaggedOnly).flatMap(markCardEdges);
}
