import type { SocketEvent } from '@/api/generated';

/** Replaces the global WebSocket in every test of a file that imports it. */
export class FakeSocket {
  static instances: FakeSocket[] = [];
  isClosed = false;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeSocket.instances.push(this);
  }

  static get latest(): FakeSocket {
    return FakeSocket.instances.at(-1)!;
  }

  receive(event: SocketEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(code = 1000) {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});
