import { randomUUID } from 'node:crypto';
import { CLIENT, LAB_USER, VET } from './accountFixtures';

/** Takes orders through their steps by API calls, on the fake server or the real one. */
export class OrderWorkflow {
  static forFakeServer(server) {
    return new OrderWorkflow({
      client: server.createClient(CLIENT),
      vet: server.createClient(VET),
      lab: server.createClient(LAB_USER),
    });
  }

  /** Each argument is a signed-in axios instance that resolves to the response body. */
  constructor({ client, vet, lab }) {
    this.client = client;
    this.vet = vet;
    this.lab = lab;
  }

  getOrder({ id }) {
    return this.client.get(`/orders/${id}`);
  }

  /** `overrides` replace fields of the request. Resolves to the client's view of the order. */
  async submitOrder({ role = 'client', sampleCount = 2, ...overrides } = {}) {
    const { items: farms } = await this.client.get('/farms');
    const { earliestDate } = await this.client.get('/dispatch-options');
    const order = await this[role].post('/orders', {
      idempotencyKey: randomUUID(),
      farmId: farms[0].id,
      dispatchDate: earliestDate,
      samples: Array.from({ length: sampleCount }, (_, index) => ({
        species: 'cattle',
        animalRef: `Cow ${index + 1}`,
        sampleType: 'serum',
        analysisCodes: ['BVD-AB'],
      })),
      ...overrides,
    });
    return this.getOrder(order);
  }

  receiveSamples(order, samples = order.samples) {
    return this.lab.post(`/lab/orders/${order.id}/receive`, {
      sampleIds: samples.map(sample => sample.id),
    });
  }

  saveResult(order, sample, value = '0.85') {
    const field = { analysisCode: 'BVD-AB', analyteCode: 'RATIO' };
    return this.lab.put(`/lab/orders/${order.id}/results`, {
      entries: [{ ...field, sampleId: sample.id, version: null, value }],
    });
  }

  /** Receives `samples`, saves a positive result for each and marks it final. */
  async finaliseSamples(order, samples = order.samples) {
    await this.receiveSamples(order, samples);
    for (const sample of samples) {
      await this.saveResult(order, sample);
      await this.lab.post(`/lab/samples/${sample.id}/finalise`);
    }
  }

  /** Finalises every sample and publishes. Resolves to the client's view of the order. */
  async deliverOrder(order) {
    await this.finaliseSamples(order);
    await this.lab.post(`/lab/orders/${order.id}/publish`);
    return this.getOrder(order);
  }
}
