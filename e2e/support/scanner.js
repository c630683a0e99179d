export function openReceiveTab(page) {
  return page.getByRole('tab', { name: 'Receive' }).click();
}

/** Reports `code` as a camera read, with no tap. */
export async function scanCode(page, code) {
  const field = page.getByLabel('Simulate scan');
  await field.fill(code);
  await field.press('Enter');
}

/** Applies when a scanner next gains focus. */
export function setCameraStatus(page, status) {
  return page.evaluate(
    value => globalThis.sessionStorage.setItem('preview:cameraStatus', value),
    status,
  );
}
