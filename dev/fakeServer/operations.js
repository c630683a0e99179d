import * as v from 'valibot';
import openApi from '../../server/openapi.json';
import * as schemas from '../../src/api/generated/schemas';

function findSchema(jsonSchema) {
  if (jsonSchema?.type === 'array') {
    return v.array(findSchema(jsonSchema.items));
  }
  const name = jsonSchema?.$ref?.split('/').at(-1).replace(/[_-]/g, '');
  if (name && !schemas[`v${name}`]) {
    throw new Error(`No generated schema matches ${jsonSchema.$ref}.`);
  }
  return name && schemas[`v${name}`];
}

function findBodySchema(message) {
  return findSchema(message?.content?.['application/json']?.schema);
}

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { requestBody, responses }]) => {
    const template = `${method.toUpperCase()} ${path}`;
    const [status] = Object.keys(responses);
    return {
      template,
      pattern: new RegExp(`^${template.replace(/\{\w+\}/g, '([^/]+)')}$`),
      status: Number(status),
      requestSchema: findBodySchema(requestBody),
      responseSchema: findBodySchema(responses[status]),
    };
  }),
);

/** Returns the OpenAPI operation of `route`, such as 'GET /orders/123', with its generated schemas. */
export function findOperation(route) {
  return OPERATIONS.find(({ pattern }) => pattern.test(route));
}
