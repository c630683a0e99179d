import { baseApi } from '../../src/api/baseApi';
import { createStore } from '../../src/store/createStore';
import { createSignedInStore } from './createSignedInStore';

/** Lets pending responses, listeners and throttled storage writes finish. */
export function flushStore() {
  return jest.advanceTimersByTimeAsync(500);
}

/** Runs the app's store without screens. A test imports the files of the endpoints that it names. */
export class StoreDriver {
  /** Starts a session of `user` against the FakeApi `api`. */
  static async signIn(api, user) {
    api.respond('GET /me', user);
    const driver = new StoreDriver(await createSignedInStore(api));
    await driver.runEndpoint('getProfile');
    return driver;
  }

  constructor({ store, services }) {
    this.store = store;
    this.services = services;
  }

  dispatch(action) {
    this.store.dispatch(action);
    return flushStore();
  }

  /** Sends the request of a query or mutation, with no subscriber. */
  runEndpoint(endpointName, argument) {
    const options = { subscribe: false, forceRefetch: true };
    return this.dispatch(
      baseApi.endpoints[endpointName].initiate(argument, options),
    );
  }

  /** Subscribes as a mounted screen does. Resolves to the unsubscribe function. */
  async mountQuery(endpointName, argument) {
    const { unsubscribe } = this.store.dispatch(
      baseApi.endpoints[endpointName].initiate(argument),
    );
    await flushStore();
    return unsubscribe;
  }

  getQuery(endpointName, argument) {
    const selectQuery = baseApi.endpoints[endpointName].select(argument);
    return selectQuery(this.store.getState());
  }

  /** The keys, values and file paths of the phone's storage, as one string. */
  getStoredText() {
    const { keyValueStore, fileStorage } = this.services;
    return JSON.stringify([...keyValueStore.items, ...fileStorage.paths]);
  }

  restartStore() {
    this.store = createStore(this.services);
    return flushStore();
  }
}
