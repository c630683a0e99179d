const ANALYTE = {
  code: 'CREA',
  name: 'Creatinine',
  resultType: 'numeric',
  isRequired: true,
  active: true,
  unit: 'µmol/L',
  decimalPlaces: 0,
  minValue: null,
  maxValue: null,
  referenceRanges: [{ species: 'dog', low: 44, high: 159 }],
  bands: [],
  options: [],
};

/** Returns a `SavedAnalysis` with one analyte. */
export function buildAnalysis(analyteOverrides) {
  return {
    code: 'KIDNEY',
    name: 'Kidney profile',
    category: 'biochemistry',
    species: ['dog'],
    sampleTypes: ['serum'],
    turnaroundDays: 1,
    active: true,
    analytes: [{ ...ANALYTE, ...analyteOverrides }],
    version: '0b6c1f0e-5d3a-4c52-9a41-7e2f8d9c1a01',
  };
}

export const ANALYSIS = buildAnalysis();
