import {
  formatCategory,
  formatFlag,
  formatSampleType,
  formatSpecies,
} from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTurnaround } from '../../utils/turnaround';
import { formatResultType } from './resultTypes';

const EMPTY_TEXT = 'None';

const formatBoolean = value => (value ? 'Yes' : 'No');

function formatInterval({ low, high }) {
  if (low === null) {
    return high === null ? '' : `up to ${high}`;
  }
  return high === null ? `from ${low}` : `${low} to ${high}`;
}

function formatOption({ value, flag, aliases }) {
  return joinDetails(value, flag && formatFlag(flag), aliases.join(', '));
}

function describeAnalysis(analysis) {
  return {
    Name: analysis.name,
    Turnaround: formatTurnaround(analysis.turnaroundDays),
    Category: formatCategory(analysis.category),
    'Can be ordered': formatBoolean(analysis.active),
    Species: analysis.species.map(formatSpecies).join(', '),
    'Sample types': analysis.sampleTypes.map(formatSampleType).join(', '),
    Analytes: analysis.analytes.map(analyte => analyte.name).join(', '),
  };
}

function describeAnalyte(analyte) {
  const ranges = analyte.referenceRanges.map(range => [
    `${formatSpecies(range.species)} range`,
    formatInterval(range),
  ]);
  return {
    'Result type': formatResultType(analyte.resultType),
    Unit: analyte.unit,
    'Decimal places': String(analyte.decimalPlaces),
    'Accepted values': formatInterval({
      low: analyte.minValue,
      high: analyte.maxValue,
    }),
    ...Object.fromEntries(ranges),
    Bands: analyte.bands
      .map(band => `${formatFlag(band.flag)} ${formatInterval(band)}`)
      .join('\n'),
    Options: analyte.options.map(formatOption).join('\n'),
    Required: formatBoolean(analyte.isRequired),
    Active: formatBoolean(analyte.active),
  };
}

function compareTexts(previousTexts, currentTexts, analyteName) {
  return Object.keys({ ...previousTexts, ...currentTexts })
    .filter(label => previousTexts[label] !== currentTexts[label])
    .map(label => ({
      label: joinDetails(analyteName, label),
      previous: { text: previousTexts[label] || EMPTY_TEXT },
      current: { text: currentTexts[label] || EMPTY_TEXT },
    }));
}

/** Compares two `SavedAnalysis` objects, as `change` props of ChangeRow. A new analyte appears under "Analytes". */
export function listAnalysisChanges(previous, current) {
  const analyteChanges = current.analytes.flatMap(analyte => {
    const previousAnalyte = previous.analytes.find(
      ({ code }) => code === analyte.code,
    );
    return compareTexts(
      describeAnalyte(previousAnalyte ?? analyte),
      describeAnalyte(analyte),
      analyte.name,
    );
  });
  return [
    ...compareTexts(describeAnalysis(previous), describeAnalysis(current)),
    ...analyteChanges,
  ];
}
