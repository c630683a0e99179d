import { expect } from '@playwright/test';
import { pressButton } from './labScreens';
import { expectRequestFailure } from './pageErrors';

export { pressButton };

export function getAnimalField(page) {
  return page.getByRole('textbox', { name: 'Animal ID or lot' });
}

export async function openWizard(page) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'New order' }).last().click();
}

export async function chooseAnalysis(
  page,
  sampleType = 'Serum',
  analysis = 'BVD antibodies',
) {
  await page.getByRole('button', { name: 'Sample type' }).click();
  await page.getByRole('radio', { name: sampleType }).click();
  await page.getByRole('button', { name: 'Analyses' }).click();
  await page.getByRole('checkbox', { name: analysis }).click();
  await pressButton(page, 'Done');
}

/** Focuses the field once and then only types, as a tag reader does. */
export async function typeAnimals(page, animalRefs) {
  await getAnimalField(page).click();
  for (const animalRef of animalRefs) {
    await page.keyboard.type(`${animalRef}\n`);
  }
}

/** Stops on the samples step. The client must have one farm, with cattle first. */
export async function fillSamples(page, animalRefs) {
  await openWizard(page);
  await pressButton(page, 'Continue');
  await chooseAnalysis(page);
  await typeAnimals(page, animalRefs);
}

export async function continueToReview(page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Tomorrow');
  await pressButton(page, 'Continue');
}

/** Sends an order that the server stores, and drops the response. */
export async function sendWithLostResponse(page) {
  expectRequestFailure(page, 'network');
  await page.route(
    '**/api/orders',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Send order');
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
}

/** Sends an order whose response is lost, adds a sample and retries, which the server refuses. */
export async function resendEditedOrder(page) {
  await fillSamples(page, ['Daisy']);
  await continueToReview(page);
  await sendWithLostResponse(page);
  await pressButton(page, 'Edit samples');
  await typeAnimals(page, ['Bella']);
  await continueToReview(page);
  expectRequestFailure(page, 409);
  await pressButton(page, 'Retry');
}
