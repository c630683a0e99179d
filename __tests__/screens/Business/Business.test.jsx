import { act, screen } from '@testing-library/react-native';
import {
  buildPage,
  BUSINESS,
  CLIENT,
  FARM,
} from '../../../dev/testing/accountFixtures';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';

const UPDATE_FARM_ROUTE = `PUT /farms/${FARM.id}`;

let api, services;

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /businesses', buildPage([BUSINESS]))
    .respond('GET /farms', buildPage([FARM]));
  services = await startApp({ api, user: CLIENT });
  await pressControl('Profile', 'tab');
  await pressControl(/^Business and farms/);
});

async function renameFarm() {
  await pressControl(/^Millbrook Dairy/);
  await enterText('Farm or site name', 'Upper Dairy');
}

it('lists a farm after it is added', async () => {
  const farm = { ...FARM, id: BUSINESS.id, name: 'Kennels', species: ['dog'] };
  api.respond('POST /farms', farm, 201);
  await pressControl('Add farm or site');
  await enterText('Farm or site name', 'Kennels');
  await pressControl('Dog', 'checkbox');
  api.respond('GET /farms', buildPage([FARM, farm]));
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Kennels/ })).toBeOnTheScreen();
});

it('sends only the editable fields of a farm', async () => {
  api.respond(UPDATE_FARM_ROUTE, FARM);
  await renameFarm();
  await pressControl('Save');
  expect(api.getRequests(UPDATE_FARM_ROUTE)[0].body).toEqual({
    name: 'Upper Dairy',
    regCode: FARM.regCode,
    species: FARM.species,
  });
});

it('shows the business after it is edited', async () => {
  const business = { ...BUSINESS, taxId: 'GB1' };
  api.respond(`PUT /businesses/${BUSINESS.id}`, business);
  await pressControl(/^Millbrook Farms/);
  await enterText('Tax ID (optional)', 'GB1');
  api.respond('GET /businesses', buildPage([business]));
  await pressControl('Save');
  expect(screen.getByText('Tax ID GB1')).toBeOnTheScreen();
});

it('shows the reason of a refusal and refreshes the farms', async () => {
  api.refuse(UPDATE_FARM_ROUTE, 409, { reason: 'This farm has changed.' });
  await renameFarm();
  const requestCount = api.getRequests('GET /farms').length;
  await pressControl('Save');
  expect(screen.getByText('This farm has changed.')).toBeOnTheScreen();
  expect(api.getRequests('GET /farms')).toHaveLength(requestCount + 1);
});

it('keeps unsaved text when the user chooses to keep editing', async () => {
  await renameFarm();
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByDisplayValue('Upper Dairy')).toBeOnTheScreen();
});

it('leaves the form when the user discards the changes', async () => {
  await renameFarm();
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('Farms and sites')).toBeOnTheScreen();
});

it('disables Save and says why when offline', async () => {
  await renameFarm();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Saving needs a connection.')).toBeOnTheScreen();
});
