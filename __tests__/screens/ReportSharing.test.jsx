import { act, screen } from '@testing-library/react-native';
import {
  buildPage,
  CLIENT,
  FARM,
  VET,
} from '../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { buildReport, REPORT_ID } from '../../dev/testing/reportFixtures';

const SHARES_URL = `/reports/${REPORT_ID}/shares`;
const SHARE = { vetUserId: VET.id, vetName: 'Marta Vidal', isShared: false };
const SHARE_LABEL = 'Share with veterinarian';

async function openReport({ user = CLIENT, shares = [SHARE] } = {}) {
  const report = buildReport();
  const api = new FakeApi()
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /reports', buildPage([report]))
    .respond(`GET /reports/${REPORT_ID}`, report)
    .respond(`GET ${SHARES_URL}`, buildPage(shares));
  const services = await startApp({ api, user });
  await pressControl('Reports', 'tab');
  await pressControl(/Bruno/);
  return { api, services };
}

it('leaves the switch off when the share is refused', async () => {
  const { api } = await openReport();
  api.refuse(`PUT ${SHARES_URL}`, 409, { reason: 'Not linked.' });
  await pressControl(SHARE_LABEL);
  await pressControl(/Marta Vidal/, 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Not linked.')).toBeOnTheScreen();
});

it('shows a saved share when the following refresh fails', async () => {
  const { api } = await openReport();
  await pressControl(SHARE_LABEL);
  api.respond(`PUT ${SHARES_URL}`, null, 204).disconnect(`GET ${SHARES_URL}`);
  await pressControl(/Marta Vidal/, 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
});

it('offers an invitation when no veterinarian is linked', async () => {
  await openReport({ shares: [] });
  await pressControl(SHARE_LABEL);
  expect(
    screen.getByRole('button', { name: 'Invite a veterinarian' }),
  ).toBeOnTheScreen();
});

it('disables sharing when offline', async () => {
  const { services } = await openReport();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
  expect(screen.getByText('Sharing needs a connection.')).toBeOnTheScreen();
});

it('offers a veterinarian no sharing', async () => {
  await openReport({ user: VET });
  expect(screen.queryByText(SHARE_LABEL)).toBeNull();
});
