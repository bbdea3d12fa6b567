import { waitFor } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { selectProfile } from '@/sync/areas/profile';
import { waterRecords } from '@/sync/areas/trackers';
import { MEMBER_ID, OTHER_MEMBER_ID } from '@test/factories/account';
import { buildWater } from '@test/factories/water';
import { FakeError } from '@test/FakeServer';
import { TestPhone } from '@test/TestPhone';

import { SessionManager } from './SessionManager';

let phone: TestPhone;

/** Leaves one unsynced record and a cached profile, then answers the next push with a 401. */
async function receiveUnauthorized(code: string) {
  const { member, server } = phone;
  await member.store.dispatch(api.endpoints.getProfile.initiate());
  await member.records.save(waterRecords, buildWater());
  await member.files.writeText('photos/queued.jpg', 'photo');
  server.respond('PUT /sync/water', new FakeError(401, code));
  await member.outbox.flush();
  await phone.sessions.restore();
  server.respond('PUT /sync/water', (request) => server.handleSync(request));
}

beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
});

it('stays signed in across a restart while the server is unreachable', async () => {
  await phone.setOnline(false);
  await phone.restart();
  await phone.member.outbox.flush();
  expect(phone.member.userId).toBe(MEMBER_ID);
});

it('has her last profile after an offline restart', async () => {
  await phone.member.store.dispatch(api.endpoints.getProfile.initiate());
  await phone.setOnline(false);
  await phone.restart();
  expect(selectProfile(phone.member.store.getState())).toMatchObject({ displayName: 'Member' });
});

it('signs out on a 401', async () => {
  await receiveUnauthorized('session_expired');
  expect(phone.sessions.state$.value).toEqual({ status: 'signedOut', reason: 'expired' });
});

it('sends the records kept after a 401 when she signs in again', async () => {
  await receiveUnauthorized('session_expired');
  await (await phone.signIn()).outbox.flush();
  expect(phone.server.listRecords(MEMBER_ID, 'water')).toHaveLength(1);
});

it("shows the next account none of the previous account's data", async () => {
  await receiveUnauthorized('session_expired');
  const otherMember = await phone.signIn(OTHER_MEMBER_ID);
  expect([await otherMember.records.list(waterRecords), selectProfile(otherMember.store.getState())]).toEqual(
    [[], undefined],
  );
});

it("uploads none of the previous account's records for the next account", async () => {
  await receiveUnauthorized('session_expired');
  await (await phone.signIn(OTHER_MEMBER_ID)).outbox.flush();
  expect(phone.server.listRecords(OTHER_MEMBER_ID, 'water')).toEqual([]);
});

it('erases her data when the account was deleted elsewhere', async () => {
  await receiveUnauthorized('account_deleted');
  expect([await phone.storage.listKeys('members/'), [...phone.files.textByPath]]).toEqual([[], []]);
});

it('renews a token that is more than a day old', async () => {
  phone.server.respond('POST /auth/renew', { token: 'renewed' });
  phone.now = new Date(2027, 0, 13);
  await phone.sessions.renewToken();
  await phone.restart();
  expect(phone.member.token).toBe('renewed');
});

it('renews a token that was saved while the clock was ahead', async () => {
  phone.server.respond('POST /auth/renew', { token: 'renewed' });
  phone.now = new Date(2026, 0, 11);
  await phone.sessions.renewToken();
  expect(phone.member.token).toBe('renewed');
});

it('stores nothing that a screen saves after her data was erased', async () => {
  const { files, records } = phone.member;
  await receiveUnauthorized('account_deleted');
  await records.save(waterRecords, buildWater());
  await files.writeText('late.json', '[]');
  expect([await phone.storage.listKeys('members/'), [...phone.files.textByPath]]).toEqual([[], []]);
});

it('removes cached photos when her data is erased', async () => {
  const clearImageCaches = jest.spyOn(phone.files, 'clearImageCaches');
  await phone.sessions.eraseMember();
  expect(clearImageCaches).toHaveBeenCalled();
});

it('removes the token at sign-out without waiting for the outbox to stop', async () => {
  jest.spyOn(phone.member.outbox, 'stop').mockReturnValue(new Promise(() => undefined));
  void phone.sessions.signOut();
  await waitFor(async () => expect(await phone.services.secureStorage.read('session')).toBeNull());
});

it('opens her session when a cached response is unreadable', async () => {
  const reportError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  phone.storage.textByKey.set(`members/${MEMBER_ID}/queries`, '[["getPlan');
  await phone.restart();
  expect([phone.member.userId, reportError.mock.calls.length]).toEqual([MEMBER_ID, 1]);
});

it('restores the session on a later call when the keychain was locked', async () => {
  const sessions = new SessionManager(phone.services);
  jest.spyOn(phone.services.secureStorage, 'read').mockRejectedValueOnce(new Error('locked'));
  await expect(sessions.restore()).rejects.toThrow('locked');
  const member = await sessions.restore();
  await member?.close();
  expect(member?.userId).toBe(MEMBER_ID);
});
