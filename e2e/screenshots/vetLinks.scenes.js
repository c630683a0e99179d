import {
  createClient,
  createEmail,
  createOrder,
  createVet,
  expect,
  linkVet,
  test,
} from '../support';
import {
  chooseAnalysis,
  continueToReview,
  pressButton,
  typeAnimals,
} from '../support/newOrder';

test('veterinarians', async ({ openApp, capture }) => {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  await linkVet(client, vet, { autoShare: true });
  await client.api.post('/vet-links', { email: createEmail() });
  const page = await openApp(client.email);
  await pressButton(page, /^Veterinarians/);
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await capture(page);
  await pressButton(page, 'Unlink');
  await capture(page, { name: 'unlink' });
});

test('veterinarians-empty', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await pressButton(page, /^Invite your veterinarian/);
  await expect(page.getByText('No veterinarians yet')).toBeVisible();
  await capture(page);
  await pressButton(page, 'Invite veterinarian');
  await capture(page, { name: 'invite' });
});

test('vet-home', async ({ openApp, capture }) => {
  const [vet, client, invitingClient] = await Promise.all([
    createVet(),
    createClient(),
    createClient({ businessName: 'High Fell Flock' }),
  ]);
  await linkVet(client, vet);
  await invitingClient.api.post('/vet-links', { email: vet.email });
  await createOrder(client, {
    vet,
    status: 'rejected',
    rejectReason: 'These two were tested last week.',
  });
  const page = await openApp(vet.email);
  await expect(page.getByText('Recently rejected')).toBeVisible();
  await capture(page);
  await pressButton(page, /^Switch business or farm/);
  await capture(page, { name: 'switcher' });
  await page.getByRole('radio', { name: 'All businesses' }).click();
  await pressButton(page, /^Businesses/);
  await expect(page.getByText('Linked businesses')).toBeVisible();
  await capture(page, { name: 'businesses' });
});

test('vet-review', async ({ openApp, capture }) => {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  await linkVet(client, vet);
  const page = await openApp(vet.email);
  await pressButton(page, 'New order');
  await pressButton(page, 'Continue');
  await chooseAnalysis(page);
  await typeAnimals(page, ['Cow 1']);
  await continueToReview(page);
  await expect(page.getByText('Goes to your client')).toBeVisible();
  await capture(page);
});
