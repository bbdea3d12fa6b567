import { MEMBER_ID } from '@test/factories/account';
import { createTrackerPhone } from '@test/trackerPhone';

import { listRecentFastRecords, startFast, stopFast } from './fasts';
import { refreshTrackers } from './refreshTrackers';

it('starts one fast on a double tap', async () => {
  const { member } = await createTrackerPhone();

  await Promise.all([startFast(member), startFast(member)]);

  expect(await listRecentFastRecords(member)).toHaveLength(1);
});

it('ends both of the overlapping fasts that two phones started', async () => {
  const phone = await createTrackerPhone();
  const tablet = await createTrackerPhone({}, phone.server);
  await Promise.all([startFast(phone.member), startFast(tablet.member)]);
  await tablet.member.outbox.flush();
  await phone.member.outbox.flush();

  phone.now = new Date(2027, 0, 11, 11);
  await stopFast(phone.member);

  expect(await listRecentFastRecords(phone.member)).toMatchObject([{ state: 'broken' }, { state: 'broken' }]);
});

it('stores a fast as completed once its target has passed', async () => {
  const phone = await createTrackerPhone();
  await startFast(phone.member);

  phone.now = new Date(2027, 0, 12, 9);
  await refreshTrackers(phone.member);
  await phone.member.outbox.flush();

  const endAt = new Date(2027, 0, 12, 1).toISOString();
  expect(phone.server.listRecords(MEMBER_ID, 'fast')).toMatchObject([{ state: 'completed', endAt }]);
});

it('does not complete a fast that another phone has stopped', async () => {
  const phone = await createTrackerPhone();
  const tablet = await createTrackerPhone({}, phone.server);
  await startFast(phone.member);
  await phone.member.outbox.flush();
  await tablet.member.outbox.flush();
  await stopFast(phone.member);
  await phone.member.outbox.flush();

  tablet.now = new Date(2027, 0, 12, 9);
  await refreshTrackers(tablet.member);

  expect(await listRecentFastRecords(tablet.member)).toMatchObject([{ state: 'broken' }]);
});
