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

export function setShare(client, order, vet, isShared = true) {
  return client.api.put(`/reports/${order.reportId}/shares`, {
    vetUserId: vet.user.id,
    isShared,
  });
}

/**
 * Submits an order for `client.farm`, advances it to `status` and returns the
 * client's view of it. With `vet`, that linked veterinarian submits it; the
 * client then approves it, unless `status` is awaiting_approval or rejected.
 */
export async function createOrder(
  client,
  {
    status = 'pending',
    vet,
    shareResults = false,
    rejectReason = 'Already tested',
    samples = buildSamples(2),
    notes,
    values,
    comments,
  } = {},
) {
  const { earliestDate } = await client.api.get('/dispatch-options');
  const { id } = await (vet ?? client).api.post('/orders', {
    idempotencyKey: randomUUID(),
    farmId: client.farm.id,
    dispatchDate: earliestDate,
    notes,
    samples,
  });
  if (vet && !['awaiting_approval', 'rejected'].includes(status)) {
    await client.api.post(`/orders/${id}/approve`, { shareResults });
  }
  const order = await client.api.get(`/orders/${id}`);
  switch (status) {
    case order.status:
      return order;
    case 'rejected':
      await client.api.post(`/orders/${id}/reject`, { reason: rejectReason });
      break;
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
        `status ${status} cannot be reached from ${order.status}`,
      );
  }
  return client.api.get(`/orders/${id}`);
}
