import { fireEvent, screen } from '@testing-library/react-native';

import { waterRecords } from '@/sync/areas/trackers';
import { buildWater } from '@test/factories/water';
import { pressLabel, pressText } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { setTimeZone } from '@test/timeZone';
import { createTrackerPhone } from '@test/trackerPhone';

import { TrackerCards } from './components/TrackerCards';
import { WaterScreen } from './WaterScreen';

it('keeps a drink on its date after she flies from Auckland to London', async () => {
  setTimeZone('Pacific/Auckland');
  const phone = await createTrackerPhone();
  phone.now = new Date(2027, 2, 10, 8);
  const { unmount } = await renderScreen(TrackerCards, { phone });
  await pressLabel('Add 250 ml');
  await screen.findByText('Water · 0.25 of 2 L');
  unmount();

  setTimeZone('Europe/London');
  phone.now = new Date(2027, 2, 10, 12);
  await renderScreen(TrackerCards, { phone });

  expect(await screen.findByText('Water · 0.25 of 2 L')).toBeOnTheScreen();
  expect(await phone.member.records.list(waterRecords)).toMatchObject([
    { date: '2027-03-10', at: '2027-03-09T19:00:00.000Z' },
  ]);
});

async function addAmount(text: string) {
  await renderScreen(WaterScreen);
  await pressLabel('Add another amount');
  fireEvent.changeText(screen.getByLabelText(/^Amount/), text);
  await pressText('Add water');
}

it('refuses litres typed as millilitres', async () => {
  await addAmount('1,5');

  expect(await screen.findByText('Enter an amount between 10 ml and 5 L.')).toBeOnTheScreen();
});

it('accepts an amount pasted with its unit', async () => {
  await addAmount('1 500 ml');

  expect(await screen.findByText('500 ml to go')).toBeOnTheScreen();
});

it('reaches a target of 64 fl oz with four drinks of 16 fl oz', async () => {
  const phone = await createTrackerPhone({ unitSystem: 'imperial', waterTargetMl: 1893 });
  await phone.member.records.save(waterRecords, ...Array.from({ length: 3 }, () => buildWater({ ml: 473 })));
  await renderScreen(WaterScreen, { phone });

  await pressLabel('Add 16 fl oz');

  expect(await screen.findByText('Target reached')).toBeOnTheScreen();
});

it('changes her daily target', async () => {
  await renderScreen(WaterScreen, { phone: await createTrackerPhone() });

  await pressText('Daily water');
  await pressLabel(/^Increase/);
  await pressText('Save');

  expect(await screen.findByText('of 2.25 L')).toBeOnTheScreen();
});

it('restores a deleted drink with Undo', async () => {
  const phone = await createTrackerPhone();
  await phone.member.records.save(waterRecords, buildWater());
  await renderScreen(WaterScreen, { phone });

  await pressLabel(/^Delete 250 ml/);
  await screen.findByText('No water logged yet');
  await pressText('Undo');

  expect(await screen.findByText('1.75 L to go')).toBeOnTheScreen();
});
