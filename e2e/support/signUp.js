import { readCode } from './inbox';

export async function requestCode(page, email) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  // Until the request completes, the inbox may hold an earlier code.
  await page.getByLabel('Six-digit code').waitFor();
  return readCode(email);
}

export function enterCode(page, code) {
  return page.getByLabel('Six-digit code').fill(code);
}

export function buildWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

export async function registerClient(page, displayName) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('radio', { name: /^Client/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}
