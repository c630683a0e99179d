/** The global WebSocket of Jest. It stays connecting until a test acts as the server. */
export class FakeWebSocket {
  static instances = [];

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.();
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  dropConnection(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
