import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MealAnalysis } from '@/api/generated';
import { foodRecords } from '@/sync/areas/food';
import { addMealPhoto, mealPhotos } from '@/sync/mealPhotos';
import { buildAnalysedItem, buildEntry } from '@test/factories/food';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { PhotoFoodScreen } from './PhotoFoodScreen';
import { ReviewScreen } from './ReviewScreen';

const LASAGNE = buildAnalysedItem({ name: 'Lasagne', grams: 350, kcal: 490, confidence: 0.06 });
const BROCCOLI = buildAnalysedItem({ name: 'Broccoli', grams: 80, kcal: 30 });

let phone: TestPhone;
let photoId: string;

async function renderReview(analysis: Partial<MealAnalysis>) {
  phone = new TestPhone();
  phone.server.respond('POST /media', {});
  phone.server.respond('POST /food/analyse', { items: [], suggestions: [], ...analysis });
  photoId = await addMealPhoto(await phone.signIn(), 'file:///capture.jpg', {
    date: '2027-01-11',
    meal: 'lunch',
  });
  return renderScreen(ReviewScreen, { phone, params: { photoId } });
}

const press = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));
const typeInto = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const listEntries = () => phone.member.records.list(foodRecords);

it('saves an alternative in a large portion, and ends the review', async () => {
  await renderReview({ items: [buildAnalysedItem({ alternatives: [LASAGNE] })] });

  await press('Lasagne');
  await press('Large');
  await press('Save to lunch');

  expect(await listEntries()).toMatchObject([
    { name: 'Lasagne', grams: 490, kcal: 686, source: 'photo', mediaId: photoId, aiConfidence: 0.06 },
  ]);
  expect(phone.member.values.get(mealPhotos)).toEqual([]);
});

it('logs once when Save is pressed twice', async () => {
  await renderReview({ items: [buildAnalysedItem()] });

  await press('Save to lunch');
  await press('Save to lunch');

  expect(await listEntries()).toHaveLength(1);
});

it('saves nothing while the weight is invalid', async () => {
  await renderReview({ items: [buildAnalysedItem()] });

  await typeInto('Weight in grams', '0');
  await press('Save to lunch');

  expect(screen.getByText(/^Enter a weight above 0/)).toBeOnTheScreen();
  expect(await listEntries()).toEqual([]);
});

it("removes one of a plate's foods in one tap", async () => {
  await renderReview({ items: [buildAnalysedItem(), BROCCOLI] });

  await act(async () => fireEvent.press(screen.getByLabelText('Remove Pasta with sauce')));
  await press('Save to lunch');

  expect(await listEntries()).toMatchObject([{ name: 'Broccoli' }]);
});

it('adds another food to the review without logging it', async () => {
  const { unmount } = await renderReview({ items: [buildAnalysedItem()] });
  unmount();
  await phone.member.records.save(foodRecords, buildEntry());
  await renderScreen(PhotoFoodScreen, { phone, params: { photoId } });

  await act(async () => fireEvent.press(screen.getByLabelText('Add Porridge')));

  expect(phone.member.values.get(mealPhotos)[0]!.items).toHaveLength(2);
  expect(await listEntries()).toHaveLength(1);
});

it('offers the candidates of an unrecognised meal as suggestions', async () => {
  await renderReview({ suggestions: [LASAGNE] });
  expect(screen.getByText("Couldn't recognise this meal")).toBeOnTheScreen();

  await press('Lasagne');

  expect(screen.getByLabelText('Weight in grams')).toHaveDisplayValue('350');
});

it('keeps manual entry text across a restart', async () => {
  const { unmount } = await renderReview({});
  await typeInto('Name', 'Stew');
  await typeInto('Calories', '420');
  unmount();
  await phone.restart();
  await renderScreen(ReviewScreen, { phone, params: { photoId } });

  await press('Save to lunch');

  expect(await listEntries()).toMatchObject([{ name: 'Stew', kcal: 420, aiConfidence: null }]);
});
