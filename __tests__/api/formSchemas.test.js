import * as v from 'valibot';
import {
  buildListSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  getLengthLimits,
} from '../../src/api/formSchemas';

const textSchema = v.pipe(v.string(), v.minLength(3), v.maxLength(5));

const getMessage = (schema, value) =>
  v.safeParse(schema, value).issues[0].message;

it.each([
  ['plain', textSchema],
  ['optional', v.optional(textSchema)],
  ['nullable', v.optional(v.union([textSchema, v.null()]))],
])('reads the limits of a %s schema', (_name, schema) => {
  expect(getLengthLimits(schema)).toEqual({ minLength: 3, maxLength: 5 });
});

it('measures required text after trimming it', () => {
  const schema = buildRequiredTextSchema(textSchema, 'Write more.');
  expect(getMessage(schema, ' ab  ')).toBe('Write more.');
});

it('names the limit of text that is too long', () => {
  const schema = buildRequiredTextSchema(textSchema, 'Write more.');
  expect(getMessage(schema, 'abcdef')).toBe('Use at most 5 characters.');
});

it('accepts blank optional text', () => {
  expect(v.parse(buildOptionalTextSchema(textSchema), '  ')).toBe('');
});

it('refuses a list below the generated minimum', () => {
  const generatedSchema = v.pipe(v.array(v.string()), v.minLength(1));
  const schema = buildListSchema(generatedSchema, v.string(), 'Choose one.');
  expect(getMessage(schema, [])).toBe('Choose one.');
});
