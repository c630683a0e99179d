export const PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
};

// An override lasts as long as its DevTools session, so each page keeps one.
const sessionByPage = new WeakMap();

/** Sets the viewport and the values of env(safe-area-inset-*). */
export async function emulatePhone(page, { width, height, insets }) {
  if (!sessionByPage.has(page)) {
    sessionByPage.set(page, await page.context().newCDPSession(page));
  }
  await sessionByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}
