import { screen } from '@testing-library/react-native';
import { BUSINESS, CLIENT, VET } from '../../../dev/testing/accountFixtures';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';

const NEW_CLIENT = { ...CLIENT, business: null };

let api;

beforeEach(() => {
  api = new FakeApi();
});

describe('registration', () => {
  beforeEach(async () => {
    api.respond('POST /auth/code/request', '', 204);
    api.respond('POST /auth/code/verify', {
      session: null,
      registrationToken: 'registration-token',
    });
    await startApp({ api });
    await enterText('E-mail address', 'new@example.com');
    await pressControl('Send code');
    await enterText('Six-digit code', '123456');
  });

  async function register(user, roleLabel) {
    api.respond('POST /auth/register', { token: 'token', user }, 201);
    await enterText('Your name', user.displayName);
    await pressControl(roleLabel, 'radio');
    await pressControl('Create account');
  }

  it('requires a name and a role', async () => {
    await pressControl('Create account');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your role.')).toBeOnTheScreen();
  });

  it('takes a veterinarian to the tabs', async () => {
    await register(VET, /^Veterinarian/);
    expect(api.getRequests('POST /auth/register')[0].body).toEqual({
      registrationToken: 'registration-token',
      displayName: VET.displayName,
      role: 'vet',
    });
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('returns to Sign-in when the registration token has expired', async () => {
    api.refuse('POST /auth/register', 400, {
      code: 'registration_expired',
      reason: 'Please sign in again.',
    });
    await enterText('Your name', VET.displayName);
    await pressControl(/^Veterinarian/, 'radio');
    await pressControl('Create account');
    expect(screen.getByText('Please sign in again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('asks a client for a business before the tabs', async () => {
    await register(NEW_CLIENT, /^Client/);
    expect(screen.getByLabelText('Business name')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });
});

describe('business setup', () => {
  beforeEach(() => startApp({ api, user: NEW_CLIENT }));

  async function submitBusiness() {
    await enterText('Business name', ' Millbrook Farms ');
    await enterText('Farm or site name', 'Millbrook Dairy');
    await pressControl('Cattle', 'checkbox');
    await pressControl('Finish');
  }

  it('requires both names and a species', async () => {
    await pressControl('Finish');
    expect(screen.getByText('Enter the business name.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter the name of the farm/)).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one species.')).toBeOnTheScreen();
  });

  it('registers the business with its farm and opens the tabs', async () => {
    api.respond('POST /businesses', BUSINESS, 201).hold('GET /me');
    await submitBusiness();
    expect(api.getRequests('POST /businesses')[0].body).toEqual({
      name: 'Millbrook Farms',
      taxId: '',
      farm: { name: 'Millbrook Dairy', regCode: '', species: ['cattle'] },
    });
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('shows a nested field error beside its input', async () => {
    const message = 'Write this on one line.';
    api.refuse('POST /businesses', 422, {
      reason: message,
      fields: [{ path: 'farm.name', message }],
    });
    await submitBusiness();
    expect(screen.getByLabelText('Farm or site name')).toHaveProp(
      'accessibilityHint',
      message,
    );
  });
});
