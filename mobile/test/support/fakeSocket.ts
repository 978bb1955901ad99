import type { Socket } from '../../src/native/services';

/** A WebSocket whose server side the test plays. It never opens by itself. */
export class FakeSocket implements Socket {
  onopen: Socket['onopen'] = null;
  onmessage: Socket['onmessage'] = null;
  onclose: Socket['onclose'] = null;
  sentMessages: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }

  receiveHint(...topics: string[]) {
    this.onmessage?.({ data: JSON.stringify({ topics }) });
  }
}
