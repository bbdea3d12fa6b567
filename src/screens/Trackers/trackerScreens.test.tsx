import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProfileGroups } from '@/screens/Settings/components/ProfileGroups';
import type { DateTimeInputProps } from '@/services/DateTimeInput';
import { fastRecords, stepsRecords, waterRecords, weightRecords } from '@/sync/areas/trackers';
import { workoutRecords } from '@/sync/areas/workouts';
import { getStepCounter } from '@/trackers/StepCounter';
import { buildPointsSummary } from '@test/factories/billing';
import { buildWorkout } from '@test/factories/plan';
import { buildFast, buildWeight } from '@test/factories/trackers';
import { buildWater } from '@test/factories/water';
import { renderScreen } from '@test/renderScreen';
import { setTimeZone } from '@test/timeZone';
import { createTrackerPhone } from '@test/trackerPhone';

import { TrackerCards } from './components/TrackerCards';
import { TrackerSettingsGroup } from './components/TrackerSettingsGroup';
import { FastHistoryScreen } from './FastHistoryScreen';
import { FastingScreen } from './FastingScreen';
import { ProgressScreen } from './ProgressScreen';
import { StepsScreen } from './StepsScreen';
import { WaterScreen } from './WaterScreen';
import { WeightHistoryScreen } from './WeightHistoryScreen';

async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

describe('water', () => {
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

  it('refuses litres typed as millilitres, and accepts the corrected amount', async () => {
    await renderScreen(WaterScreen);
    await pressLabel('Add another amount');

    fireEvent.changeText(screen.getByLabelText(/^Amount/), '1,5');
    await pressText('Add water');
    expect(await screen.findByText('Enter an amount between 10 ml and 5 L.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText(/^Amount/), '1500');
    await pressText('Add water');

    expect(await screen.findByText('500 ml to go')).toBeOnTheScreen();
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
});

describe('steps', () => {
  it('says on the card that a pedometer count is partial', async () => {
    const phone = await createTrackerPhone();
    await phone.member.records.save(stepsRecords, {
      id: 'a',
      date: '2027-01-11',
      steps: 1200,
      source: 'device',
      isPartial: true,
    });

    await renderScreen(TrackerCards, { phone });

    expect(await screen.findByTestId('steps-card')).toHaveTextContent(/1,200Partial count/);
  });

  it('links to the system settings when access is denied', async () => {
    const phone = await createTrackerPhone();
    await phone.settings.set('permissionAnswer', 'denied');
    await getStepCounter(phone.member).refresh();
    await renderScreen(StepsScreen, { phone });

    await pressText('Open settings');

    expect(phone.listCalls('pedometer.openSettings')).toHaveLength(1);
  });
});

describe('fasting', () => {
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
});

describe('progress', () => {
  const EARLIER = buildWeight(new Date(2026, 10, 20), 72);
  const LATEST = buildWeight(new Date(2027, 0, 10), 68.4);

  async function createPhoneWithWeights() {
    const phone = await createTrackerPhone();
    await phone.member.records.save(weightRecords, EARLIER, buildWeight(new Date(2026, 11, 20), 70), LATEST);
    return phone;
  }

  it('shows the change over the chosen period', async () => {
    await renderScreen(ProgressScreen, { phone: await createPhoneWithWeights() });
    expect(await screen.findByLabelText(/^Weight from 70 kg to 68.4 kg/)).toBeOnTheScreen();

    await pressText('3 months');

    expect(await screen.findByText('−3.6 kg')).toBeOnTheScreen();
  });

  it('shares her latest entry', async () => {
    const { navigationActions } = await renderScreen(ProgressScreen, {
      phone: await createPhoneWithWeights(),
    });

    await pressText('Share progress');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Compose', params: { attachment: { type: 'weight', refId: LATEST.id } } } },
    ]);
  });

  it("charts each week's minutes, and shows her streak", async () => {
    const phone = await createTrackerPhone();
    phone.server.respond('GET /points', buildPointsSummary({ streakDays: 9 }));
    await phone.member.records.save(workoutRecords, buildWorkout());
    await renderScreen(ProgressScreen, { phone });

    fireEvent.press(await screen.findByRole('radio', { name: 'Minutes' }));

    expect(await screen.findByLabelText(/Week of 4 January: 0, Week of 11 January: 10$/)).toBeOnTheScreen();
    expect(await screen.findByText('9')).toBeOnTheScreen();
  });

  it('lists each weigh-in with its change', async () => {
    await renderScreen(WeightHistoryScreen, { phone: await createPhoneWithWeights() });

    expect(await screen.findByText('−1.6 kg')).toBeOnTheScreen();
  });
});

describe('settings', () => {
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
});
