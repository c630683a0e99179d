import { createClient, TEST_LOGINS } from './accounts';
import { openLabOrder, pressButton } from './labScreens';
import { buildSamples, createOrder } from './orders';

/** Creates a received order of pig sera, and opens it as lab staff. */
export async function openPlateOrder(
  openApp,
  sampleCount,
  analysisCodes = ['PRRS-AB'],
) {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'in_progress',
    samples: buildSamples(sampleCount, { species: 'pig', analysisCodes }).map(
      (sample, index) => ({ ...sample, animalRef: `Sow ${index + 101}` }),
    ),
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  return { page, order };
}

export async function pasteLines(page, lines) {
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    lines.join('\n'),
  );
  await pressButton(page, 'Paste');
}
