export const networkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
