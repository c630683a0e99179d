import { createClient } from './accounts';
import { buildSamples, createOrder } from './orders';

export const TAG = 'UK 123456 700412';

/** Creates a client with a delivered order for `TAG` and a pending one for six other cows. */
export async function createSearchFixture() {
  const client = await createClient();
  const taggedOrder = await createOrder(client, {
    status: 'delivered',
    samples: [...buildSamples(1), ...buildSamples(1, { animalRef: TAG })],
  });
  await createOrder(client, { samples: buildSamples(6) });
  return { client, taggedOrder };
}

export function fillSearch(page, itemName, text) {
  return page.getByRole('searchbox', { name: `Search ${itemName}` }).fill(text);
}
