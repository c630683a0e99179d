import { FakePushService } from '../../FakePushService';

export const PUSH_CHANNEL_NAME = 'push-messages';
export const PUSH_PERMISSION_KEY = 'system:push-permission';

export function readPushPermission() {
  return localStorage.getItem(PUSH_PERMISSION_KEY) ?? 'granted';
}

/** The preview panel sets its permission and posts its messages. */
export class BrowserPushService extends FakePushService {
  channel = new BroadcastChannel(PUSH_CHANNEL_NAME);

  constructor() {
    super({ permission: readPushPermission() });
    this.channel.onmessage = ({ data }) => this.deliverMessage(data);
  }

  async openSettings() {
    // eslint-disable-next-line no-alert
    alert('A phone opens its settings here. Use the preview panel instead.');
  }
}
