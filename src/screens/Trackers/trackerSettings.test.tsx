import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProfileGroups } from '@/screens/Settings/components/ProfileGroups';
import { weightRecords } from '@/sync/areas/trackers';
import { pressLabel, pressText } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { createTrackerPhone } from '@test/trackerPhone';

import { TrackerSettingsGroup } from './components/TrackerSettingsGroup';

it('changes her weight through a weight record only, also offline', async () => {
  const { phone, member } = await renderScreen(ProfileGroups);
  await phone.setOnline(false);
  await pressText('70 kg');

  fireEvent.changeText(screen.getByDisplayValue('70'), ' 68,4 ');
  await pressText('Save');

  expect(await screen.findByText('68.4 kg')).toBeOnTheScreen();
  expect(await member.records.list(weightRecords)).toMatchObject([{ weightKg: 68.4 }]);
  expect(member.jobs.list()).toEqual([]);
});

it('saves the reminder interval to her profile', async () => {
  const { phone } = await renderScreen(TrackerSettingsGroup, { phone: await createTrackerPhone() });

  await pressText('2 hours');
  await pressText('30 minutes');

  await waitFor(() =>
    expect(phone.server.requests.map(({ body }) => body)).toContainEqual({ reminderIntervalMin: 30 }),
  );
});

it('leaves health sync off when access is refused, and links to its settings', async () => {
  const phone = await createTrackerPhone({ waterRemindersEnabled: false });
  await phone.settings.set('permissionAnswer', 'denied');
  await renderScreen(TrackerSettingsGroup, { phone });

  await pressLabel('Health sync');
  await pressText('Open settings');

  expect(screen.getByRole('switch', { name: 'Health sync' })).not.toBeChecked();
  expect(phone.listCalls('healthStore.openSettings')).toHaveLength(1);
});
