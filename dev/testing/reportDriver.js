import { buildPage, CLIENT, FARM } from './accountFixtures';
import { pressControl, startApp } from './appDriver';
import { FakeApi } from './FakeApi';

/** Opens the client's Reports tab, with `report` as the only report of `api`. */
export async function openReportsTab(report, api = new FakeApi()) {
  api
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /reports', buildPage([report]))
    .respond(`GET /reports/${report.id}`, report);
  const services = await startApp({ api, user: CLIENT });
  await pressControl('Reports', 'tab');
  return { api, services };
}
