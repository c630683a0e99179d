import { randomUUID } from 'node:crypto';
import testLogins from '../../dev/test-logins.json';
import { buildAccount, createApiClient } from './api';
import { verifyEmail } from './inbox';

/** The seeded accounts' addresses, by role. */
export const TEST_LOGINS = Object.fromEntries(
  testLogins.map(({ role, email }) => [role, email]),
);

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser({ role, displayName = 'Alex Morgan' }) {
  const { registrationToken } = await verifyEmail(createEmail());
  return buildAccount(
    await createApiClient().post('/auth/register', {
      registrationToken,
      displayName,
      role,
    }),
  );
}

export function createVet({ displayName = 'Priya Nair' } = {}) {
  return createUser({ role: 'vet', displayName });
}

export async function createClient({
  displayName,
  businessName = 'Morgan Dairy',
  farm,
} = {}) {
  const account = await createUser({ role: 'client', displayName });
  const business = await account.api.post('/businesses', {
    name: businessName,
    farm: { name: 'Oak Farm', species: ['cattle'], ...farm },
  });
  const { items: farms } = await account.api.get('/farms');
  return { ...account, business, farm: farms[0] };
}

/** Returns the link of the client's invitation, which `vet` has not answered. */
export function inviteVet(client, vet, { autoShare = false } = {}) {
  return client.api.post('/vet-links', { email: vet.email, autoShare });
}

/** Returns the active link between the client's business and `vet`. */
export async function linkVet(client, vet, options) {
  const { id } = await inviteVet(client, vet, options);
  await vet.api.post(`/vet-links/${id}/accept`);
  const { items: links } = await client.api.get('/vet-links');
  return links.find(link => link.id === id);
}
