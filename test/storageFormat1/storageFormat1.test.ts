/**
 * The JSON files beside this test are the storage of a phone, as version 1.0.0 wrote it. Never edit or
 * regenerate them: a change that fails here needs a migration. Images and videos hold placeholder text.
 */
import { communityApi } from '@/api/community';
import { api } from '@/api/generated';
import { getVideoDownloads, savedVideos } from '@/screens/Library/VideoDownloads';
import { workoutProgress } from '@/store/workoutProgress';
import { selectProfile } from '@/sync/areas/profile';
import { stepsRecords } from '@/sync/areas/trackers';
import { walkRecords } from '@/sync/areas/walks';
import { getMealPhotoPath, mealPhotos } from '@/sync/mealPhotos';
import { selectUnsyncedCount } from '@/sync/recordSelectors';
import { recordTypes } from '@/sync/registry';
import { hasRequestedHealthAccess } from '@/trackers/healthAccess';
import { exportPendingSamples } from '@/trackers/healthExport';
import { getStepCounter } from '@/trackers/StepCounter';
import { draftValue, getPhotoPath } from '@/utils/community/postDraft';
import { getWalkRecorder } from '@/walks/WalkRecorder';

import { buildProfile, MEMBER_ID } from '../factories/account';
import { buildPost, listRequestBodies } from '../factories/community';
import { buildAnalysedItem } from '../factories/food';
import { TestPhone } from '../TestPhone';
import { listHealthSamples } from '../trackerPhone';
import asyncStorage from './asyncStorage.json';
import files from './files.json';
import keychain from './keychain.json';

const SAVED_AT = new Date('2027-01-11T09:04:00Z');

/** Each type has a synced and a pending record. Food also has a rejected one, and water two more pending. */
const EXPECTED_COUNTS = [
  { typeName: 'workout', liveCount: 2, pendingCount: 1 },
  { typeName: 'plan_day', liveCount: 2, pendingCount: 1 },
  { typeName: 'food', liveCount: 3, pendingCount: 1 },
  { typeName: 'my_food', liveCount: 2, pendingCount: 1 },
  { typeName: 'water', liveCount: 3, pendingCount: 3 },
  { typeName: 'weight', liveCount: 2, pendingCount: 1 },
  { typeName: 'fast', liveCount: 2, pendingCount: 1 },
  { typeName: 'steps', liveCount: 2, pendingCount: 1 },
  { typeName: 'route', liveCount: 2, pendingCount: 1 },
  { typeName: 'walk', liveCount: 2, pendingCount: 1 },
];

async function openReleasedPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.now = SAVED_AT;
  await phone.storage.write(Object.entries(asyncStorage));
  for (const [path, content] of Object.entries(files))
    await phone.files.writeText(path, typeof content === 'string' ? content : JSON.stringify(content));
  await phone.services.secureStorage.write('session', JSON.stringify(keychain.session));
  await phone.sessions.restore();
  return phone;
}

async function syncReleasedPhone(): Promise<TestPhone> {
  const phone = await openReleasedPhone();
  phone.server.respond('POST /media', {});
  phone.server.respond('POST /food/analyse', { items: [buildAnalysedItem()], suggestions: [] });
  phone.server.respond('POST /posts', buildPost({ id: 'queued' }));
  phone.server.respond('POST /billing/events', {});
  phone.server.respond('PATCH /me/profile', buildProfile({ unitSystem: 'imperial' }));
  await phone.member.outbox.flush();
  return phone;
}

