import { act, fireEvent, screen } from '@testing-library/react-native';

import { foodRecords, myFoodRecords } from '@/sync/areas/food';
import { MEMBER_ID } from '@test/factories/account';
import { buildEntry, buildFood } from '@test/factories/food';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';
import { setTimeZone } from '@test/timeZone';

import { AddFoodScreen } from './AddFoodScreen';
import { FoodScreen } from './FoodScreen';

let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone();
  phone.server.respond('GET /foods', { items: [buildFood()], nextCursor: null });
  await (await phone.signIn()).records.save(foodRecords, buildEntry({ date: '2027-01-09' }));
});

const renderAddFood = (params: object = { date: '2027-01-11', meal: 'lunch' }) =>
  renderScreen(AddFoodScreen, { phone, params });
const searchFor = (query: string) =>
  fireEvent.changeText(screen.getByLabelText('Search for a food or drink'), query);
const listTodayEntries = () =>
  phone.member.records.list(foodRecords, { from: '2027-01-11', to: '2027-01-11' });

it('logs food at 23:30 in Los Angeles under the local date, on the phone and the server', async () => {
  setTimeZone('America/Los_Angeles');
  phone.now = new Date('2027-01-11T23:30:00-08:00');
  const diary = await renderScreen(FoodScreen, { phone });
  fireEvent.press(screen.getByLabelText('Add to snacks'));
  diary.unmount();
  await renderAddFood((diary.navigationActions[0]!.payload as { params: object }).params);

  fireEvent.press(screen.getByLabelText('Add Porridge'));

  await screen.findByText('Porridge added to snacks');
  await act(() => phone.member.outbox.flush());
  const expectedEntry = { date: '2027-01-11', at: '2027-01-12T07:30:00.000Z' };
  expect(await listTodayEntries()).toMatchObject([expectedEntry]);
  expect(phone.server.listRecords(MEMBER_ID, 'food').at(-1)).toMatchObject(expectedEntry);
});

it('logs a searched food in the chosen household portion', async () => {
  await renderAddFood();

  searchFor('bananna');
  fireEvent.press(await screen.findByText('Banana'));
  fireEvent.press(screen.getByText('1 cup'));
  fireEvent.press(screen.getByText('Add to lunch'));

  await screen.findByText('1 food in lunch');
  expect(await listTodayEntries()).toMatchObject([
    { foodId: 'banana', portionLabel: '1 cup', grams: 150, kcal: 135 },
  ]);
});

it('searches her recent foods while offline, despite a typo', async () => {
  await renderAddFood();
  await act(() => phone.setOnline(false));

  searchFor('porrige');

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Porridge')).toBeOnTheScreen();
});

it('offers Retry when the search fails', async () => {
  phone.server.respond('GET /foods', new FakeError(503, 'service_unavailable'));
  await renderAddFood();
  searchFor('banana');
  const retryButton = await screen.findByText('Retry');

  phone.server.respond('GET /foods', { items: [buildFood()], nextCursor: null });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Banana')).toBeOnTheScreen();
});

it('edits one of My foods without changing the diary', async () => {
  const { id, name, grams, kcal, proteinG, carbG, fatG } = buildEntry();
  await phone.member.records.save(myFoodRecords, { id, name, grams, kcal, proteinG, carbG, fatG });
  await renderAddFood();
  fireEvent.press(screen.getByText('My foods'));
  fireEvent.press(screen.getByText('Porridge'));
  fireEvent.press(screen.getByText('Edit details'));

  fireEvent.changeText(screen.getByLabelText('Calories'), '175');
  fireEvent.press(screen.getByText('Save to My foods'));

  expect(await screen.findByText('1 serving · 200 g · 175 kcal')).toBeOnTheScreen();
  expect(await phone.member.records.list(foodRecords)).toMatchObject([{ kcal: 150 }]);
});

describe('quick entry', () => {
  beforeEach(async () => {
    await renderAddFood();
    fireEvent.press(screen.getByText('Quick entry'));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Flapjack');
    fireEvent.changeText(screen.getByLabelText('Calories'), '240');
  });

  it('is also saved to My foods with its serving size', async () => {
    fireEvent.press(screen.getByLabelText('Save to My foods'));
    fireEvent.changeText(screen.getByLabelText('Serving size (optional)'), '55');
    fireEvent.press(screen.getByText('Add to lunch'));

    await screen.findByText('Flapjack added to lunch');
    expect(await phone.member.records.list(myFoodRecords)).toMatchObject([
      { name: 'Flapjack', kcal: 240, grams: 55 },
    ]);
  });

  it('joins the end of her recent foods', async () => {
    fireEvent.press(screen.getByText('Add to lunch'));
    await screen.findByText('Flapjack added to lunch');

    const addButtons = screen.getAllByLabelText(/^Add (Porridge|Flapjack)$/);
    expect(addButtons).toEqual([
      screen.getByLabelText('Add Porridge'),
      screen.getByLabelText('Add Flapjack'),
    ]);
  });

  it('shortens a long name in the confirmation', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(200));
    fireEvent.press(screen.getByText('Add to lunch'));

    expect(await screen.findByText(/^a{48}… added to lunch$/)).toBeOnTheScreen();
  });

  it('accepts figures pasted with their units', async () => {
    fireEvent.changeText(screen.getByLabelText('Calories'), '1 240 kcal');
    fireEvent.changeText(screen.getByLabelText('Protein'), '12,5g');
    fireEvent.press(screen.getByText('Add to lunch'));

    await screen.findByText('Flapjack added to lunch');
    expect(await listTodayEntries()).toMatchObject([{ kcal: 1240, proteinG: 12.5 }]);
  });

  it('keeps her text and says so when the phone cannot save', async () => {
    jest.spyOn(phone.services.crashReporter, 'reportError').mockReturnValue();
    jest.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('disk full'));

    fireEvent.press(screen.getByText('Add to lunch'));

    expect(await screen.findAllByText(/^Couldn't save that/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flapjack');
  });

  it('asks before discarding typed text', async () => {
    fireEvent.press(screen.getByLabelText('Close'));

    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });
});
