import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { StreakBadge } from '@/screens/Plan/components/StreakBadge';
import { buildPointsSummary } from '@test/factories/billing';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { useMidnightRefresh } from './useMidnightRefresh';

function RefreshedStreak() {
  useMidnightRefresh();
  return <StreakBadge />;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('removes a streak that ends at midnight while the app is open', async () => {
  const phone = new TestPhone();
  phone.server.respond('GET /points', buildPointsSummary({ streakDays: 3 }));
  await renderScreen(RefreshedStreak, { phone });
  await screen.findByText('3-day streak');

  phone.server.respond('GET /points', buildPointsSummary({ streakDays: 0 }));
  phone.now = addDays(phone.now, 1);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText('3-day streak')).toBeNull();
});
