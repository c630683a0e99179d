import { buildSamples, createOrder } from './orders';

/** Publishes a biochemistry report of one microchipped dog. */
export function publishCreatinine(client, value) {
  return createOrder(client, {
    status: 'delivered',
    samples: buildSamples(1, {
      species: 'dog',
      animalRef: '981000012345678',
      analysisCodes: ['CHEM-SA'],
    }),
    values: { CREA: value },
  });
}

/** Opens the latest report whose row matches `name`. */
export async function openReportRow(openApp, email, name) {
  const page = await openApp(email);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name }).first().click();
  return page;
}
