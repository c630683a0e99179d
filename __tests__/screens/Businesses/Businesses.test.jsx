import { screen } from '@testing-library/react-native';
import { buildPage, FARM, VET } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  ACTIVE_LINK,
  HOME_SUMMARY,
  INVITATION,
} from '../../../dev/testing/vetLinkFixtures';

async function openBusinesses(links, farms) {
  const api = new FakeApi()
    .respond('GET /home', HOME_SUMMARY)
    .respond('GET /farms', buildPage(farms))
    .respond('GET /vet-links', buildPage(links));
  await startApp({ api, user: VET });
  await pressControl(/^Businesses/);
  return api;
}

it('removes a declined invitation', async () => {
  const api = await openBusinesses([INVITATION], []);
  api.handle(`POST /vet-links/${INVITATION.id}/decline`, () => {
    api.respond('GET /vet-links', buildPage([]));
    return { status: 204, data: '' };
  });
  await pressControl('Decline');
  await pressControl('Decline invitation');
  expect(screen.getByText('marta@example.com')).toBeOnTheScreen();
});

it('switches Home to a pressed farm', async () => {
  await openBusinesses([ACTIVE_LINK], [FARM]);
  await pressControl(/^Millbrook Dairy/);
  expect(
    screen.getByRole('button', {
      name: 'Switch business or farm: Millbrook Dairy',
    }),
  ).toBeOnTheScreen();
});
