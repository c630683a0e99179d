import { BUSINESS, FARM } from './accountFixtures';
import { buildReportSample, buildResult } from './reportFixtures';

export const ANIMAL_ID = '00000000-0000-4000-8000-00000000aa01';

const FIRST_RECEIPT_MS = Date.UTC(2026, 3, 9, 12);
const RECEIPT_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

/** The IDs and date of the report at `index`, counted from the oldest. */
export function buildSource(index) {
  const suffix = String(index + 1).padStart(6, '0');
  return {
    reportId: `00000000-0000-4000-8000-0000e2${suffix}`,
    orderId: `00000000-0000-4000-8000-0000d2${suffix}`,
    orderCode: `ZL-2026-${suffix}`,
    revisionNumber: 1,
    receivedAt: new Date(
      FIRST_RECEIPT_MS + index * RECEIPT_INTERVAL_MS,
    ).toISOString(),
  };
}

export function buildNumericResult(value, overrides) {
  const numericValue = Number(value.replace(/^[<>]/, ''));
  return buildResult({ value, numericValue, ...overrides });
}

/** An `AnimalHistory` with one report for each of `results`, given oldest first. */
export function buildHistory(results) {
  const reports = results.map((result, index) => {
    const source = buildSource(index);
    const sample = buildReportSample(index + 1, {
      animalRef: 'Bruno',
      animalId: ANIMAL_ID,
      receivedAt: source.receivedAt,
      results: [result],
    });
    return {
      ...source,
      analyses: [{ code: 'KIDNEY', name: 'Kidney profile' }],
      finding: { label: 'See results', severity: 'neutral' },
      samples: [sample],
    };
  });
  return {
    animalRef: 'Bruno',
    species: 'dog',
    businessId: BUSINESS.id,
    farmId: FARM.id,
    farmName: FARM.name,
    reports: reports.reverse(),
    isTruncated: false,
  };
}

/** A `FarmTrend` with one report of 60 samples for each of `positiveCounts`, given oldest first. */
export function buildTrend(positiveCounts) {
  const reports = positiveCounts.map((positiveCount, index) => ({
    ...buildSource(index),
    sampleCount: 60,
    positiveCount,
    inconclusiveCount: 0,
  }));
  return {
    businessId: BUSINESS.id,
    farmName: FARM.name,
    analysisName: 'Johne’s antibodies',
    reports: reports.reverse(),
    isTruncated: false,
  };
}
