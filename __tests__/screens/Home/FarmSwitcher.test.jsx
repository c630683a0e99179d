import { screen } from '@testing-library/react-native';
import { buildPage, FARM, VET } from '../../../dev/testing/accountFixtures';
import {
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  ACTIVE_LINK,
  HOME_SUMMARY,
  OTHER_FARM,
} from '../../../dev/testing/vetLinkFixtures';

let api, services;

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /home', HOME_SUMMARY)
    .respond('GET /farms', buildPage([FARM, OTHER_FARM]))
    .respond('GET /vet-links', buildPage([ACTIVE_LINK]));
  services = await startApp({ api, user: VET });
  await pressControl(/^Switch business or farm/);
  await pressControl(/^Oakridge Finishers/, 'radio');
});

async function restartApp(user) {
  screen.unmount();
  await startApp({ api, user, keyValueStore: services.keyValueStore });
  await flushRequests();
}

async function removeSelectedBusiness() {
  api.respond('GET /farms', buildPage([FARM]));
  await pressControl('Orders', 'tab');
  await pressControl('Home', 'tab');
}

function querySwitcher(label) {
  return screen.queryByRole('button', {
    name: `Switch business or farm: ${label}`,
  });
}

it.each([
  ['Home', 'GET /home'],
  ['Orders', 'GET /orders'],
  ['Reports', 'GET /reports'],
])('filters %s by the selected farm', async (tab, route) => {
  await pressControl(tab, 'tab');
  expect(api.getRequests(route).at(-1).params).toMatchObject({
    businessId: OTHER_FARM.businessId,
    farmId: OTHER_FARM.id,
  });
});

it('restores the selection after a restart', async () => {
  await restartApp(VET);
  expect(querySwitcher(OTHER_FARM.name)).toBeOnTheScreen();
});

it('does not apply the selection to another user', async () => {
  await restartApp({ ...VET, id: '00000000-0000-4000-8000-000000000009' });
  expect(querySwitcher('All businesses')).toBeOnTheScreen();
});

it('selects all businesses when the selected one leaves the list', async () => {
  await removeSelectedBusiness();
  expect(querySwitcher('All businesses')).toBeOnTheScreen();
});

it('deletes the files of a business that leaves the list', async () => {
  const retainedPath = `${VET.id}/${FARM.businessId}/report.pdf`;
  services.fileStorage.paths.add(retainedPath);
  services.fileStorage.paths.add(
    `${VET.id}/${OTHER_FARM.businessId}/report.pdf`,
  );
  await removeSelectedBusiness();
  expect([...services.fileStorage.paths]).toEqual([retainedPath]);
});
