/** Stands in for `WebSocket`, so that a test plays the server's part. */
export class FakeSocket {
  static opened: FakeSocket[] = [];

  static install() {
    FakeSocket.opened = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  static get latest() {
    return FakeSocket.opened[FakeSocket.opened.length - 1];
  }

  sent: { event: string; data: Record<string, string> }[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number; reason: string }) => void;

  constructor(readonly url: string) {
    FakeSocket.opened.push(this);
  }

  get messages() {
    return this.sent
      .filter(({ event }) => event === 'message.send')
      .map(({ data }) => data);
  }

  send(text: string) {
    this.sent.push(JSON.parse(text));
  }

  close() {}

  accept() {
    this.onopen?.();
    this.emit('session.ready', {});
  }

  emit(event: string, data: object) {
    this.onmessage?.({ data: JSON.stringify({ event, data }) });
  }

  drop(code = 1006, reason = '') {
    this.onclose?.({ code, reason });
  }
}
