import { readConnection } from './connection';

export const networkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () =>
      listener(navigator.onLine && readConnection() !== 'offline');
    // The panel is another window, so its switch arrives as a storage event.
    for (const type of ['online', 'offline', 'storage']) {
      window.addEventListener(type, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
