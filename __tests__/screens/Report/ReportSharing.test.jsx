import { act, screen } from '@testing-library/react-native';
import { CLIENT, VET } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';

const SHARE_LABEL = 'Share with veterinarian';

async function openReport({ user = CLIENT, link } = {}) {
  const { api, workflow } = createFakeLab({ link });
  const order = await workflow.submitOrder({ sampleCount: 1 });
  const { reportId } = await workflow.deliverOrder(order);
  const services = await startApp({ api, user });
  await pressControl('Reports', 'tab');
  await pressControl(/Cow 1/);
  return { api, services, sharesUrl: `/reports/${reportId}/shares` };
}

it('leaves the switch off when the share is refused', async () => {
  const { api, sharesUrl } = await openReport();
  api.refuse(`PUT ${sharesUrl}`, 409, { reason: 'Not linked.' });
  await pressControl(SHARE_LABEL);
  await pressControl(/Marta Vidal/, 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Not linked.')).toBeOnTheScreen();
});

it('shows a saved share when the following refresh fails', async () => {
  const { api, sharesUrl } = await openReport();
  await pressControl(SHARE_LABEL);
  api.disconnect(`GET ${sharesUrl}`);
  await pressControl(/Marta Vidal/, 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
});

it('offers an invitation when no veterinarian is linked', async () => {
  await openReport({ link: null });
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
  await openReport({ user: VET, link: { autoShare: true } });
  expect(screen.queryByText(SHARE_LABEL)).toBeNull();
});
