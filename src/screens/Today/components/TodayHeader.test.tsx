import { screen } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/account';
import { buildPointsSummary } from '@test/factories/billing';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { TodayHeader } from './TodayHeader';

it.each([
  ['Test Member', 'Morning, Test'],
  ['Long-Hyphenated-Name Member', 'Good morning'],
])('greets %s with "%s"', async (displayName, expectedGreeting) => {
  const phone = new TestPhone();
  phone.server.respond('GET /me/profile', buildProfile({ displayName }));
  phone.server.respond('GET /points', buildPointsSummary());

  await renderScreen(TodayHeader, { phone });

  expect(await screen.findByText(expectedGreeting)).toBeOnTheScreen();
});
