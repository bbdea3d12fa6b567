import { walkRecords } from '@/sync/areas/walks';
import { getTrack } from '@/utils/walks/activeWalk';
import { buildRoute } from '@test/factories/walks';
import { createPath } from '@test/syntheticTracks';
import { WalkingPhone } from '@test/WalkingPhone';

const HEIGHT_CM = 165;
// Each takes 500 s.
const FIRST_HALF = createPath([0, 0], [0, 699.9]);
const SECOND_HALF = createPath([0, 700], [0, 1399.9]);

async function startWalk(phone = new WalkingPhone(), route: ReturnType<typeof buildRoute> | null = null) {
  await phone.signIn();
  await phone.recorder.start(route);
  return phone;
}

async function finishWalk(phone: WalkingPhone) {
  await phone.recorder.finish(HEIGHT_CM);
  const [listItem] = await phone.member.records.list(walkRecords);
  return (await phone.member.records.get(walkRecords, listItem!.id))!;
}

function createPhoneWithSteps(steps: number | null) {
  const phone = new WalkingPhone();
  jest.spyOn(phone.services.healthStore, 'readSteps').mockResolvedValue(steps);
  return phone;
}

const listActiveWalkKeys = (phone: WalkingPhone) => phone.member.storage.listKeys('activeWalk/');

describe('finishing', () => {
  it('saves the distance, duration and elevation gain', async () => {
    const phone = await startWalk();
    await phone.walkAlong(FIRST_HALF, { getElevationM: (distanceM) => Math.min(distanceM / 10, 30) });

    expect(await finishWalk(phone)).toMatchObject({
      mode: 'free',
      date: '2027-01-11',
      distanceM: expect.closeTo(695, -1),
      durationSec: 500,
      elevationGainM: 30,
    });
  });

  it('stops location updates and removes the walk in progress', async () => {
    const phone = await startWalk();
    await phone.walkAlong(FIRST_HALF);

    await finishWalk(phone);

    expect(phone.tracker.isTracking).toBe(false);
    expect(await listActiveWalkKeys(phone)).toEqual([]);
  });

  it('keeps the walk in progress when its record cannot be written', async () => {
    const phone = await startWalk();
    await phone.walkAlong(FIRST_HALF);
    jest.spyOn(phone.files, 'writeText').mockRejectedValueOnce(new Error('disk full'));

    await expect(phone.recorder.finish(HEIGHT_CM)).rejects.toThrow('disk full');

    expect((await finishWalk(phone)).durationSec).toBe(500);
  });

  it("takes the health store's steps", async () => {
    const phone = await startWalk(createPhoneWithSteps(950));
    await phone.walkAlong(FIRST_HALF);

    expect(await finishWalk(phone)).toMatchObject({ steps: 950, areStepsEstimated: false });
  });

  it.each([null, 0])('estimates steps when the health store returns %s', async (steps) => {
    const phone = await startWalk(createPhoneWithSteps(steps));
    await phone.walkAlong(FIRST_HALF);

    expect(await finishWalk(phone)).toMatchObject({
      steps: expect.closeTo(1020, -1.5),
      areStepsEstimated: true,
    });
  });
});

it('counts neither the time nor the distance of a pause', async () => {
  const phone = await startWalk();
  await phone.walkAlong(FIRST_HALF);
  await phone.recorder.pause();
  await phone.walkAlong(createPath([0, 700], [30, 700]));
  await phone.recorder.resume();
  await phone.walkAlong(createPath([30, 700], [30, 0.1]));

  expect(await finishWalk(phone)).toMatchObject({ distanceM: expect.closeTo(1390, -1.3), durationSec: 1000 });
});

it('stores nothing of a discarded walk', async () => {
  const phone = await startWalk();
  await phone.walkAlong(FIRST_HALF);

  await phone.recorder.discard();

  expect([await listActiveWalkKeys(phone), await phone.member.records.list(walkRecords)]).toEqual([[], []]);
});

it('plays one haptic when she leaves the route', async () => {
  const phone = await startWalk(new WalkingPhone(), buildRoute());
  await phone.walkAlong(createPath([0, 0], [0, 100]));

  await phone.walkAlong(createPath([0, 100], [-60, 100]));
  await phone.walkAlong(createPath([-60, 100], [-200, 100]));

  expect(phone.listCalls('haptics.play')).toEqual(['warning']);
});

describe('termination mid-walk', () => {
  it('restores the track and the route progress, and restarts location updates', async () => {
    const route = buildRoute({ points: createPath([0, 0], [0, 400], [0, 0]) });
    const phone = await startWalk(new WalkingPhone(), route);
    await phone.walkAlong(createPath([0, 0], [0, 400], [0, 200]));
    const expectedTrack = getTrack(phone.recorder.walk$.value!);
    phone.tracker.isTracking = false;

    await phone.restart();
    await phone.recorder.restore();

    const walk = phone.recorder.walk$.value!;
    expect([getTrack(walk), walk.progress?.nextIndex, phone.tracker.isTracking]).toEqual([
      expectedTrack,
      2,
      true,
    ]);
  });

  it('records fixes that start the process without a UI', async () => {
    const phone = await startWalk();
    await phone.walkAlong(FIRST_HALF);

    await phone.restartWithoutUi();
    await phone.walkAlong(SECOND_HALF);

    await phone.restart();
    expect((await finishWalk(phone)).distanceM).toBeGreaterThan(1385);
  });

  it('leaves a long interruption out of the duration, also after a second restart', async () => {
    const phone = await startWalk();
    await phone.walkAlong(FIRST_HALF);
    phone.advanceClock(5 * 3600);
    await phone.restart();
    await phone.recorder.restore();
    await phone.restart();

    expect((await finishWalk(phone)).durationSec).toBeCloseTo(500, -1);
  });

  it('stays paused', async () => {
    const phone = await startWalk();
    await phone.recorder.pause();

    await phone.restart();
    await phone.recorder.restore();

    expect([phone.recorder.walk$.value?.session.resumedAtMs, phone.tracker.isTracking]).toEqual([
      null,
      false,
    ]);
  });
});

describe('sign-out mid-walk', () => {
  it('stops location updates', async () => {
    const phone = await startWalk();

    await phone.sessions.signOut();

    expect(phone.tracker.isTracking).toBe(false);
  });

  it('shows the next member no walk', async () => {
    const phone = await startWalk();
    await phone.sessions.signOut();
    await phone.signIn('other-member');

    await phone.walkAlong(FIRST_HALF);

    expect(phone.recorder.walk$.value).toBeNull();
  });
});