describe('opening', () => {
  it('restores the session', async () => {
    const { member } = await openReleasedPhone();
    expect(member.userId).toBe(MEMBER_ID);
  });

  it.each(EXPECTED_COUNTS)('lists $liveCount $typeName records', async ({ typeName, liveCount }) => {
    const { member } = await openReleasedPhone();
    const type = recordTypes.find(({ name }) => name === typeName)!;
    expect(await member.records.list(type)).toHaveLength(liveCount);
  });

  it('reads the track of a walk from its file', async () => {
    const { member } = await openReleasedPhone();
    const walk = await member.records.get(walkRecords, '44444444-0000-4000-8000-000000000001');
    expect(walk?.track[0]).toEqual({ lat: 51.45, lng: -0.97, ele: 50, t: 1799568000000 });
  });

  it('continues the walk in progress', async () => {
    const recorder = getWalkRecorder((await openReleasedPhone()).member);
    await recorder.restore();
    expect(recorder.walk$.value).toMatchObject({
      session: { route: { name: 'Park loop' }, resumedAtMs: 1799658000000 },
      statistics: { pointCount: 53 },
    });
  });

  it('shows the cached profile with its queued change', async () => {
    const { member } = await openReleasedPhone();
    expect(selectProfile(member.store.getState())).toMatchObject({ goal: 'core', unitSystem: 'imperial' });
  });

  it('shows the cached plan', async () => {
    const { member } = await openReleasedPhone();
    const plan = api.endpoints.getPlan.select()(member.store.getState() as never).data;
    expect(plan?.days.map(({ state }) => state)).toEqual(['done', 'available', 'locked']);
  });

  it('shows the cached feed', async () => {
    const { member } = await openReleasedPhone();
    const selectFeed = communityApi.endpoints.feedPages.select({ scope: 'everyone' });
    expect(selectFeed(member.store.getState() as never).data?.pages[0]?.items).toMatchObject([
      { text: 'Day one done' },
    ]);
  });

  it('keeps the meal photos that await review', async () => {
    const { member } = await openReleasedPhone();
    const photos = member.values.get(mealPhotos);
    const contents = await Promise.all(photos.map(({ id }) => member.files.readText(getMealPhotoPath(id))));
    expect(contents).toEqual(['analysed meal photo', 'queued meal photo']);
  });

  it('keeps the post draft with its photo', async () => {
    const { member } = await openReleasedPhone();
    const { text, photo } = member.values.get(draftValue);
    expect([text, await member.files.readText(getPhotoPath(photo!.id))]).toEqual([
      'Draft post',
      'draft post photo',
    ]);
  });

  it('keeps the position of an unfinished workout', async () => {
    const { member } = await openReleasedPhone();
    expect(member.values.get(workoutProgress)).toMatchObject([{ videoId: 'video-2', positionSec: 95 }]);
  });

  it('opens the downloaded video', async () => {
    const { member } = await openReleasedPhone();
    const [savedVideo] = member.values.get(savedVideos);
    const download = await getVideoDownloads(member).open(savedVideo!.id);
    expect(download?.uri).toBe(`file:///members/${MEMBER_ID}/videos/video-2/video.mp4`);
  });

  it('remembers that health access was requested', async () => {
    const { member } = await openReleasedPhone();
    expect(member.values.get(hasRequestedHealthAccess)).toBe(true);
  });

  it.each([
    ['isWorkoutMuted', true],
    ['levelChangedAtMs', 1799136000000],
    ['liveSessionReminder', true],
    ['onboardingProgress', { answers: { displayName: 'Member', unitSystem: 'metric' }, step: 'goal' }],
    ['questionDraft', { id: '77777777-0000-4000-8000-000000000001', text: 'Draft question' }],
  ])('loads the stored value %s', async (name, expectedValue) => {
    const { member } = await openReleasedPhone();
    expect(member.values.get<unknown>({ name, defaultValue: null })).toEqual(expectedValue);
  });

  it('counts steps in the existing record of this installation', async () => {
    const { member, services } = await openReleasedPhone();
    const range = { from: '2027-01-11', to: '2027-01-11' };
    const [existingRecord] = await member.records.list(stepsRecords, range);
    jest.spyOn(services.healthStore, 'readSteps').mockResolvedValue(9000);
    await getStepCounter(member).refresh();
    expect(await member.records.list(stepsRecords, range)).toMatchObject([
      { id: existingRecord!.id, steps: 9000 },
    ]);
  });

  it('writes only the sample that the health store still lacks', async () => {
    const phone = await openReleasedPhone();
    await phone.services.healthStore.requestAccess();
    await exportPendingSamples(phone.member);
    expect(await listHealthSamples(phone)).toMatchObject([{ kind: 'water', ml: 500 }]);
  });
});

describe('the first sync', () => {
  it.each(EXPECTED_COUNTS)('pushes $pendingCount $typeName records', async ({ typeName, pendingCount }) => {
    const phone = await syncReleasedPhone();
    const [firstBatch] = listRequestBodies(phone, 'PUT', new RegExp(`^/sync/${typeName}$`));
    expect(firstBatch).toHaveProperty('records.length', pendingCount);
  });

  it('pushes the pending deletion', async () => {
    const { server } = await syncReleasedPhone();
    expect(server.listRecords(MEMBER_ID, 'water')).toContainEqual(
      expect.objectContaining({ id: 'bbbbbbbb-0000-4000-8000-000000000003', isDeleted: true }),
    );
  });

  it('pulls from the saved cursor', async () => {
    const { server } = await syncReleasedPhone();
    const pull = server.requests.find(({ method, path }) => method === 'GET' && path === '/sync/route');
    expect(pull?.params).toEqual({ cursor: '10' });
  });

  it.each([
    ['PATCH', /^\/me\/profile$/, { unitSystem: 'imperial' }],
    ['POST', /^\/billing\/events$/, { token: 'signed-event' }],
    ['POST', /^\/food\/analyse$/, { mediaId: expect.any(String) }],
    ['POST', /^\/posts$/, { text: 'Queued post', attachment: { type: 'workout' } }],
  ])('sends the queued %s %s', async (method, pathPattern, expectedBody) => {
    expect(listRequestBodies(await syncReleasedPhone(), method, pathPattern)).toMatchObject([expectedBody]);
  });

  it('uploads the queued images', async () => {
    const forms = listRequestBodies(await syncReleasedPhone(), 'POST', /^\/media$/) as FormData[];
    expect(forms.map((form) => form.get('purpose'))).toEqual(['meal', 'share', 'post']);
  });

  it('leaves nothing pending', async () => {
    const { member } = await syncReleasedPhone();
    expect(selectUnsyncedCount(member.store.getState(), 'pending')).toBe(0);
  });

  it('keeps the rejected record and the rejected job', async () => {
    const { member } = await syncReleasedPhone();
    expect(selectUnsyncedCount(member.store.getState(), 'rejected')).toBe(2);
  });
});
