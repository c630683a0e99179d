import { createOrder, signIn, test, TEST_LOGINS } from '../support';
import { createLinkedAccounts } from '../support/approvalScreens';
import { openCustody } from '../support/custody';
import { finaliseSamples, publishReport } from '../support/orders';

test('trail', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'in_progress' });
  const [sample] = order.samples;
  const lab = await signIn(TEST_LOGINS.lab);
  await finaliseSamples(order);
  await lab.api.post(`/lab/samples/${sample.id}/reopen`, {
    reason: 'The plate’s positive control failed, so the run was repeated.',
  });
  await finaliseSamples(order, [sample], { RATIO: '0.12' });
  await publishReport(order);
  const page = await openApp(client.email);

  await openCustody(page, order, sample);
  await capture(page);
  await page.getByRole('button', { name: 'Change' }).click();
  await capture(page, { name: 'picker' });
  await page.getByRole('radio', { name: 'Cow 2' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture(page, { name: 'order' });
});
