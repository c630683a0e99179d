import { expect } from '@playwright/test';
import { createClient } from './accounts';
import { openLabOrder, pressButton } from './labScreens';
import { buildSamples, createOrder, receiveSamples } from './orders';

export const COGGINS_TEST = { species: 'horse', analysisCodes: ['EIA-AGID'] };

/** Creates an order whose samples are all received, except S2. */
export async function createPartlyReceivedOrder(sampleCount, overrides) {
  const order = await createOrder(await createClient(), {
    samples: buildSamples(sampleCount, overrides),
  });
  await receiveSamples(
    order,
    order.samples.filter(sample => sample.index !== 2),
  );
  return order;
}

export async function openAnalyteList(page, order) {
  await openLabOrder(page, order);
  await pressButton(page, 'Enter as a list');
  await expect(page.getByText(/of \d+ saved/)).toBeVisible();
}
