import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeTokenStore } from './fakeServices';
import { renderApp } from './renderApp';

const SESSION_TOKEN = 'session-token';

/** Lets pending responses and batched store updates reach the screen. */
export function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

/**
 * Renders the app against the FakeApi `api`, signed in as `user` if one is
 * given. Other options override services. Resolves to the services.
 */
export async function startApp({ api, user, ...serviceOverrides }) {
  api.install();
  if (user) {
    api.respond('GET /me', user);
    api.server?.createSession(user, SESSION_TOKEN);
  }
  const { services } = await renderApp({
    tokenStore: new FakeTokenStore(user ? SESSION_TOKEN : null),
    ...serviceOverrides,
  });
  await flushRequests();
  return services;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushRequests();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushRequests();
}
