import { expect } from '@playwright/test';
import { createClient, TEST_LOGINS } from './accounts';
import { openLabOrder, pressButton } from './labScreens';
import { createOrder, finaliseSamples } from './orders';

const SMEAR_HTML = `<body style="margin: 0; height: 600px; background: #f6dde6
  radial-gradient(circle, #f3c4d0 12px, #d9708f 26px, transparent 28px) 0 0 / 80px 75px">`;

/** Renders a PDF and a PNG image, as files for `attachFile`. */
export async function renderFiles(browser) {
  const page = await browser.newPage({ viewport: { width: 800, height: 600 } });
  await page.setContent('<h1>Histology</h1><p>No malignant cells seen.</p>');
  const pdf = {
    name: 'Histology – outside lab.pdf',
    mimeType: 'application/pdf',
    buffer: await page.pdf(),
  };
  await page.setContent(SMEAR_HTML);
  const image = {
    name: 'Blood smear.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  await page.close();
  return { pdf, image };
}

export async function openPublishScreen(openApp) {
  const client = await createClient();
  const order = await createOrder(client, { status: 'in_progress' });
  await finaliseSamples(order);
  const labPage = await openApp(TEST_LOGINS.lab);
  await openLabOrder(labPage, order);
  await pressButton(labPage, 'Review and publish');
  return { client, order, labPage };
}

export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach a file');
  await (await fileChooser).setFiles(file);
}

export function getAttachmentRow(page, file) {
  const stem = file.name.replace(/\.\w+$/, '');
  return page.getByRole('button', { name: new RegExp(`^${stem}`) });
}

export async function attachFile(page, file) {
  await chooseFile(page, file);
  await expect(getAttachmentRow(page, file)).toBeVisible();
}
