import { expect } from '@playwright/test';
import { describeBothServers, expectRefusal, test } from '../support/contract';

async function createReportUrl(workflow) {
  const order = await workflow.deliverOrder(await workflow.submitOrder());
  return `/reports/${order.reportId}`;
}

async function setShare(workflow, reportUrl, isShared) {
  const { items } = await workflow.client.get(`${reportUrl}/shares`);
  const { vetUserId } = items[0];
  await workflow.client.put(`${reportUrl}/shares`, { vetUserId, isShared });
}

describeBothServers(() => {
  test('publication delivers the order', async ({ workflow }) => {
    const order = await workflow.deliverOrder(await workflow.submitOrder());
    expect(order).toMatchObject({
      status: 'delivered',
      timeline: [
        { type: 'created' },
        { type: 'started' },
        { type: 'published' },
      ],
    });
  });

  test('a report has final results and a PDF', async ({ workflow }) => {
    const reportUrl = await createReportUrl(workflow);
    const sample = { results: [{ flag: 'positive', provisional: false }] };
    expect(await workflow.client.get(reportUrl)).toMatchObject({
      status: 'published',
      samples: [sample, sample],
    });
    expect(await workflow.client.get(`${reportUrl}/pdf`)).toMatch(/^%PDF-/);
  });

  test('an unshared report is hidden from a veterinarian', async ({
    workflow,
  }) => {
    const reportUrl = await createReportUrl(workflow);
    expect((await workflow.vet.get('/reports')).items).toEqual([]);
    await expectRefusal(workflow.vet.get(reportUrl), 404, 'not_found');
    await expectRefusal(workflow.vet.get(`${reportUrl}/pdf`), 404, 'not_found');
  });

  test('a share shows the report to a veterinarian', async ({ workflow }) => {
    const reportUrl = await createReportUrl(workflow);
    await setShare(workflow, reportUrl, true);
    expect((await workflow.vet.get(reportUrl)).status).toBe('published');
  });

  for (const [shareResults, resultCount] of [
    [true, 1],
    [false, 0],
  ]) {
    test(`approval with shareResults ${shareResults} decides access to provisional results`, async ({
      workflow,
    }) => {
      const order = await workflow.submitOrder({ role: 'vet' });
      await workflow.client.post(`/orders/${order.id}/approve`, {
        shareResults,
      });
      await workflow.finaliseSamples(order);
      const { samples } = await workflow.vet.get(`/orders/${order.id}`);
      expect(samples[0].results).toHaveLength(resultCount);
    });
  }

  test.describe('with auto-share', () => {
    test.use({ link: { autoShare: true } });

    test('a veterinarian reads a report until it is unshared', async ({
      workflow,
    }) => {
      const reportUrl = await createReportUrl(workflow);
      expect((await workflow.vet.get(reportUrl)).status).toBe('published');
      await setShare(workflow, reportUrl, false);
      await expectRefusal(workflow.vet.get(reportUrl), 404, 'not_found');
    });
  });
});
