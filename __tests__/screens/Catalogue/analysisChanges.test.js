import {
  ANALYSIS,
  buildAnalysis,
} from '../../../dev/testing/catalogueFixtures';
import { listAnalysisChanges } from '../../../src/screens/Catalogue/analysisChanges';

function listChangeTexts(analysis) {
  return listAnalysisChanges(ANALYSIS, analysis).map(
    ({ label, previous, current }) => [label, previous.text, current.text],
  );
}

test('lists a changed field of the analysis', () => {
  expect(listChangeTexts({ ...ANALYSIS, active: false })).toEqual([
    ['Can be ordered', 'Yes', 'No'],
  ]);
});

test('lists a removed range and an added one', () => {
  const referenceRanges = [{ species: 'cat', low: 0, high: null }];

  expect(listChangeTexts(buildAnalysis({ referenceRanges }))).toEqual([
    ['Creatinine · Dog range', '44 to 159', 'None'],
    ['Creatinine · Cat range', 'None', 'from 0'],
  ]);
});

test('lists each band with its flag', () => {
  const bands = [
    { flag: 'negative', low: null, high: 0.39 },
    { flag: 'positive', low: 0.4, high: null },
  ];

  expect(listChangeTexts(buildAnalysis({ bands }))).toEqual([
    ['Creatinine · Bands', 'None', 'Negative up to 0.39\nPositive from 0.4'],
  ]);
});

test('lists a new analyte once', () => {
  const [urea] = buildAnalysis({ code: 'UREA', name: 'Urea' }).analytes;
  const analytes = [...ANALYSIS.analytes, urea];

  expect(listChangeTexts({ ...ANALYSIS, analytes })).toEqual([
    ['Analytes', 'Creatinine', 'Creatinine, Urea'],
  ]);
});
