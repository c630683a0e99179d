/** The PushService of Jest and, through BrowserPushService, of the preview. */
export class FakePushService {
  displayedNotifications = [];
  settingsOpenCount = 0;
  messageListeners = new Set();
  pressListener = null;

  /** `pendingPress` is a notification whose press launched the app. */
  constructor({ permission = 'granted', pendingPress = null } = {}) {
    this.permission = permission;
    this.pendingPress = pendingPress;
  }

  async register() {
    return 'fake-push-token';
  }

  onMessage(listener) {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  deliverMessage(message) {
    this.messageListeners.forEach(listener => listener(message));
  }

  async permissionState() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async showNotification(message) {
    this.displayedNotifications.push(message);
  }

  onNotificationPress(listener) {
    this.pressListener = listener;
    if (this.pendingPress) {
      listener(this.pendingPress);
      this.pendingPress = null;
    }
    return () => {
      this.pressListener = null;
    };
  }

  async clearNotifications() {
    this.displayedNotifications = [];
  }
}
