import { expect } from '@playwright/test';
import { describeBothServers, expectRefusal, test } from '../support/contract';

const ITEM = { title: 'Opening hours', body: 'We now open on **Saturdays**.' };

describeBothServers(() => {
  test('a news item is readable only while published', async ({ workflow }) => {
    const { client, lab } = workflow;
    const { id } = await lab.post('/lab/news', ITEM);
    await expectRefusal(client.get(`/news/${id}`), 404, 'not_found');

    await lab.post(`/lab/news/${id}/publish`);
    expect(await client.get(`/news/${id}`)).toMatchObject(ITEM);
    expect((await client.get('/news')).items.map(item => item.id)).toContain(
      id,
    );

    await lab.post(`/lab/news/${id}/unpublish`);
    await expectRefusal(client.get(`/news/${id}`), 404, 'not_found');
  });

  test('a stale save of a news item is refused', async ({
    workflow: { lab },
  }) => {
    const { id, version } = await lab.post('/lab/news', ITEM);
    await lab.put(`/lab/news/${id}`, { ...ITEM, body: 'Corrected', version });
    await expectRefusal(
      lab.put(`/lab/news/${id}`, { ...ITEM, version }),
      409,
      'news_item_changed',
    );
  });

  test('a news item without text cannot be published', async ({ workflow }) => {
    const { id } = await workflow.lab.post('/lab/news', ITEM);
    await workflow.lab.put(`/lab/news/${id}`, { ...ITEM, body: '' });
    await expectRefusal(
      workflow.lab.post(`/lab/news/${id}/publish`),
      422,
      'invalid_input',
    );
  });
});
