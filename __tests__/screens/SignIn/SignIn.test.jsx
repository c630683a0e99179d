import { act, screen } from '@testing-library/react-native';
import { CLIENT } from '../../../dev/testing/accountFixtures';
import { FakeApi } from '../../../dev/testing/FakeApi';
import { FakeTokenStore } from '../../../dev/testing/fakeServices';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';

const REQUEST_ROUTE = 'POST /auth/code/request';
const VERIFY_ROUTE = 'POST /auth/code/verify';

let api;

beforeEach(() => {
  api = new FakeApi().respond(REQUEST_ROUTE, '', 204);
});

async function requestCode(email = CLIENT.email) {
  const services = await startApp({ api });
  await enterText('E-mail address', email);
  await pressControl('Send code');
  return services;
}

describe('e-mail address', () => {
  it('is required', async () => {
    await requestCode('  ');
    expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('keeps its text and shows the message of a 422', async () => {
    const message = 'Enter an e-mail address such as name@farm.com.';
    api.refuse(REQUEST_ROUTE, 422, {
      reason: message,
      fields: [{ path: 'email', message }],
    });
    await requestCode('tom@');
    const input = screen.getByLabelText('E-mail address');
    expect(input).toHaveDisplayValue('tom@');
    expect(input).toHaveProp('accessibilityHint', message);
  });

  it('is sent as currently typed on Retry', async () => {
    api.disconnect(REQUEST_ROUTE);
    await requestCode();
    api.respond(REQUEST_ROUTE, '', 204);
    await enterText('E-mail address', 'other@example.com');
    await pressControl('Retry');
    expect(api.requests[1].body).toEqual({ email: 'other@example.com' });
    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });

  it('can be changed from the code screen', async () => {
    await requestCode();
    await pressControl('Change address');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      CLIENT.email,
    );
  });
});

describe('code', () => {
  it('signs in and stores the token after the sixth digit', async () => {
    api.respond(VERIFY_ROUTE, {
      session: { token: 'new-token', user: CLIENT },
      registrationToken: null,
    });
    const { tokenStore } = await requestCode();
    await enterText('Six-digit code', '012345');
    expect(api.getRequests(VERIFY_ROUTE)[0].body).toEqual({
      email: CLIENT.email,
      code: '012345',
    });
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    expect(tokenStore.token).toBe('new-token');
  });

  it('is not sent while incomplete', async () => {
    await requestCode();
    await enterText('Six-digit code', '123');
    await pressControl('Continue');
    expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
    expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  it.each([
    [400, 'That code has expired.'],
    [429, 'Too many attempts.'],
  ])('is cleared, with the reason, after a %i', async (status, reason) => {
    api.refuse(VERIFY_ROUTE, status, { reason });
    await requestCode();
    await enterText('Six-digit code', '111111');
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('can be resent only after the countdown', async () => {
    await requestCode();
    expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(30000));
    await pressControl('Resend code');
    expect(api.getRequests(REQUEST_ROUTE)).toHaveLength(2);
    expect(screen.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
  });
});

describe('stored session', () => {
  const restoreSession = () =>
    startApp({
      api,
      tokenStore: new FakeTokenStore('token'),
    });

  it('returns to Sign-in when it has expired', async () => {
    api.refuse('GET /me', 401, { reason: 'Session ended.' });
    await restoreSession();
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });

  it('continues on Retry when the lab was unreachable', async () => {
    api.disconnect('GET /me');
    await restoreSession();
    api.respond('GET /me', CLIENT);
    await pressControl('Retry');
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});
