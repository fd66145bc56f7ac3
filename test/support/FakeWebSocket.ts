/** Replaces the global WebSocket. A test plays the server through the latest instance. */
export class FakeWebSocket {
  static OPEN = 1;
  static instances: FakeWebSocket[] = [];

  readyState = FakeWebSocket.OPEN;
  sentFrames: object[] = [];
  onopen?: () => void;
  onmessage?: ((event: {data: string}) => void) | null;
  onclose?: ((event: {code: number}) => void) | null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  send(text: string) {
    this.sentFrames.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.readyState = 3;
    this.onclose?.({code});
  }

  receiveFrame(frame: object) {
    this.onmessage?.({data: JSON.stringify(frame)});
  }
}
