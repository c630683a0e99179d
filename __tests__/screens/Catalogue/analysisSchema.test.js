import { valibotResolver } from '@hookform/resolvers/valibot';
import * as v from 'valibot';
import catalogue from '../../../dev/seed/catalogue.json';
import { vAnalysisDefinition } from '../../../src/api/generated/schemas';
import { analysisSchema } from '../../../src/screens/Catalogue/analysisSchema';
import {
  buildFormValues,
  EMPTY_ANALYSIS,
} from '../../../src/screens/Catalogue/formValues';

const ANALYTE_DEFAULTS = {
  active: true,
  unit: '',
  decimalPlaces: 0,
  minValue: null,
  maxValue: null,
  referenceRanges: [],
  bands: [],
  options: [],
};

function applyDefaults(analysis) {
  const analytes = analysis.analytes.map(analyte => ({
    ...ANALYTE_DEFAULTS,
    ...analyte,
  }));
  return { active: true, ...analysis, analytes };
}

const ANALYSES = catalogue.analyses.map(applyDefaults);
const VALUES = buildFormValues(ANALYSES[0]);

function parseAnalyte(changes) {
  const analytes = [{ ...VALUES.analytes[0], ...changes }];
  return v.parse(analysisSchema, { ...VALUES, analytes }).analytes[0];
}

test.each(ANALYSES)(
  '$code is unchanged by a round trip through the form',
  analysis => {
    const request = v.parse(analysisSchema, buildFormValues(analysis));

    expect(applyDefaults(request)).toEqual(analysis);
    expect(v.is(vAnalysisDefinition, applyDefaults(request))).toBe(true);
  },
);

test.each([
  ['0,39', 0.39],
  [' -1.5 ', -1.5],
  ['0', 0],
  ['', null],
])('parses the bound "%s"', (minValue, expected) => {
  expect(parseAnalyte({ minValue }).minValue).toBe(expected);
});

test.each(['1,2,3', '1 000', '-', 'abc'])(
  'rejects the bound "%s"',
  minValue => {
    expect(() => parseAnalyte({ minValue })).toThrow('Enter a number.');
  },
);

test('rejects a possible thousands separator when there are no decimal places', () => {
  expect(() => parseAnalyte({ decimalPlaces: '0', maxValue: '1,250' })).toThrow(
    'two ways',
  );
});

test('omits the fields that the result type hides', () => {
  expect(
    parseAnalyte({ resultType: 'text', minValue: 'abc' }),
  ).not.toHaveProperty('bands');
});

test('includes a sample type that was typed but not added', () => {
  const { sampleTypes } = v.parse(analysisSchema, {
    ...VALUES,
    newSampleType: ' Meat juice',
  });

  expect(sampleTypes).toEqual([...VALUES.sampleTypes, 'meat_juice']);
});

test('reports a missing category and sample type together with other errors', async () => {
  const { errors } = await valibotResolver(analysisSchema)(
    EMPTY_ANALYSIS,
    undefined,
    { fields: {} },
  );

  expect(Object.keys(errors)).toEqual(
    expect.arrayContaining(['name', 'category', 'sampleTypes']),
  );
});
