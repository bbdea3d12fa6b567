import type { WaterRecord } from '@/api/generated';
import { buildWalk } from '@test/factories/walks';
import { buildWater } from '@test/factories/water';
import { TestPhone } from '@test/TestPhone';

import { waterRecords } from './areas/trackers';
import { walkRecords } from './areas/walks';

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

describe('a record that is saved under a new date while its old partition is not loaded', () => {
  const YESTERDAY = { from: '2027-01-10', to: '2027-01-10' };

  beforeEach(async () => {
    const water = buildWater({ date: '2027-01-10' });
    await phone.setOnline(true);
    await phone.member.records.save(waterRecords, water);
    await phone.member.outbox.flush();
    // The next write drops the synced partition from the index that is read at start-up.
    await phone.member.records.save(waterRecords, buildWater({ date: '2027-01-01' }));
    await phone.member.outbox.flush();
    await phone.restart();
    phone.now = new Date(2027, 0, 11, 10);
    await phone.member.records.save(waterRecords, { ...water, date: '2027-01-11' });
  });

  it('is listed once, under its new date', async () => {
    const records = await phone.member.records.list(waterRecords, { from: '2027-01-10', to: '2027-01-11' });
    expect(records).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('stays out of the old partition after a restart', async () => {
    await phone.member.records.load(waterRecords, YESTERDAY);
    await phone.member.outbox.flush();
    await phone.restart();
    expect(await phone.member.records.list(waterRecords, YESTERDAY)).toEqual([]);
  });

  it('is pushed in its new revision', async () => {
    const [{ id }] = (await phone.member.records.list(waterRecords, TODAY)) as [WaterRecord];
    await phone.member.records.load(waterRecords, YESTERDAY);
    expect(await phone.member.records.readForPush(waterRecords, id)).toMatchObject({ date: '2027-01-11' });
  });
});

it('does not rewrite the track of a walk that the server acknowledges', async () => {
  const { records } = phone.member;
  const walk = buildWalk();
  await records.save(walkRecords, walk);
  const writeText = jest.spyOn(phone.files, 'writeText');
  await records.acknowledge(walkRecords, [(await records.readForPush(walkRecords, walk.id))!], []);
  expect(writeText).not.toHaveBeenCalled();
});
