import { screen } from '@testing-library/react-native';

import type { DateTimeInputProps } from '@/services/DateTimeInput';
import { fastRecords } from '@/sync/areas/trackers';
import { buildFast } from '@test/factories/trackers';
import { pressLabel } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { createTrackerPhone } from '@test/trackerPhone';

import { FastHistoryScreen } from './FastHistoryScreen';
import { FastingScreen } from './FastingScreen';

it('rejects a start in the future', async () => {
  const phone = await createTrackerPhone();
  const DateTimeInput = jest.fn((_props: DateTimeInputProps) => null);
  phone.services.DateTimeInput = DateTimeInput;
  await phone.member.records.save(fastRecords, buildFast(new Date(2027, 0, 11, 8)));
  await renderScreen(FastingScreen, { phone });
  await pressLabel(/^Change start time/);
  await screen.findByText('When did you start?');

  DateTimeInput.mock.lastCall![0].onChange(new Date(2027, 0, 11, 10));

  expect(await screen.findByText(/^That time hasn't come yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('is not offered during pregnancy', async () => {
  await renderScreen(FastingScreen, {
    phone: await createTrackerPhone({ isPregnantOrBreastfeeding: true }),
  });

  expect(await screen.findByText("Fasting isn't for you right now")).toBeOnTheScreen();
  expect(screen.queryByText('Start fast')).toBeNull();
});

it('lists a fast that reached its target while the app was closed as completed', async () => {
  const phone = await createTrackerPhone();
  await phone.member.records.save(fastRecords, buildFast(new Date(2026, 10, 1, 20)));

  await renderScreen(FastHistoryScreen, { phone });

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('16 h 00 min')).toBeOnTheScreen();
});

describe('when a fast reaches its target on screen', () => {
  beforeEach(async () => {
    const phone = await createTrackerPhone();
    await phone.member.records.save(fastRecords, buildFast(new Date(2027, 0, 10, 17, 1)));
    await renderScreen(FastingScreen, { phone });
    await screen.findByText('End fast');

    phone.now = new Date(2027, 0, 11, 9, 1);
    await screen.findByText('Eating window', {}, { timeout: 3000 });
  });

  it('counts down the eating window', () => {
    expect(screen.getByTestId('fast-headline')).toHaveTextContent('8:00:00');
  });

  it('adds the fast to the history', async () => {
    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });
});
