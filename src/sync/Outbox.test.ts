import { MEMBER_ID } from '@test/factories/account';
import { buildWater } from '@test/factories/water';
import { FakeError, type FakeRequest } from '@test/FakeServer';
import { TestPhone } from '@test/TestPhone';

import { queueProfileChange } from './areas/profile';
import { waterRecords } from './areas/trackers';
import { selectUnsyncedCount } from './recordSelectors';

let phone: TestPhone;

const listServerWater = () => phone.server.listRecords(MEMBER_ID, 'water');
const countUnsynced = (status: 'pending' | 'rejected') =>
  selectUnsyncedCount(phone.member.store.getState(), status);

async function signInSecondPhone() {
  const secondPhone = new TestPhone(phone.server);
  await (await secondPhone.signIn()).outbox.flush();
  return secondPhone;
}

function refuseEmptyWater(request: FakeRequest) {
  const recordIndex = (request.body as { records: { ml: number }[] }).records.findIndex(({ ml }) => ml === 0);
  return recordIndex < 0
    ? phone.server.handleSync(request)
    : new FakeError(422, 'invalid_request', { recordIndex });
}

beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
});

describe('records', () => {
  it('sends a record made offline after a restart', async () => {
    await phone.setOnline(false);
    await phone.member.records.save(waterRecords, buildWater());
    await phone.member.outbox.flush();
    await phone.restart();
    await phone.setOnline(true);
    await phone.member.outbox.flush();
    expect(listServerWater()).toHaveLength(1);
  });

  it('splits a long queue into batches of at most 500', async () => {
    await phone.member.records.save(waterRecords, ...Array.from({ length: 501 }, () => buildWater()));
    await phone.member.outbox.flush();
    const pushes = phone.server.requests.filter(({ method }) => method === 'PUT');
    expect(pushes.map(({ body }) => (body as { records: unknown[] }).records.length)).toEqual([500, 1]);
  });

  it('sends an edit that was made while its record was being pushed', async () => {
    const water = buildWater();
    await phone.member.records.save(waterRecords, water);
    phone.server.respond('PUT /sync/water', async (request) => {
      if (listServerWater().length === 0)
        await phone.member.records.update(waterRecords, water.id, { ml: 500 });
      return phone.server.handleSync(request);
    });
    await phone.member.outbox.flush();
    expect(listServerWater()).toMatchObject([{ ml: 500 }]);
  });

  it('sets an invalid record aside and stores the other 49', async () => {
    phone.server.respond('PUT /sync/water', refuseEmptyWater);
    await phone.member.records.save(
      waterRecords,
      ...Array.from({ length: 50 }, (_, index) => buildWater({ ml: index === 20 ? 0 : 250 })),
    );
    await phone.member.outbox.flush();
    expect([listServerWater().length, countUnsynced('rejected'), countUnsynced('pending')]).toEqual([
      49, 1, 0,
    ]);
  });

  it("shows the server's revision again when she discards a refused edit", async () => {
    const water = buildWater();
    phone.server.respond('PUT /sync/water', refuseEmptyWater);
    await phone.member.records.save(waterRecords, water);
    await phone.member.outbox.flush();
    await phone.member.records.update(waterRecords, water.id, { ml: 0 });
    await phone.member.outbox.flush();
    await phone.member.outbox.discardRecord(waterRecords, water.id);
    await phone.member.outbox.flush();
    expect(await phone.member.records.list(waterRecords)).toMatchObject([{ ml: 250 }]);
  });

  it('pulls her whole history onto a new phone', async () => {
    await phone.member.records.save(waterRecords, ...Array.from({ length: 250 }, () => buildWater()));
    await phone.member.outbox.flush();
    const secondPhone = await signInSecondPhone();
    expect(await secondPhone.member.records.list(waterRecords)).toHaveLength(250);
  });

  it('keeps a record deleted when a phone with a fast clock retries after a lost response', async () => {
    const water = buildWater();
    phone.now = new Date(phone.now.getTime() + 600_000);
    phone.server.respond(
      'PUT /sync/water',
      (request) => phone.server.handleSync(request) && new FakeError(502, 'unknown'),
    );
    await phone.member.records.save(waterRecords, water);
    await phone.member.outbox.flush();
    phone.server.respond('PUT /sync/water', (request) => phone.server.handleSync(request));
    const secondPhone = await signInSecondPhone();
    await secondPhone.member.records.remove(waterRecords, water.id);
    await secondPhone.member.outbox.flush();

    await phone.member.outbox.flush();

    expect(await phone.member.records.list(waterRecords)).toEqual([]);
  });

  it('resends synced records after the server is restored from a backup', async () => {
    await phone.member.records.save(waterRecords, buildWater());
    await phone.member.outbox.flush();
    phone.server.restoreEmptyBackup();
    await phone.member.outbox.flush();
    expect(listServerWater()).toHaveLength(1);
  });
});

describe('jobs', () => {
  it('keeps a job queued when the server is unavailable', async () => {
    phone.server.respond('PATCH /me/profile', new FakeError(503, 'unavailable'));
    await queueProfileChange(phone.member, { healthSync: true });
    await phone.member.outbox.flush();
    expect(countUnsynced('pending')).toBe(1);
  });

  it('sets a refused job aside', async () => {
    phone.server.respond('PATCH /me/profile', new FakeError(422, 'invalid_request'));
    await queueProfileChange(phone.member, { reminderIntervalMin: 1 });
    await phone.member.outbox.flush();
    expect([countUnsynced('pending'), countUnsynced('rejected')]).toEqual([0, 1]);
  });

  it('retries by itself after a failure', async () => {
    jest.useFakeTimers();
    await phone.setOnline(false);
    await phone.member.records.save(waterRecords, buildWater());
    await jest.advanceTimersByTimeAsync(500);
    await phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(2_000);
    jest.useRealTimers();
    expect(listServerWater()).toHaveLength(1);
  });
});
