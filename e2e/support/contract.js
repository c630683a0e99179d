import { test as baseTest, expect } from '@playwright/test';
import * as v from 'valibot';
import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { findOperation } from '../../dev/fakeServer/operations';
import { CLIENT, LAB_USER, VET } from '../../dev/testing/accountFixtures';
import { OrderWorkflow } from '../../dev/testing/OrderWorkflow';
import { vErrorResponse } from '../../src/api/generated/schemas';
import { createClient, createVet, linkVet, TEST_LOGINS } from './accounts';
import { createApiClient, signIn } from './api';

let labAccount;

async function openRealSessions(link) {
  const client = await createClient();
  const vet = await createVet();
  if (link) {
    await linkVet(client, vet, link);
  }
  labAccount ??= await signIn(TEST_LOGINS.lab);
  return { tokens: [client.token, vet.token, labAccount.token] };
}

function openFakeSessions(link) {
  const server = new FakeServer({ link });
  return {
    adapter: server.adapter,
    tokens: [CLIENT, VET, LAB_USER].map(user => server.createSession(user)),
  };
}

/** Fails the test when a response differs from the OpenAPI file. */
function validateResponse(data, _headers, status) {
  const route = `${this.method.toUpperCase()} ${this.url}`;
  const operation = findOperation(route);
  const schema = status < 300 ? operation.responseSchema : vErrorResponse;
  if (status < 300) {
    expect(status, route).toBe(operation.status);
  }
  if (schema) {
    const { issues = [] } = v.safeParse(schema, data);
    expect(v.summarize(issues), route).toBe('');
  }
  return data;
}

function createValidatingClient(token, adapter) {
  const client = createApiClient(token);
  const { defaults } = client;
  defaults.adapter = adapter ?? defaults.adapter;
  defaults.transformResponse = [
    ...defaults.transformResponse,
    validateResponse,
  ];
  return client;
}

export const test = baseTest.extend({
  /** 'fake' or 'real'. */
  serverKind: 'real',

  /** The veterinarian's active link, or null. */
  link: { autoShare: false },

  workflow: async ({ serverKind, link }, provide) => {
    const openSessions =
      serverKind === 'real' ? openRealSessions : openFakeSessions;
    const { tokens, adapter } = await openSessions(link);
    const [client, vet, lab] = tokens.map(token =>
      createValidatingClient(token, adapter),
    );
    await provide(new OrderWorkflow({ client, vet, lab }));
  },
});

export function expectRefusal(request, status, code) {
  return expect(request).rejects.toMatchObject({ status, body: { code } });
}

/** Declares the tests of `defineTests` once for each server. */
export function describeBothServers(defineTests) {
  for (const serverKind of ['fake', 'real']) {
    test.describe(`${serverKind} server`, () => {
      test.use({ serverKind });
      defineTests();
    });
  }
}
