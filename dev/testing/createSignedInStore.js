import { createStore } from '../../src/store/createStore';
import { createFakeServices, FakeTokenStore } from './fakeServices';

/** A store that has restored the session 'first-token' and sends its requests to the FakeApi `api`. */
export async function createSignedInStore(api) {
  api.install();
  const services = createFakeServices({
    tokenStore: new FakeTokenStore('first-token'),
  });
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(0);
  return { store, services };
}
