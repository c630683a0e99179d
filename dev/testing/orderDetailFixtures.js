import { BUSINESS, CLIENT, FARM } from './accountFixtures';

const CREATED_AT = '2026-01-07T08:12:00Z';

export function buildTimelineEvent(type, overrides) {
  return {
    type,
    actorName: CLIENT.displayName,
    reason: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildProvisionalResult(overrides) {
  return {
    analysisCode: 'RENAL',
    analyteCode: 'CREA',
    analyteName: 'Creatinine',
    resultType: 'numeric',
    value: '212',
    numericValue: 212,
    unit: 'µmol/L',
    refLow: 44,
    refHigh: 159,
    referenceText: '44–159',
    flag: 'high',
    notTestedReason: null,
    provisional: true,
    enteredAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOrderSample(overrides) {
  return {
    id: '00000000-0000-4000-8000-0000000000d1',
    index: 1,
    code: 'ZL-2026-000123-S1',
    species: 'dog',
    animalRef: 'Bruno',
    animalId: null,
    sampleType: 'serum',
    analysisCodes: ['RENAL'],
    status: 'expected',
    receivedAt: null,
    notTestedReason: null,
    withdrawalReason: null,
    results: [],
    ...overrides,
  };
}

/** A pending order. It is valid as an `OrderSummary` too. */
export function buildOrderDetail(overrides) {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    code: 'ZL-2026-000123',
    status: 'pending',
    businessId: BUSINESS.id,
    businessName: BUSINESS.name,
    farmId: FARM.id,
    farmName: FARM.name,
    species: 'dog',
    analyses: [{ code: 'RENAL', name: 'Kidney profile' }],
    sampleCount: 1,
    finishedSampleCount: null,
    isJoint: false,
    createdByName: CLIENT.displayName,
    createdByRole: 'client',
    rejectReason: null,
    dispatchDate: '2026-01-08',
    expectedReportDate: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    notes: '',
    canCancel: true,
    canApprove: false,
    hasResultAccess: true,
    reportId: null,
    draftReportId: null,
    timeline: [buildTimelineEvent('created')],
    samples: [buildOrderSample()],
    ...overrides,
  };
}
