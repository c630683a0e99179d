import {
  createClient,
  createOrder,
  createVet,
  expect,
  linkVet,
  test,
} from './support';
import { pressButton } from './support/newOrder';
import { getOrderCards, openOrdersTab } from './support/orderScreens';

async function createVetWithTwoClients() {
  const [vet, dairy, piggery] = await Promise.all([
    createVet(),
    createClient(),
    createClient({ businessName: 'Ridge Pigs', farm: { name: 'Ridge Unit' } }),
  ]);
  await Promise.all([linkVet(dairy, vet), linkVet(piggery, vet)]);
  return { vet, dairy, piggery };
}

test('links a veterinarian by invitation and unlinks them', async ({
  openApp,
}) => {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  const clientPage = await openApp(client.email);
  await pressButton(clientPage, /^Invite your veterinarian/);
  await pressButton(clientPage, 'Invite veterinarian');
  await clientPage.getByLabel('Their e-mail address').fill(vet.email);
  await pressButton(clientPage, 'Send invitation');
  await expect(
    clientPage.getByRole('group', { name: vet.email }),
  ).toContainText('Pending');

  const vetPage = await openApp(vet.email);
  await pressButton(vetPage, 'View invitation');
  await pressButton(vetPage, 'Accept');
  await expect(
    vetPage.getByRole('button', { name: /^Oak Farm/ }),
  ).toBeVisible();

  await clientPage.reload();
  await pressButton(clientPage, /^Veterinarians/);
  await pressButton(clientPage, 'Unlink');
  await pressButton(clientPage, 'Unlink veterinarian');
  await expect(clientPage.getByText('No veterinarians yet')).toBeVisible();

  await vetPage.reload();
  await expect(vetPage.getByText('No farms yet')).toBeVisible();
});

test('applies the remembered business to Home, Orders and the wizard', async ({
  openApp,
}) => {
  const { vet, dairy, piggery } = await createVetWithTwoClients();
  await Promise.all([createOrder(dairy), createOrder(piggery)]);
  const page = await openApp(vet.email);
  await expect(page.getByRole('button', { name: 'Pending, 2' })).toBeVisible();

  await pressButton(page, /^Switch business or farm/);
  await page.getByPlaceholder('Search businesses and farms').fill('ridge');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', { name: /^Ridge Pigs/ }).click();
  await expect(page.getByRole('button', { name: 'Pending, 1' })).toBeVisible();

  await page.reload();
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toHaveText([/Ridge Unit/]);
  await pressButton(page, 'New order');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(
    /Ridge Unit/,
  );
  await expect(page.getByRole('radio', { name: /Oak Farm/ })).toBeHidden();
});

test('hides an unlinked business and refuses orders for it', async ({
  openApp,
}) => {
  const { vet, piggery } = await createVetWithTwoClients();
  const { items: links } = await piggery.api.get('/vet-links');
  await piggery.api.delete(`/vet-links/${links[0].id}`);

  const page = await openApp(vet.email);
  await pressButton(page, 'New order');

  await expect(page.getByRole('radio')).toHaveText([/Oak Farm/]);
  await expect(createOrder(piggery, { vet })).rejects.toMatchObject({
    status: 403,
  });
});

test('shows a rejection and its reason on the veterinarian’s Home', async ({
  openApp,
}) => {
  const { vet, dairy } = await createVetWithTwoClients();
  const order = await createOrder(dairy, {
    vet,
    status: 'rejected',
    rejectReason: 'Tested last week',
  });

  const page = await openApp(vet.email);

  await expect(page.getByRole('button', { name: order.code })).toContainText(
    'Tested last week',
  );
});
