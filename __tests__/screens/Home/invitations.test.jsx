import { screen } from '@testing-library/react-native';
import { buildPage, VET } from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { HOME_SUMMARY, INVITATION } from '../../../dev/testing/vetLinkFixtures';

const NO_ORDER_COUNTS = {
  pending: 0,
  inProgress: 0,
  delivered: 0,
  awaitingApproval: 0,
  total: 0,
};

function startWithoutFarms(links) {
  const api = new FakeApi()
    .respond('GET /home', { ...HOME_SUMMARY, counts: NO_ORDER_COUNTS })
    .respond('GET /orders', buildPage([]))
    .respond('GET /farms', buildPage([]))
    .respond('GET /vet-links', buildPage(links));
  return startApp({ api, user: VET });
}

describe.each(['Home', 'Orders'])('%s of a veterinarian without farms', tab => {
  it('says how to get an invitation', async () => {
    await startWithoutFarms([]);
    await pressControl(tab, 'tab');
    expect(screen.getByText(/^Ask your client/)).toBeOnTheScreen();
  });

  it('leads to a pending invitation instead', async () => {
    await startWithoutFarms([INVITATION]);
    await pressControl(tab, 'tab');
    expect(screen.queryByText(/^Ask your client/)).not.toBeOnTheScreen();
    await pressControl('View invitation');
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});
