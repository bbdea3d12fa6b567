import { fireEvent, screen, within } from '@testing-library/react-native';

import type { FoodRecord } from '@/api/generated';
import { foodRecords } from '@/sync/areas/food';
import { workoutRecords } from '@/sync/areas/workouts';
import { buildProfile } from '@test/factories/account';
import { buildEntry } from '@test/factories/food';
import { buildWorkout } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { CalorieCard } from './components/CalorieCard';
import { FoodScreen } from './FoodScreen';

async function createPhone(...entries: FoodRecord[]) {
  const phone = new TestPhone();
  await (await phone.signIn()).records.save(foodRecords, ...entries);
  return phone;
}

const getSummary = () => screen.getByTestId('day-summary');

it('shows each day against the target that applied on that day', async () => {
  const phone = await createPhone();
  phone.now = new Date(2027, 0, 12, 9);
  const targets = buildProfile().targetHistory[0]!;
  const targetHistory = [
    { ...targets, effectiveDate: '2027-01-11', kcalTarget: 1900 },
    { ...targets, effectiveDate: '2027-01-12', kcalTarget: 1500 },
  ];
  phone.server.respond('GET /me/profile', buildProfile({ kcalTarget: 1500, targetHistory }));
  await renderScreen(FoodScreen, { phone });
  expect(getSummary()).toHaveTextContent(/of 1,500 kcal/);

  fireEvent.press(screen.getByLabelText('Monday 11 January'));

  expect(await screen.findByText(/of 1,900 kcal/)).toBeOnTheScreen();
});

it('counts a snack added to yesterday after midnight under yesterday, in the diary and the chart', async () => {
  const phone = await createPhone(buildEntry({ date: '2027-01-09', meal: 'snack', kcal: 90 }));
  phone.now = new Date(2027, 0, 11, 0, 30);
  await renderScreen(FoodScreen, { phone });

  fireEvent.press(screen.getByLabelText('Sunday 10 January'));
  fireEvent.press(await screen.findByText('Same as the day before'));

  await screen.findByText('Porridge added to snacks');
  expect(getSummary()).toHaveTextContent(/^90 of/);
  expect(screen.getByLabelText(/Sunday 90 kcal, Monday 0 kcal$/)).toBeOnTheScreen();
});

it("repeats yesterday's meal in one tap, without its photo", async () => {
  const phone = await createPhone(
    buildEntry({ date: '2027-01-10', source: 'photo', mediaId: 'photo', aiConfidence: 0.9 }),
    buildEntry({ date: '2027-01-10', name: 'Latte', at: '2027-01-11T08:01:00.000Z' }),
  );
  await renderScreen(FoodScreen, { phone });

  fireEvent.press(screen.getByText('Same as yesterday'));

  await screen.findByText('2 foods added to breakfast');
  expect(
    await phone.member.records.list(foodRecords, { from: '2027-01-11', to: '2027-01-11' }),
  ).toMatchObject([
    { name: 'Porridge', source: 'manual', mediaId: null, aiConfidence: null },
    { name: 'Latte' },
  ]);
});

it('saves a new weight, meal and day of an entry', async () => {
  const phone = await createPhone(buildEntry());
  await renderScreen(FoodScreen, { phone });

  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.changeText(screen.getByLabelText('Weight in grams'), '300');
  fireEvent.press(within(screen.getByLabelText('Which meal?')).getByText('Dinner'));
  fireEvent.press(screen.getByLabelText('Decrease Day'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Same as yesterday');
  expect(await phone.member.records.list(foodRecords)).toMatchObject([
    { grams: 300, kcal: 225, proteinG: 7.5, meal: 'dinner', date: '2027-01-10' },
  ]);
});

it('says to which day an entry has moved', async () => {
  await renderScreen(FoodScreen, { phone: await createPhone(buildEntry()) });

  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.press(screen.getByLabelText('Decrease Day'));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Porridge moved to Sunday 10 January')).toBeOnTheScreen();
});

it.each(['Decrease Day', 'Increase How many'])(
  'asks before discarding a change made with %s',
  async (label) => {
    await renderScreen(FoodScreen, { phone: await createPhone(buildEntry({ grams: null })) });
    fireEvent.press(screen.getByText('Porridge'));
    fireEvent.press(screen.getByLabelText(label));

    fireEvent.press(screen.getByLabelText('Close'));

    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  },
);

it('opens the recipe of an entry', async () => {
  const phone = await createPhone(buildEntry({ source: 'recipe', recipeId: 'porridge' }));
  const { navigationActions } = await renderScreen(FoodScreen, { phone });

  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.press(screen.getByText('View recipe'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Recipe', params: { recipeId: 'porridge' } } },
  ]);
});

it('shows exercise calories without adding them to the target', async () => {
  const phone = await createPhone();
  await phone.member.records.save(workoutRecords, buildWorkout({ kcalBurned: 80 }));

  await renderScreen(FoodScreen, { phone });

  expect(getSummary()).toHaveTextContent(/of 1,953 kcal1,953 left.*Workouts burned about 80 kcal/);
});

it("leaves today's unfinished total out of the weekly average", async () => {
  const phone = await createPhone(buildEntry({ date: '2027-01-10', kcal: 1800 }), buildEntry({ kcal: 200 }));

  await renderScreen(FoodScreen, { phone });

  expect(screen.getByText('1,800 kcal a day on average')).toBeOnTheScreen();
});

it('corrects the calories of an entry and keeps its weight', async () => {
  await renderScreen(FoodScreen, { phone: await createPhone(buildEntry()) });

  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.press(screen.getByText('Edit details'));
  fireEvent.changeText(screen.getByDisplayValue('150'), '180');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByLabelText('Porridge, 200 g, 180 kcal')).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
  await renderScreen(FoodScreen, { phone: await createPhone(buildEntry()) });
  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.press(screen.getByText('Delete'));
  await screen.findByText('Porridge removed');
  expect(getSummary()).toHaveTextContent(/^0 of/);

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('Porridge')).toBeOnTheScreen();
});

it("shows only today's calories and macros on the Today card", async () => {
  const phone = await createPhone(buildEntry(), buildEntry(), buildEntry({ date: '2027-01-10' }));

  await renderScreen(CalorieCard, { phone });

  expect(screen.getByTestId('calorie-card')).toHaveTextContent(/^300of 1,953 kcalProtein10 \/ 122 g/);
});
