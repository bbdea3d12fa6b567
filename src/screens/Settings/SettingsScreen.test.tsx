import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { logWeight } from '@/trackers/weights';
import { buildUser } from '@test/factories/account';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';
import { WalkingPhone } from '@test/WalkingPhone';

import { SignOutRow } from './components/SignOutRow';
import { SettingsScreen } from './SettingsScreen';

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

async function renderOfflineSettings() {
  const { phone } = await renderScreen(SettingsScreen);
  await act(() => phone.setOnline(false));
  return phone;
}

it('shows a calorie target that was changed offline', async () => {
  await renderOfflineSettings();

  await pressText('Daily calories');
  fireEvent.changeText(screen.getByLabelText('Daily calories'), '1,500');
  await pressText('Save');

  expect(screen.getByText('1,500 kcal')).toBeOnTheScreen();
});

it('keeps a typed answer when she closes its sheet and then keeps editing', async () => {
  await renderOfflineSettings();
  await pressText('Daily calories');
  fireEvent.changeText(screen.getByLabelText('Daily calories'), '1500');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pressText('Keep editing');

  expect(screen.getByLabelText('Daily calories')).toHaveDisplayValue('1500');
});

it('warns about unsynced changes before signing out', async () => {
  await renderOfflineSettings();

  await pressText('Low impact');
  await pressText('Sign out');

  expect(screen.getByText(/^1 change hasn't synced yet/)).toBeOnTheScreen();
});

describe('signing out during a walk', () => {
  async function openSignOutDialog() {
    const phone = new WalkingPhone();
    await phone.signIn();
    await phone.recorder.start(null);
    await renderScreen(SignOutRow, { phone });
    await pressText('Sign out');
    return phone;
  }

  it('warns that tracking stops', async () => {
    await openSignOutDialog();

    expect(screen.getByText(/^You have a walk in progress/)).toBeOnTheScreen();
  });

  it('keeps the walk paused for her next sign-in', async () => {
    const phone = await openSignOutDialog();

    fireEvent.press(screen.getByText('Sign out anyway'));
    screen.unmount();
    await waitFor(() => expect(phone.sessions.member).toBeNull());
    await phone.signIn();
    await phone.recorder.restore();

    expect(phone.recorder.walk$.value?.session.resumedAtMs).toBeNull();
  });
});

it('says that the plan changes later while she is offline', async () => {
  await renderOfflineSettings();

  expect(screen.getByText(/rebuilt when you're back online/)).toBeOnTheScreen();
});

it('compares her target with a weight that has not synced yet', async () => {
  const phone = await renderOfflineSettings();
  await act(() => logWeight(phone.member, 66, phone.now));

  await pressText('Target weight');

  expect(await screen.findByText(/^That's 2 kg less than today/)).toBeOnTheScreen();
});

it('shows her membership', async () => {
  const phone = new TestPhone();
  phone.server.respond('GET /me/entitlement', {
    premiumActive: true,
    expiresAt: null,
    ownedPackageIds: [],
  });

  await renderScreen(SettingsScreen, { phone });

  expect(await screen.findByText('Premium')).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['member', 0],
] as const)('shows the %s role %i row for Coach tools', async (role, expectedCount) => {
  const phone = new TestPhone();
  phone.server.respond('GET /me', buildUser({ role }));
  const { store } = await phone.signIn();
  await store.dispatch(api.endpoints.getAccount.initiate());

  await renderScreen(SettingsScreen, { phone });

  await screen.findByText('member@example.com');
  expect(screen.queryAllByText('Coach tools')).toHaveLength(expectedCount);
});
