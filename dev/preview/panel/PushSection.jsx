import { useState } from 'react';
import {
  PUSH_CHANNEL_NAME,
  PUSH_PERMISSION_KEY,
  readPushPermission,
} from '../services/BrowserPushService';
import { tokenStore } from '../services/tokenStore';

const MESSAGE_TYPES = [
  {
    type: 'approval_needed',
    label: 'Approval needed',
    title: 'An order needs your approval',
    resource: 'orders',
  },
  {
    type: 'samples_received',
    label: 'Samples received',
    title: 'Samples received',
    resource: 'orders',
  },
  {
    type: 'report_available_client',
    label: 'Report for client',
    title: 'Report available',
    resource: 'reports',
  },
  {
    type: 'report_available_vet',
    label: 'Report for vet',
    title: 'Report available',
    resource: 'reports',
  },
];

const channel = new BroadcastChannel(PUSH_CHANNEL_NAME);

/** Returns the fields of a message about the signed-in user's latest order or report. */
async function fetchTarget(resource) {
  const response = await fetch(`/api/${resource}?limit=1`, {
    headers: { Authorization: `Bearer ${await tokenStore.getToken()}` },
  });
  const item = response.ok && (await response.json()).items[0];
  if (!item) {
    throw new Error(`Sign in as a client or veterinarian who has ${resource}.`);
  }
  return resource === 'reports'
    ? { orderId: item.orderId, orderCode: item.orderCode, reportId: item.id }
    : { orderId: item.id, orderCode: item.code, reportId: null };
}

export function PushSection({ restartApp }) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function emitMessage({ type, title, resource }) {
    try {
      const target = await fetchTarget(resource);
      channel.postMessage({
        ...target,
        id: crypto.randomUUID(),
        type,
        title,
        body: `Test message about ${target.orderCode}.`,
        // The server has no such notification to mark read.
        read: true,
      });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  function setPermission(permission) {
    localStorage.setItem(PUSH_PERMISSION_KEY, permission);
    restartApp();
  }

  return (
    <section>
      <h2>Push notifications</h2>
      <p>Sends a test alert to the app. It is not added to the inbox.</p>
      <div className="columns">
        {MESSAGE_TYPES.map(messageType => (
          <button
            key={messageType.type}
            className="row"
            onClick={() => emitMessage(messageType)}
          >
            {messageType.label}
          </button>
        ))}
      </div>
      <label className="row">
        <span>System permission</span>
        <select
          value={readPushPermission()}
          onChange={event => setPermission(event.target.value)}
        >
          <option value="granted">Granted</option>
          <option value="undetermined">Not asked yet</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
