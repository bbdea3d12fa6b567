import { MEMBER_ID } from '@test/factories/account';
import { buildRoute, buildWalk } from '@test/factories/walks';
import { createStraightFixes } from '@test/syntheticTracks';
import { TestPhone } from '@test/TestPhone';

import { routeRecords, shareImageJob, walkRecords } from './walks';

const walk = buildWalk(createStraightFixes(14 * 599 - 1, { intervalSec: 10 }));
const copyWalk = (count: number) =>
  Array.from({ length: count }, () => ({ ...walk, id: crypto.randomUUID() }));

async function createOfflinePhone() {
  const phone = new TestPhone();
  await phone.setOnline(false);
  await phone.signIn();
  return phone;
}

async function reconnect(phone: TestPhone) {
  await phone.setOnline(true);
  await phone.member.outbox.flush();
}

it('loads 100 walks of 600 points after a restart, with no stored value over 1 MB', async () => {
  const phone = await createOfflinePhone();
  const walks = copyWalk(100);
  await phone.member.records.save(walkRecords, ...walks);

  await phone.restart();

  const loaded = await Promise.all(walks.map(({ id }) => phone.member.records.get(walkRecords, id)));
  expect(loaded.map((record) => record?.track.length)).toEqual(Array(100).fill(600));
  expect(Math.max(...[...phone.storage.textByKey.values()].map((text) => text.length))).toBeLessThan(1e6);
});

it('syncs 80 queued walks of 600 points and a route that was edited twice', async () => {
  const phone = await createOfflinePhone();
  const route = buildRoute();
  await phone.member.records.save(walkRecords, ...copyWalk(80));
  await phone.member.records.save(routeRecords, route);
  await phone.member.records.update(routeRecords, route.id, { name: 'First edit' });
  await phone.member.records.update(routeRecords, route.id, { name: 'Second edit' });

  await reconnect(phone);

  const bodyLengths = phone.server.requests.map(({ body }) => JSON.stringify(body ?? '').length);
  expect(phone.server.listRecords(MEMBER_ID, 'walk')).toHaveLength(80);
  expect(phone.server.listRecords(MEMBER_ID, 'route')).toMatchObject([{ name: 'Second edit' }]);
  expect(Math.max(...bodyLengths)).toBeLessThan(5e6);
});

describe('a share image queued offline', () => {
  async function queueShareImage() {
    const phone = await createOfflinePhone();
    phone.server.respond('POST /media', {});
    await phone.member.records.save(walkRecords, walk);
    await phone.member.files.importFile('file:///capture.jpg', 'share.jpg');
    await phone.member.jobs.enqueue(shareImageJob, 'job', { walkId: walk.id, path: 'share.jpg' });
    return phone;
  }

  it('is linked to its walk after the upload', async () => {
    const phone = await queueShareImage();

    await reconnect(phone);

    expect((await phone.member.records.get(walkRecords, walk.id))?.shareMediaId).toBe(walk.id);
  });

  it('is not uploaded when the walk was deleted', async () => {
    const phone = await queueShareImage();
    await phone.member.records.remove(walkRecords, walk.id);

    await reconnect(phone);

    expect(phone.server.requests.map(({ path }) => path)).not.toContain('/media');
    expect(await phone.member.files.getUri('share.jpg')).toBeNull();
  });
});
