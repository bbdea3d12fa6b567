import { screen } from '@testing-library/react-native';

import { stepsRecords } from '@/sync/areas/trackers';
import { getStepCounter } from '@/trackers/StepCounter';
import { buildSteps } from '@test/factories/trackers';
import { pressText } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { createTrackerPhone } from '@test/trackerPhone';

import { TrackerCards } from './components/TrackerCards';
import { StepsScreen } from './StepsScreen';

it('says on the card that a pedometer count is partial', async () => {
  const phone = await createTrackerPhone();
  await phone.member.records.save(
    stepsRecords,
    buildSteps('2027-01-11', 1200, { source: 'device', isPartial: true }),
  );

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

describe('with a month of steps', () => {
  beforeEach(async () => {
    const phone = await createTrackerPhone();
    await phone.member.records.save(
      stepsRecords,
      buildSteps('2026-12-20', 12_000),
      buildSteps('2027-01-10', 4000),
      buildSteps('2027-01-11', 300),
    );
    await renderScreen(StepsScreen, { phone });
  });

  it('compares today with the average of her earlier days', async () => {
    expect(await screen.findByText('Your usual day is 8,000 steps.')).toBeOnTheScreen();
  });

  it('totals the chosen period', async () => {
    await screen.findByText('4,300');

    await pressText('Last 30 days');

    expect(screen.getByText('16,300')).toBeOnTheScreen();
  });
});
