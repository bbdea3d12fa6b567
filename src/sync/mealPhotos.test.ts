import { AxiosError } from 'axios';

import { createReviewItem } from '@/utils/food/reviewItem';
import { buildAnalysedItem, buildEntry } from '@test/factories/food';
import { FakeError } from '@test/FakeServer';
import { TestPhone } from '@test/TestPhone';

import {
  addMealPhoto,
  completeMealPhoto,
  discardMealPhoto,
  mealPhotos,
  retryMealPhoto,
  updateMealPhoto,
} from './mealPhotos';

const LUNCH = { date: '2027-01-11', meal: 'lunch' } as const;
const PASTA_ANALYSIS = { items: [buildAnalysedItem()], suggestions: [] };

let phone: TestPhone;
let photoId: string;

const getPhoto = () => phone.member.values.get(mealPhotos)[0]!;
const hasPhotoFile = () => [...phone.files.textByPath.keys()].some((path) => path.includes(photoId));
const countRequests = (path: string) =>
  phone.server.requests.filter((request) => request.path === path).length;

beforeEach(async () => {
  phone = new TestPhone();
  phone.server.respond('POST /media', {});
  phone.server.respond('POST /food/analyse', PASTA_ANALYSIS);
  photoId = await addMealPhoto(await phone.signIn(), 'file:///capture.jpg', LUNCH);
});

it('analyses a photo taken offline after a restart, under its capture date and meal', async () => {
  await phone.setOnline(false);
  await phone.member.outbox.flush();
  expect(getPhoto().status).toBe('pending');

  phone.now = new Date(2027, 0, 13, 19);
  await phone.restart();
  await phone.setOnline(true);
  await phone.member.outbox.flush();

  expect(getPhoto()).toMatchObject({
    ...LUNCH,
    status: 'analysed',
    items: [{ amount: { gramsText: '300' } }],
  });
});

it.each([
  ['POST /media', new FakeError(422, 'image_invalid'), 'refused'],
  ['POST /media', new FakeError(413, 'body_too_large'), 'refused'],
  ['POST /media', new FakeError(503, 'service_unavailable'), 'pending'],
  ['POST /food/analyse', new FakeError(503, 'analysis_timeout'), 'timeout'],
  ['POST /food/analyse', new FakeError(503, 'analyser_unavailable'), 'unavailable'],
])('keeps the photo when %s answers %j', async (route, error, expectedStatus) => {
  phone.server.respond(route, error);

  await phone.member.outbox.flush();

  expect([getPhoto().status, hasPhotoFile()]).toEqual([expectedStatus, true]);
});

it('analyses again on retry after the request timed out', async () => {
  phone.server.respond('POST /food/analyse', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
  await phone.member.outbox.flush();
  expect(getPhoto().status).toBe('timeout');

  phone.server.respond('POST /food/analyse', PASTA_ANALYSIS);
  await retryMealPhoto(phone.member, photoId);
  await phone.member.outbox.flush();

  expect(getPhoto().status).toBe('analysed');
});

it('keeps the foods that she added before the analysis arrived', async () => {
  const items = [createReviewItem({ item: buildEntry(), confidence: null })];
  await updateMealPhoto(phone.member, photoId, () => ({ items }));

  await phone.member.outbox.flush();

  expect(getPhoto().items).toEqual(items);
});

it('uploads a photo that was logged while queued, without analysis, before removing its file', async () => {
  await completeMealPhoto(phone.member, getPhoto());
  expect(hasPhotoFile()).toBe(true);

  await phone.member.outbox.flush();

  expect([countRequests('/media'), countRequests('/food/analyse'), hasPhotoFile()]).toEqual([1, 0, false]);
});

it.each([
  [1, 1],
  [40, 2],
])('after a review %i days later, has uploaded the photo %i times', async (dayCount, expectedUploadCount) => {
  await phone.member.outbox.flush();
  phone.now = new Date(2027, 0, 11 + dayCount);

  await completeMealPhoto(phone.member, getPhoto());
  await phone.member.outbox.flush();

  expect([countRequests('/media'), hasPhotoFile()]).toEqual([expectedUploadCount, false]);
});

it('never uploads a photo that is discarded while queued', async () => {
  await discardMealPhoto(phone.member, photoId);

  await phone.member.outbox.flush();

  expect([countRequests('/media'), hasPhotoFile(), getPhoto()]).toEqual([0, false, undefined]);
});

it('completes a job that was interrupted after it removed the uploaded photo', async () => {
  await completeMealPhoto(phone.member, getPhoto());
  jest.spyOn(phone.member.jobs, 'complete').mockResolvedValueOnce();
  await phone.member.outbox.flush();

  await phone.restart();
  await phone.member.outbox.flush();

  expect(phone.member.jobs.list()).toEqual([]);
});
