import { screen } from '@testing-library/react-native';
import { buildPage, LAB_USER } from '../../../dev/testing/accountFixtures';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';

it('marks the address field when the address has an account', async () => {
  const reason = 'This e-mail address already has an account.';
  const api = new FakeApi()
    .respond('GET /lab/staff', buildPage([]))
    .refuse('POST /lab/staff', 409, { code: 'account_exists', reason });
  await startApp({ api, user: LAB_USER });
  await pressControl('Manage', 'tab');
  await pressControl(/^Staff/);
  await pressControl('Add colleague');
  await enterText('Their name', 'Ana Ruiz');
  await enterText('Their e-mail address', 'tom@example.com');

  await pressControl('Save');

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their e-mail address')).toHaveProp(
    'aria-invalid',
    true,
  );
});
