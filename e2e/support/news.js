import { TEST_LOGINS } from './index';

export async function openNewsAdmin(openApp, options) {
  const page = await openApp(TEST_LOGINS.lab, options);
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: /^News/ }).click();
  return page;
}

export async function writeNews(page, { title, body }) {
  await page.getByRole('button', { name: 'Write news' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Text' }).fill(body);
}

/** Uploads a screenshot of the page, and resolves to the response that serves it. */
export async function addImage(page) {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  const imageResponse = page.waitForResponse(/\/news\/images\/.*token=/);
  await page.getByRole('button', { name: 'Add image' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'cover.png',
    mimeType: 'image/png',
    buffer,
  });
  return imageResponse;
}
