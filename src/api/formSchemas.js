import * as v from 'valibot';

function listNestedSchemas(schema) {
  const children = [
    ...(schema.wrapped ? [schema.wrapped] : []),
    ...(schema.type === 'union' ? schema.options : []),
  ];
  return [schema, ...children.flatMap(listNestedSchemas)];
}

/**
 * Reads the limits of a generated string or array schema, such as
 * `vFarmRequest.entries.name`.
 *
 * @returns {{ minLength: number, maxLength: number }}
 */
export function getLengthLimits(generatedSchema) {
  const actions = listNestedSchemas(generatedSchema).flatMap(
    schema => schema.pipe ?? [],
  );
  const findRequirement = type =>
    actions.find(action => action.type === type)?.requirement;

  return {
    minLength: findRequirement('min_length') ?? 0,
    maxLength: findRequirement('max_length') ?? Infinity,
  };
}

/** Trimmed text within the generated limit, which may be blank. */
export function buildOptionalTextSchema(generatedSchema) {
  const { maxLength } = getLengthLimits(generatedSchema);
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

/** Trimmed text within the generated limits. `tooShortMessage` covers blank text too. */
export function buildRequiredTextSchema(generatedSchema, tooShortMessage) {
  const { minLength } = getLengthLimits(generatedSchema);
  return v.pipe(
    buildOptionalTextSchema(generatedSchema),
    v.minLength(Math.max(minLength, 1), tooShortMessage),
  );
}

/** A list of `itemSchema` within the generated limits. */
export function buildListSchema(generatedSchema, itemSchema, tooShortMessage) {
  const { minLength, maxLength } = getLengthLimits(generatedSchema);
  return v.pipe(
    v.array(itemSchema),
    v.minLength(minLength, tooShortMessage),
    v.maxLength(maxLength, `Add at most ${maxLength}.`),
  );
}
