// Parses typed text into an AnalysisUpdate. The server checks the rules between fields.
import * as v from 'valibot';
import {
  buildListSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
} from '../../api/formSchemas';
import {
  vAnalysisDefinition,
  vAnalyteDefinitionInput,
  vFlag,
  vResultOptionInput,
  vResultType,
  vSpecies,
} from '../../api/generated/schemas';
import { buildSlug } from './formValues';

const DECIMAL_PATTERN = /^([+-]?(\d+|\d*[.,]\d+))?$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const analysisFields = vAnalysisDefinition.entries;
const analyteFields = vAnalyteDefinitionInput.entries;

const codeSchema = v.pipe(
  buildRequiredTextSchema(analysisFields.code, 'Enter a short code.'),
  v.toUpperCase(),
  v.check(
    code => code === '' || v.is(analysisFields.code, code),
    'Use letters, digits and hyphens, with no spaces.',
  ),
);

const integerSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits('Enter a whole number.'),
  v.transform(Number),
);

/** Blank text is null. */
export const newTermSchema = v.pipe(
  v.string(),
  v.transform(text => buildSlug(text) || null),
  v.check(
    slug => slug === null || v.is(analysisFields.category, slug),
    'Use a short name of letters, digits and spaces.',
  ),
);

/** Point and comma are both decimal marks. Blank text is an open bound. */
function buildBoundSchema(decimalPlaces) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(DECIMAL_PATTERN, 'Enter a number.'),
    v.check(
      text => Number(decimalPlaces) > 0 || !THOUSANDS_PATTERN.test(text),
      'This can be read in two ways. Enter it with no separator.',
    ),
    v.transform(text => (text === '' ? null : Number(text.replace(',', '.')))),
  );
}

const optionSchema = v.object({
  value: buildRequiredTextSchema(
    vResultOptionInput.entries.value,
    'Enter the word.',
  ),
  flag: v.nullable(vFlag),
  aliases: v.pipe(
    v.string(),
    v.transform(text =>
      text
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean),
    ),
    v.check(
      aliases => v.is(vResultOptionInput.entries.aliases, aliases),
      'Use fewer or shorter aliases.',
    ),
  ),
});

/** Fields that the result type hides stay in the form, and are neither validated nor sent. */
function buildAnalyteSchema({ resultType, flagSource, decimalPlaces }) {
  const bound = buildBoundSchema(decimalPlaces);
  const intervalSchemas = {
    referenceRanges: v.object({ species: vSpecies, low: bound, high: bound }),
    bands: v.object({
      flag: v.nonNullable(vFlag, 'Choose a flag.'),
      low: bound,
      high: bound,
    }),
  };
  return v.object({
    name: buildRequiredTextSchema(
      analyteFields.name,
      'Enter the name of the analyte.',
    ),
    code: codeSchema,
    resultType: vResultType,
    isRequired: v.boolean(),
    active: v.boolean(),
    ...(resultType === 'numeric' && {
      unit: buildOptionalTextSchema(analyteFields.unit),
      decimalPlaces: integerSchema,
      minValue: bound,
      maxValue: bound,
      [flagSource]: v.array(intervalSchemas[flagSource]),
    }),
    ...(resultType !== 'text' && { options: v.array(optionSchema) }),
  });
}

// A new category or sample type counts even when it was typed but not yet added.
function buildFieldsSchema({ newCategory, newSampleType }) {
  return v.object({
    name: buildRequiredTextSchema(
      analysisFields.name,
      'Enter the name of the analysis.',
    ),
    code: codeSchema,
    version: v.optional(v.string()),
    turnaroundDays: integerSchema,
    active: v.boolean(),
    category: v.pipe(
      v.string(),
      v.minLength(buildSlug(newCategory) ? 0 : 1, 'Choose or add a category.'),
    ),
    newCategory: newTermSchema,
    species: buildListSchema(
      analysisFields.species,
      vSpecies,
      'Choose at least one species.',
    ),
    sampleTypes: v.pipe(
      v.array(v.string()),
      v.minLength(
        buildSlug(newSampleType) ? 0 : 1,
        'Choose or add a sample type.',
      ),
    ),
    newSampleType: newTermSchema,
    analytes: buildListSchema(
      analysisFields.analytes,
      v.lazy(buildAnalyteSchema),
      'Add at least one analyte.',
    ),
  });
}

export const analysisSchema = v.pipe(
  v.lazy(buildFieldsSchema),
  v.transform(({ newCategory, newSampleType, ...analysis }) => ({
    ...analysis,
    category: newCategory ?? analysis.category,
    sampleTypes: [
      ...new Set([...analysis.sampleTypes, newSampleType].filter(Boolean)),
    ],
  })),
);
