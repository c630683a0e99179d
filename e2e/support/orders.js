import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from './accounts';
import { signIn } from './api';

let labAccount;

async function getLabApi() {
  labAccount ??= await signIn(TEST_LOGINS.lab);
  return labAccount.api;
}

export function buildSamples(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    species: 'cattle',
    animalRef: `Cow ${index + 1}`,
    sampleType: 'serum',
    analysisCodes: ['BVD-AB'],
    ...overrides,
  }));
}

/** Returns the first number of the reference range, the first option, or a fixed text. */
function getDefaultValue({ resultType, options, referenceText }) {
  if (resultType === 'numeric') {
    return referenceText.match(/\d+(\.\d+)?/)?.[0] ?? options[0] ?? '1';
  }
  return options[0] ?? 'Nothing of note';
}

export async function receiveSamples(order, samples = order.samples) {
  const api = await getLabApi();
  await api.post(`/lab/orders/${order.id}/receive`, {
    sampleIds: samples.map(({ id }) => id),
  });
}

/** Saves `values` (by analyte code) and a default for each other required analyte, then finalises. */
export async function finaliseSamples(
  order,
  samples = order.samples,
  values = {},
) {
  const api = await getLabApi();
  for (const { id: sampleId } of samples) {
    const { fields } = await api.get(`/lab/samples/${sampleId}`);
    const entries = fields
      .filter(field => field.isRequired || field.analyteCode in values)
      .map(field => ({
        sampleId,
        analysisCode: field.analysisCode,
        analyteCode: field.analyteCode,
        version: field.result?.version ?? null,
        value: values[field.analyteCode] ?? getDefaultValue(field),
      }));
    await api.put(`/lab/orders/${order.id}/results`, { entries });
    await api.post(`/lab/samples/${sampleId}/finalise`);
  }
}

export async function publishReport(order, comments = '') {
  const api = await getLabApi();
  await api.put(`/lab/orders/${order.id}/comments`, { comments });
  await api.post(`/lab/orders/${order.id}/publish`);
}

/** Submits an order for `client.farm`, advances it to `status` and returns its detail. */
export async function createOrder(
  client,
  {
    status = 'pending',
    samples = buildSamples(2),
    notes,
    values,
    comments,
  } = {},
) {
  const { earliestDate } = await client.api.get('/dispatch-options');
  const { id } = await client.api.post('/orders', {
    idempotencyKey: randomUUID(),
    farmId: client.farm.id,
    dispatchDate: earliestDate,
    notes,
    samples,
  });
  const order = await client.api.get(`/orders/${id}`);
  switch (status) {
    case 'pending':
      return order;
    case 'cancelled':
      await client.api.post(`/orders/${id}/cancel`);
      break;
    case 'in_progress':
      await receiveSamples(order);
      break;
    case 'delivered':
      await receiveSamples(order);
      await finaliseSamples(order, order.samples, values);
      await publishReport(order, comments);
      break;
    default:
      throw new Error(
        `status must be pending, cancelled, in_progress or delivered, got ${status}`,
      );
  }
  return client.api.get(`/orders/${id}`);
}
