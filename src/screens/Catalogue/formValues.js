export const EMPTY_BAND = { flag: null, low: '', high: '' };
export const EMPTY_OPTION = { value: '', flag: null, aliases: '' };

export const EMPTY_ANALYTE = {
  isSaved: false,
  code: '',
  name: '',
  resultType: 'numeric',
  isRequired: true,
  active: true,
  unit: '',
  decimalPlaces: '1',
  minValue: '',
  maxValue: '',
  flagSource: 'referenceRanges',
  referenceRanges: [],
  bands: [],
  options: [],
};

export const EMPTY_ANALYSIS = {
  code: '',
  name: '',
  category: '',
  newCategory: '',
  species: [],
  sampleTypes: [],
  newSampleType: '',
  turnaroundDays: '',
  active: true,
  analytes: [EMPTY_ANALYTE],
};

const formatNumber = number => String(number ?? '');

function buildIntervalValues(interval) {
  return {
    ...interval,
    low: formatNumber(interval.low),
    high: formatNumber(interval.high),
  };
}

function buildAnalyteValues(analyte) {
  return {
    ...analyte,
    isSaved: true,
    decimalPlaces: formatNumber(analyte.decimalPlaces),
    minValue: formatNumber(analyte.minValue),
    maxValue: formatNumber(analyte.maxValue),
    flagSource: analyte.bands.length > 0 ? 'bands' : 'referenceRanges',
    referenceRanges: analyte.referenceRanges.map(buildIntervalValues),
    bands: analyte.bands.map(buildIntervalValues),
    options: analyte.options.map(option => ({
      ...option,
      aliases: option.aliases.join('\n'),
    })),
  };
}

/** Converts a SavedAnalysis to form values. `analysisSchema` is the inverse. */
export function buildFormValues(analysis) {
  return {
    ...EMPTY_ANALYSIS,
    ...analysis,
    turnaroundDays: formatNumber(analysis.turnaroundDays),
    analytes: analysis.analytes.map(buildAnalyteValues),
  };
}

/** Converts a typed term to its API value: "Meat juice" is "meat_juice". */
export function buildSlug(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s_,.()/-]+/)
    .filter(Boolean)
    .join('_');
}

/** Returns the first message in a react-hook-form error tree, or undefined. */
export function findErrorMessage(errors) {
  if (!errors || errors.message) {
    return errors?.message;
  }
  return Object.entries(errors)
    .filter(([key, child]) => key !== 'ref' && typeof child === 'object')
    .map(([, child]) => findErrorMessage(child))
    .find(Boolean);
}
