import { waitFor } from '@testing-library/react-native';

import { queueProfileChange } from '@/sync/areas/profile';
import { waterRecords } from '@/sync/areas/trackers';
import { listFasts } from '@/utils/trackers/fasting';
import { buildWater } from '@test/factories/water';
import { createTrackerPhone, listPendingTimes } from '@test/trackerPhone';

import { correctFastStart, listRecentFastRecords, startFast, stopFast } from './fasts';
import { refreshReminders } from './reminders';

const LIVE_REMINDER = {
  id: 'live-session',
  channel: 'live',
  title: 'Live',
  body: '',
  at: new Date(2027, 0, 13, 19),
} as const;

it('stops for the day when the target is reached, and resumes at 08:00 without the app', async () => {
  const phone = await createTrackerPhone();
  await refreshReminders(phone.services);

  phone.now = new Date(2027, 0, 11, 15);
  await phone.member.records.save(waterRecords, buildWater({ ml: 2000 }));

  await waitFor(async () =>
    expect((await listPendingTimes(phone, 'water'))[0]).toEqual(new Date(2027, 0, 12, 8)),
  );
});

it('stops for the day after four drinks of 16 fl oz against a target of 64 fl oz', async () => {
  const phone = await createTrackerPhone({ unitSystem: 'imperial', waterTargetMl: 1893 });
  await phone.member.records.save(waterRecords, ...Array.from({ length: 4 }, () => buildWater({ ml: 473 })));

  await refreshReminders(phone.services);

  expect((await listPendingTimes(phone, 'water'))[0]).toEqual(new Date(2027, 0, 12, 8));
});

it('resumes today when the drink that reached the target is undone', async () => {
  const phone = await createTrackerPhone();
  const water = buildWater({ ml: 2000 });
  await phone.member.records.save(waterRecords, water);
  await refreshReminders(phone.services);

  await phone.member.records.remove(waterRecords, water.id);

  await waitFor(async () =>
    expect((await listPendingTimes(phone, 'water'))[0]).toEqual(new Date(2027, 0, 11, 10)),
  );
});

it('keeps at most 48 pending at a 30-minute interval, with the fast and the live Q&A among them', async () => {
  const phone = await createTrackerPhone({ reminderIntervalMin: 30 });
  await phone.services.push.schedule(LIVE_REMINDER);
  await startFast(phone.member);

  await refreshReminders(phone.services);

  expect(await phone.services.push.listScheduledIds()).toHaveLength(48);
  expect(await listPendingTimes(phone, 'fasting')).toEqual([new Date(2027, 0, 12, 1)]);
  expect(await listPendingTimes(phone, 'live')).toEqual([LIVE_REMINDER.at]);
});

it('moves the end of a fast with its corrected start, and completes it while the app is closed', async () => {
  const phone = await createTrackerPhone();
  phone.now = new Date(2027, 0, 11, 22);
  await startFast(phone.member);
  await refreshReminders(phone.services);
  const [record] = await listRecentFastRecords(phone.member);

  await correctFastStart(phone.member, record!.id, new Date(2027, 0, 11, 20));

  await waitFor(async () =>
    expect(await listPendingTimes(phone, 'fasting')).toEqual([new Date(2027, 0, 12, 12)]),
  );
  phone.now = new Date(2027, 0, 12, 12, 5);
  await phone.restart();
  expect(listFasts(await listRecentFastRecords(phone.member), phone.now)).toMatchObject([
    { state: 'completed' },
  ]);
});

it('cancels the end of a fast that she stops', async () => {
  const phone = await createTrackerPhone();
  await startFast(phone.member);
  await refreshReminders(phone.services);

  await stopFast(phone.member);

  await waitFor(async () => expect(await listPendingTimes(phone, 'fasting')).toEqual([]));
});

it('cancels water reminders that she turns off while offline', async () => {
  const phone = await createTrackerPhone();
  await refreshReminders(phone.services);
  await phone.setOnline(false);

  await queueProfileChange(phone.member, { waterRemindersEnabled: false });

  await waitFor(async () => expect(await listPendingTimes(phone, 'water')).toEqual([]));
});

it('schedules nothing again when nothing has changed', async () => {
  const phone = await createTrackerPhone();
  await refreshReminders(phone.services);
  const callCount = phone.listCalls('push.schedule').length;

  await refreshReminders(phone.services);

  expect(phone.listCalls('push.schedule')).toHaveLength(callCount);
});

it('cancels her reminders at sign-out, and no notification of another area', async () => {
  const phone = await createTrackerPhone();
  await phone.services.push.schedule(LIVE_REMINDER);
  await startFast(phone.member);
  await refreshReminders(phone.services);

  await phone.sessions.signOut();

  await waitFor(async () => expect(await phone.services.push.listScheduledIds()).toEqual([LIVE_REMINDER.id]));
});
