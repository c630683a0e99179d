import * as v from 'valibot';

import { vLiveEvent } from './generated/schemas';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15000;
// The server sends a heartbeat every 25 seconds. React Native hides protocol-level pings.
const IDLE_TIMEOUT_MS = 60000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30000;

const vMessage = v.pipe(v.string(), v.parseJson(), vLiveEvent);

/** The jitter spreads the reconnections that follow a server restart. */
function computeBackoff(failureCount) {
  const limit = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (limit * (1 + Math.random())) / 2;
}

/**
 * Keeps a WebSocket open until `disconnect` is called or the server refuses `token`.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} options.token
 * @param {(event: import('./generated/schemas').LiveEvent) => void} options.onEvent
 * @param {() => void} options.onUnauthenticated
 * @returns {{ reconnect: () => void, disconnect: () => void }}
 */
export function openEventSocket({ apiUrl, token, onEvent, onUnauthenticated }) {
  let socket = null;
  let timeoutId;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timeoutId);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    timeoutId = setTimeout(reconnect, computeBackoff(failureCount));
    failureCount += 1;
  }

  /** A half-open connection never closes by itself. */
  function restartTimeout(timeoutMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(scheduleReconnect, timeoutMs);
  }

  function handleMessage({ data }) {
    restartTimeout(IDLE_TIMEOUT_MS);
    // A newer server may send event types that this version does not know.
    const { success, output: event } = v.safeParse(vMessage, data);
    if (!success) {
      return;
    }
    if (event.type === 'ready') {
      failureCount = 0;
    }
    onEvent(event);
  }

  function handleClose({ code }) {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      disconnect();
      onUnauthenticated();
    } else {
      scheduleReconnect();
    }
  }

  function reconnect() {
    disconnect();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimeout(READY_TIMEOUT_MS);
  }

  reconnect();
  return { reconnect, disconnect };
}
