import { fireEvent, screen } from '@testing-library/react-native';

import { servePlan } from '@test/factories/plan';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { DaysSection } from './DaysSection';

it('opens the Paywall for day 4 of a free member who has not reached it', async () => {
  const phone = new TestPhone();
  servePlan(phone.server);
  const { navigationActions } = await renderScreen(DaysSection, { phone });
  fireEvent.press(await screen.findByRole('button', { name: 'Day 4, needs Premium' }));
  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('offers Retry when the plan cannot be loaded', async () => {
  const phone = new TestPhone();
  phone.server.respond('GET /plan', new FakeError(503, 'unavailable'));
  await renderScreen(DaysSection, { phone });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
