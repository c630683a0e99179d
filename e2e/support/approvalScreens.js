import { createClient, createVet, linkVet } from './accounts';

export async function createLinkedAccounts(clientOptions) {
  const [client, vet] = await Promise.all([
    createClient(clientOptions),
    createVet(),
  ]);
  await linkVet(client, vet);
  return { client, vet };
}

export function openApprovals(page) {
  return page.getByRole('button', { name: /Awaiting approval/ }).click();
}

export function openNotifications(page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}

export async function openShareSheet(page, order) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: order.code }).click();
  await page.getByRole('button', { name: 'Share with veterinarian' }).click();
}
