import { act, screen } from '@testing-library/react-native';
import { buildPage, CLIENT, FARM } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  ACTIVE_LINK,
  HOME_SUMMARY,
  INVITATION,
} from '../../../dev/testing/vetLinkFixtures';

const LINK_PATH = `/vet-links/${ACTIVE_LINK.id}`;

let api, services;

async function openVeterinarians(links) {
  api = new FakeApi()
    .respond('GET /home', HOME_SUMMARY)
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /vet-links', buildPage(links));
  services = await startApp({ api, user: CLIENT });
  await pressControl(/veterinarian/i);
}

async function openInviteSheet() {
  await openVeterinarians([]);
  await pressControl('Invite veterinarian');
  await enterText('Their e-mail address', ' marta@example.com ');
}

it('sends the auto-share choice with an invitation', async () => {
  await openInviteSheet();
  api.respond('POST /vet-links', INVITATION, 201);
  await pressControl(/provisional results/, 'switch');
  await pressControl('Send invitation');
  expect(api.getRequests('POST /vet-links')[0].body).toEqual({
    email: 'marta@example.com',
    autoShare: true,
  });
});

it('shows the reason for a refused invitation', async () => {
  const reason = 'You have already invited this address.';
  await openInviteSheet();
  api.refuse('POST /vet-links', 409, { reason });
  await pressControl('Send invitation');
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('leaves auto-share on when switching it off fails', async () => {
  await openVeterinarians([{ ...ACTIVE_LINK, autoShare: true }]);
  api.disconnect(`PUT ${LINK_PATH}`);
  await pressControl(/^Auto-share/, 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
});

it('withdraws an invitation only after confirmation', async () => {
  await openVeterinarians([INVITATION]);
  api.respond(`DELETE ${LINK_PATH}`, '', 204);
  await pressControl('Withdraw');
  expect(api.getRequests(`DELETE ${LINK_PATH}`)).toHaveLength(0);
  await pressControl('Withdraw invitation');
  expect(api.getRequests(`DELETE ${LINK_PATH}`)).toHaveLength(1);
});

it('disables every change while offline', async () => {
  await openVeterinarians([ACTIVE_LINK]);
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Unlink' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Invite veterinarian' }),
  ).toBeDisabled();
});
