import * as v from 'valibot';

/** A response with a 4xx status. `reason` is a sentence for the user. */
export class Refusal extends Error {
  constructor(status, code, reason, fields = []) {
    super(reason);
    this.response = { status, data: { code, reason, fields } };
  }
}

export function buildFieldRefusal(path, message) {
  return new Refusal(422, 'invalid_input', message, [{ path, message }]);
}

export function requireFound(value, objectName) {
  if (!value) {
    throw new Refusal(404, 'not_found', `This ${objectName} is not available.`);
  }
  return value;
}

export function throwIfRefused(code, reason) {
  if (reason) {
    throw new Refusal(409, code, reason);
  }
}

export function parseRequestBody(schema, body) {
  const { output, issues } = v.safeParse(schema, body);
  if (issues) {
    throw buildFieldRefusal(v.getDotPath(issues[0]) ?? '', issues[0].message);
  }
  return output;
}

function fillEmptyFields(schema, value) {
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.entries).map(([key, fieldSchema]) => [
          key,
          fillEmptyFields(fieldSchema, value?.[key]),
        ]),
      );
    case 'array':
      return (value ?? []).map(item => fillEmptyFields(schema.item, item));
    case 'nullable':
      return value === undefined || value === null
        ? null
        : fillEmptyFields(schema.wrapped, value);
    case 'optional':
    case 'nullish':
      return value && fillEmptyFields(schema.wrapped, value);
    case 'boolean':
      return value ?? false;
    default:
      return value;
  }
}

/**
 * Copies the fields that `schema` declares from `view`. A missing nullable,
 * array or boolean field is null, [] or false; any other throws.
 */
export function buildResponseBody(schema, view) {
  const { output, issues } = v.safeParse(schema, fillEmptyFields(schema, view));
  if (issues) {
    throw new Error(`The view does not match:\n${v.summarize(issues)}`);
  }
  return output;
}
