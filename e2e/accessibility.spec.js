import { expect, test, TEST_LOGINS } from './support';
import { listAccessibilityViolations } from './support/accessibility';
import { openTab } from './support/accountScreens';

const CUSTOMER_TABS = ['Home', 'Orders', 'Reports', 'News', 'Profile'];
const TABS_BY_ROLE = {
  client: CUSTOMER_TABS,
  vet: CUSTOMER_TABS,
  lab: ['Home', 'Receive', 'Worklist', 'Manage', 'Profile'],
};

// Polls, because text that is fading in has a lower contrast.
async function expectNoViolations(page, screenName) {
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toHaveCount(0);
  await expect
    .poll(() => listAccessibilityViolations(page), { message: screenName })
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test(`sign-in is accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(page.getByLabel('E-mail address')).toBeVisible();
    await expectNoViolations(page, 'Sign in');
  });

  for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
    test(`the ${role} tabs are accessible in the ${colorScheme} theme`, async ({
      openApp,
    }) => {
      const page = await openApp(TEST_LOGINS[role]);
      await page.emulateMedia({ colorScheme });
      for (const tabName of tabNames) {
        await openTab(page, tabName);
        await expectNoViolations(page, tabName);
      }
    });
  }
}

test('the check reports an unlabelled button and low-contrast text', async ({
  page,
}) => {
  await page.setContent('<button></button><p style="color: #ccc">Pale</p>');
  expect(await listAccessibilityViolations(page)).toEqual([
    expect.stringContaining('button-name'),
    expect.stringContaining('color-contrast'),
  ]);
});
