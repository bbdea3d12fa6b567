import { screen } from '@testing-library/react-native';

import { stepsRecords, waterRecords } from '@/sync/areas/trackers';
import { buildWater } from '@test/factories/water';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { SyncNotice } from './SyncNotice';

it('counts what she logged offline, and not the step count', async () => {
  const phone = new TestPhone();
  const { records } = await phone.signIn();
  await phone.setOnline(false);
  await records.save(waterRecords, buildWater());
  await records.save(stepsRecords, {
    id: 'steps-1',
    date: '2027-01-11',
    steps: 900,
    source: 'device',
    isPartial: false,
  });

  await renderScreen(SyncNotice, { phone });

  expect(screen.getByText('Offline. 1 entry will sync later.')).toBeOnTheScreen();
});
