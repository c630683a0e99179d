import { BUSINESS, FARM } from './accountFixtures';

export const REPORT_ID = '00000000-0000-4000-8000-0000000000e1';
export const REPORT_ORDER_ID = '00000000-0000-4000-8000-0000000000d1';
const ORDER_CODE = 'ZL-2027-000097';
const TIMESTAMP = '2027-01-09T16:05:00Z';

export function buildResult(overrides) {
  return {
    analysisCode: 'KIDNEY',
    analyteCode: 'CREA',
    analyteName: 'Creatinine',
    resultType: 'numeric',
    value: '100',
    numericValue: 100,
    unit: 'µmol/L',
    refLow: 44,
    refHigh: 159,
    referenceText: '44–159',
    flag: 'normal',
    notTestedReason: null,
    provisional: false,
    enteredAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildReportSample(index, overrides) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    index,
    code: `${ORDER_CODE}-S${index}`,
    species: 'dog',
    animalRef: `Animal ${index}`,
    animalId: null,
    sampleType: 'serum',
    analysisCodes: ['KIDNEY'],
    status: 'final',
    receivedAt: TIMESTAMP,
    notTestedReason: null,
    results: [buildResult()],
    ...overrides,
  };
}

export function buildReport({
  samples = [buildReportSample(1)],
  ...overrides
} = {}) {
  return {
    id: REPORT_ID,
    orderId: REPORT_ORDER_ID,
    orderCode: ORDER_CODE,
    businessId: BUSINESS.id,
    businessName: BUSINESS.name,
    businessTaxId: BUSINESS.taxId,
    farmId: FARM.id,
    farmName: FARM.name,
    farmRegCode: FARM.regCode,
    analyses: [{ code: 'KIDNEY', name: 'Kidney profile' }],
    headline: {
      species: 'dog',
      animalRef: 'Bruno',
      sampleCount: samples.length,
      finding: { label: 'See results', severity: 'neutral' },
    },
    revisionNumber: 1,
    publishedAt: TIMESTAMP,
    status: 'published',
    orderedByName: 'Tom Hartley',
    orderedAt: TIMESTAMP,
    dispatchDate: '2027-01-07',
    publishedByName: 'Lena Okafor',
    amendmentReason: null,
    changes: [],
    isSuperseded: false,
    comments: '',
    herdSummaries: [],
    samples,
    attachments: [],
    ...overrides,
  };
}

/** Returns the `LabOrder`, ready to publish, of a draft from `buildReport`. */
export function buildLabOrder(preview) {
  return {
    ...preview,
    id: REPORT_ORDER_ID,
    code: preview.orderCode,
    status: 'in_progress',
    species: 'dog',
    sampleCount: 1,
    finishedSampleCount: 1,
    isJoint: false,
    createdByName: 'Tom Hartley',
    createdByRole: 'client',
    rejectReason: null,
    expectedReportDate: null,
    createdAt: preview.orderedAt,
    isOverdue: false,
    notes: '',
    reportId: preview.id,
    receiveRefusal: null,
    editRefusal: null,
    publishRefusal: null,
    completeSampleCount: 0,
    samples: preview.samples.map(sample => ({ ...sample, resultCount: 1 })),
  };
}
