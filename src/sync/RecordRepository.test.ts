import { buildWater } from '@test/factories/water';
import { TestPhone } from '@test/TestPhone';

import { waterRecords } from './areas/trackers';

const TODAY = { from: '2027-01-11', to: '2027-01-11' };
let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone();
  await phone.setOnline(false);
  await phone.signIn();
});

it('keeps a saved record across a restart', async () => {
  const water = buildWater();
  await phone.member.records.save(waterRecords, water);
  await phone.restart();
  expect(await phone.member.records.list(waterRecords, TODAY)).toMatchObject([water]);
});

it('moves a record whose date is edited', async () => {
  const water = buildWater();
  await phone.member.records.save(waterRecords, water);
  await phone.member.records.update(waterRecords, water.id, { date: '2027-01-10' });
  await phone.restart();
  expect(await phone.member.records.list(waterRecords)).toMatchObject([{ date: '2027-01-10' }]);
});

it('stamps an edit after the previous revision when the clock has gone back', async () => {
  const water = buildWater();
  phone.now = new Date('2027-01-11T10:00:00Z');
  await phone.member.records.save(waterRecords, water);
  phone.now = new Date('2027-01-11T09:00:00Z');
  await phone.member.records.update(waterRecords, water.id, { ml: 500 });
  expect(await phone.member.records.get(waterRecords, water.id)).toMatchObject({
    updatedAt: '2027-01-11T10:00:00.001Z',
  });
});

it('restores a removed record that is saved again', async () => {
  const water = buildWater();
  await phone.member.records.save(waterRecords, water);
  await phone.member.records.remove(waterRecords, water.id);
  await phone.member.records.save(waterRecords, water);
  expect(await phone.member.records.list(waterRecords, TODAY)).toMatchObject([water]);
});

it('does not show a record that could not be written to disk', async () => {
  jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(phone.member.records.save(waterRecords, buildWater())).rejects.toThrow('disk full');
  expect(await phone.member.records.list(waterRecords, TODAY)).toEqual([]);
});

it('reads no synced partition at start-up', async () => {
  await phone.setOnline(true);
  await phone.member.records.save(waterRecords, buildWater({ date: '2026-01-01' }));
  await phone.member.outbox.flush();
  await phone.restart();
  expect(phone.member.store.getState().records.partitions).toEqual({});
});

it('opens the first released storage format', async () => {
  const record = { ...buildWater(), updatedAt: '2027-01-11T09:00:00.000Z', isDeleted: false };
  await phone.member.storage.write([
    ['outbox/partitions', { water: ['2027-01-11'] }],
    ['records/water/2027-01-11', { [record.id]: { record, status: 'pending' } }],
  ]);
  await phone.restart();
  await phone.setOnline(true);
  await phone.member.outbox.flush();
  expect(phone.server.listRecords(phone.member.token, 'water')).toEqual([record]);
});
