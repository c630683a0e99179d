import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { describeBothServers, expectRefusal, test } from '../support/contract';

async function listCodes(api) {
  const { items } = await api.get('/catalogue', { params: { limit: 200 } });
  return items.map(analysis => analysis.code);
}

async function createAnalysis(lab) {
  const code = `T-${randomUUID().slice(0, 8).toUpperCase()}`;
  const template = await lab.get('/lab/catalogue/BVD-AB');
  const analysis = { ...template, code, name: `Contract ${code}` };
  return lab.post('/lab/catalogue', analysis);
}

describeBothServers(() => {
  test('a deactivated analysis is listed for the lab only', async ({
    workflow,
  }) => {
    const { client, lab } = workflow;
    const analysis = await createAnalysis(lab);
    const { code } = analysis;
    expect(await listCodes(client)).toContain(code);

    await lab.put(`/lab/catalogue/${code}`, { ...analysis, active: false });
    expect(await listCodes(client)).not.toContain(code);
    expect(await listCodes(lab)).toContain(code);
  });

  test('a stale save of an analysis is refused', async ({
    workflow: { lab },
  }) => {
    const analysis = await createAnalysis(lab);
    const path = `/lab/catalogue/${analysis.code}`;
    await lab.put(path, { ...analysis, active: false });
    await expectRefusal(lab.put(path, analysis), 409, 'analysis_changed');
  });

  test('an analysis code is unique', async ({ workflow: { lab } }) => {
    const analysis = await lab.get('/lab/catalogue/BVD-AB');
    await expectRefusal(
      lab.post('/lab/catalogue', analysis),
      409,
      'analysis_exists',
    );
  });
});
