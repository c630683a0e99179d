import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  finaliseSamples,
  test,
  TEST_LOGINS,
} from '../support';
import {
  getResultInput,
  METABOLIC_PROFILE,
  openLabOrder,
  openSampleSheet,
  pressButton,
  typeValues,
} from '../support/labScreens';

test('home', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  await expect(page.getByText('Due next')).toBeVisible();
  await capture(page);

  await page.getByRole('tab', { name: 'Worklist' }).click();
  await expect(page.getByRole('heading', { name: 'Worklist' })).toBeVisible();
  await capture(page, { name: 'worklist' });
});

test('order', async ({ openApp, capture }) => {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
    samples: buildSamples(6),
    notes: 'Heifers bought in last month. Please phone if any is positive.',
  });
  await finaliseSamples(order, [order.samples[0]]);
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  await capture(page);

  await page.getByRole('button', { name: order.samples[0].code }).click();
  await expect(page.getByText('Reopen sample')).toBeVisible();
  await capture(page, { name: 'final-sample' });

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await capture(page, { name: 'order-menu' });
});

test('enter results', async ({ openApp, capture }) => {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
    samples: [
      ...buildSamples(1, METABOLIC_PROFILE),
      ...buildSamples(1, {
        species: 'pig',
        animalRef: 'Pen 4',
        sampleType: 'swab',
        analysisCodes: ['IAV-PCR', 'CULT-AST'],
      }),
    ],
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);
  await typeValues(page, 'β-hydroxybutyrate', ['3.1', '0.2', '5']);
  await expect(page.getByText('3 of 5 saved')).toBeVisible();
  await capture(page);

  await pressButton(page, 'Next sample');
  await pressButton(page, 'Not detected');
  await pressButton(page, 'Heavy growth');
  await expect(page.getByText('Positive', { exact: true })).toBeVisible();
  await capture(page, { name: 'choices' });

  expectRequestFailure(page, 422);
  await getResultInput(page, 'Ct').fill('3.1.2');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, { name: 'invalid-value' });
});
