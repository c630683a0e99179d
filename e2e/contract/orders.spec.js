import { expect } from '@playwright/test';
import { describeBothServers, expectRefusal, test } from '../support/contract';

describeBothServers(() => {
  test("a client's order is pending, with coded samples", async ({
    workflow,
  }) => {
    const order = await workflow.submitOrder();
    expect(order).toMatchObject({
      code: expect.stringMatching(/^ZL-\d{4}-\d{6}$/),
      status: 'pending',
      isJoint: true,
      canCancel: true,
      canApprove: false,
      finishedSampleCount: null,
      reportId: null,
      timeline: [{ type: 'created' }],
      samples: [
        { code: `${order.code}-S1`, status: 'expected' },
        { code: `${order.code}-S2`, status: 'expected' },
      ],
    });
  });

  test('a repeated submission returns the same order', async ({ workflow }) => {
    const request = { idempotencyKey: 'one-key-for-both-requests' };
    const order = await workflow.submitOrder(request);
    expect((await workflow.submitOrder(request)).id).toBe(order.id);
  });

  for (const overrides of [
    { sampleCount: 0 },
    { sampleCount: 201 },
    { dispatchDate: '2020-01-01' },
    { dispatchDate: '2999-01-01' },
  ]) {
    test(`an order with ${JSON.stringify(overrides)} is refused`, async ({
      workflow,
    }) => {
      await expectRefusal(
        workflow.submitOrder(overrides),
        422,
        'invalid_input',
      );
    });
  }

  test('the list filters by status and Home counts by status', async ({
    workflow,
  }) => {
    await workflow.submitOrder();
    const { id } = await workflow.submitOrder({ role: 'vet' });
    const params = { status: ['awaiting_approval'] };
    expect(await workflow.client.get('/orders', { params })).toMatchObject({
      items: [{ id, status: 'awaiting_approval' }],
    });
    expect((await workflow.client.get('/home')).counts).toMatchObject({
      pending: 2,
      awaitingApproval: 1,
      total: 2,
    });
  });

  test("approval makes a veterinarian's order pending", async ({
    workflow,
  }) => {
    const { id } = await workflow.submitOrder({ role: 'vet' });
    const order = await workflow.client.post(`/orders/${id}/approve`, {});
    expect(order).toMatchObject({ status: 'pending', canApprove: false });
  });

  test('a veterinarian cannot approve', async ({ workflow }) => {
    const { id } = await workflow.submitOrder({ role: 'vet' });
    await expectRefusal(
      workflow.vet.post(`/orders/${id}/approve`, {}),
      403,
      'role_not_allowed',
    );
  });

  test('rejection needs a reason', async ({ workflow }) => {
    const { id } = await workflow.submitOrder({ role: 'vet' });
    const rejectOrder = reason =>
      workflow.client.post(`/orders/${id}/reject`, { reason });
    await expectRefusal(rejectOrder('No'), 422, 'invalid_input');
    expect(await rejectOrder('Sold')).toMatchObject({
      status: 'rejected',
      rejectReason: 'Sold',
    });
  });

  test('a cancelled order cannot be approved', async ({ workflow }) => {
    const { id } = await workflow.submitOrder({ role: 'vet' });
    const order = await workflow.vet.post(`/orders/${id}/cancel`);
    expect(order.status).toBe('cancelled');
    await expectRefusal(
      workflow.client.post(`/orders/${id}/approve`, {}),
      409,
      'order_not_awaiting_approval',
    );
  });

  test("a veterinarian cannot cancel the client's order", async ({
    workflow,
  }) => {
    const { id } = await workflow.submitOrder();
    await expectRefusal(
      workflow.vet.post(`/orders/${id}/cancel`),
      403,
      'order_not_yours',
    );
  });

  test('an order with a received sample cannot be cancelled', async ({
    workflow,
  }) => {
    const order = await workflow.submitOrder();
    await workflow.receiveSamples(order, [order.samples[0]]);
    await expectRefusal(
      workflow.client.post(`/orders/${order.id}/cancel`),
      409,
      'order_not_cancellable',
    );
  });

  test.describe('without a link', () => {
    test.use({ link: null });

    test('a veterinarian cannot order', async ({ workflow }) => {
      await expectRefusal(
        workflow.submitOrder({ role: 'vet' }),
        403,
        'link_not_active',
      );
    });

    test('a veterinarian cannot read an order', async ({ workflow }) => {
      const { id } = await workflow.submitOrder();
      await expectRefusal(workflow.vet.get(`/orders/${id}`), 404, 'not_found');
    });
  });
});
