import { filter, firstValueFrom, type Subscription } from 'rxjs';

import { FakeError } from '@test/FakeServer';
import { FakeSocket } from '@test/FakeSocket';
import { TestPhone } from '@test/TestPhone';

import { createSocketStream } from './socket';

let phone: TestPhone;
let subscription: Subscription;

beforeEach(async () => {
  phone = new TestPhone();
  subscription = createSocketStream(await phone.signIn()).subscribe();
});

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function measureReconnectDelayMs() {
  const socket = FakeSocket.latest;
  const startMs = jest.now();
  socket.close(1006);
  jest.advanceTimersToNextTimer();
  expect(FakeSocket.latest).not.toBe(socket);
  return jest.now() - startMs;
}

it('sends the token as a subprotocol and not in the URL', () => {
  expect(FakeSocket.latest).toMatchObject({
    url: 'ws://api.test/ws',
    protocols: ['bearer', phone.member.token],
  });
});

it('doubles the reconnection delay until a connection is ready', () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const delaysMs = [measureReconnectDelayMs(), measureReconnectDelayMs(), measureReconnectDelayMs()];

  FakeSocket.latest.receive({ type: 'ready' });

  expect([...delaysMs, measureReconnectDelayMs()]).toEqual([1000, 2000, 4000, 1000]);
});

it('closes while offline and reconnects at once when back online', async () => {
  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('signs her out when the server closes a revoked session', async () => {
  phone.server.respond('GET /me', new FakeError(401, 'session_invalid'));

  FakeSocket.latest.close(4401);

  const state = await firstValueFrom(
    phone.sessions.state$.pipe(filter((candidate) => 'reason' in candidate)),
  );
  expect(state).toMatchObject({ reason: 'expired' });
});
