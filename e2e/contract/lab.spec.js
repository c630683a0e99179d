import { expect } from '@playwright/test';
import { describeBothServers, expectRefusal, test } from '../support/contract';

function lookUpCode(api, code) {
  return api.get('/lab/lookup', { params: { code } });
}

describeBothServers(() => {
  test('a sample code finds its order', async ({ workflow }) => {
    const { id, samples } = await workflow.submitOrder();
    expect(await lookUpCode(workflow.lab, samples[1].code)).toMatchObject({
      order: { id, receiveRefusal: null },
      sampleId: samples[1].id,
    });
  });

  test('an unknown code is refused', async ({ workflow }) => {
    await expect(
      lookUpCode(workflow.lab, 'ZL-2001-999999'),
    ).rejects.toMatchObject({
      status: 404,
      body: { code: 'unknown_code', reason: 'Unknown code' },
    });
  });

  test('a client cannot look up a code', async ({ workflow }) => {
    await expectRefusal(
      lookUpCode(workflow.client, 'ZL-2001-999999'),
      403,
      'role_not_allowed',
    );
  });

  test('the first receipt starts the order', async ({ workflow }) => {
    const order = await workflow.submitOrder();
    await workflow.receiveSamples(order, [order.samples[0]]);
    expect(await workflow.getOrder(order)).toMatchObject({
      status: 'in_progress',
      canCancel: false,
      finishedSampleCount: 0,
      samples: [{ status: 'received' }, { status: 'expected' }],
    });
  });

  test('an unapproved order cannot be received', async ({ workflow }) => {
    const order = await workflow.submitOrder({ role: 'vet' });
    await expectRefusal(
      workflow.receiveSamples(order),
      409,
      'order_not_receivable',
    );
  });

  test('a pending order takes no result', async ({ workflow }) => {
    const order = await workflow.submitOrder();
    await expectRefusal(
      workflow.saveResult(order, order.samples[0]),
      409,
      'order_not_editable',
    );
  });

  test('a sample without a result cannot become final', async ({
    workflow,
  }) => {
    const order = await workflow.submitOrder();
    await workflow.receiveSamples(order);
    await expectRefusal(
      workflow.lab.post(`/lab/samples/${order.samples[0].id}/finalise`),
      409,
      'sample_not_finalisable',
    );
  });

  test('a joint order shows only final samples, as provisional', async ({
    workflow,
  }) => {
    const order = await workflow.submitOrder();
    await workflow.receiveSamples(order);
    await workflow.finaliseSamples(order, [order.samples[0]]);
    await workflow.saveResult(order, order.samples[1]);
    expect((await workflow.getOrder(order)).samples).toMatchObject([
      {
        status: 'final',
        results: [{ value: '0.85', flag: 'positive', provisional: true }],
      },
      { status: 'processing', results: [] },
    ]);
  });

  test('a single sample has no provisional result', async ({ workflow }) => {
    const order = await workflow.submitOrder({ sampleCount: 1 });
    await workflow.finaliseSamples(order);
    expect((await workflow.getOrder(order)).samples[0].results).toEqual([]);
  });

  test('an unfinished order cannot be published', async ({ workflow }) => {
    const order = await workflow.submitOrder();
    await workflow.finaliseSamples(order, [order.samples[0]]);
    await expectRefusal(
      workflow.lab.post(`/lab/orders/${order.id}/publish`),
      409,
      'report_not_publishable',
    );
  });
});
