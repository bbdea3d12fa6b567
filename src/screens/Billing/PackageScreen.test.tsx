import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { workoutRecords } from '@/sync/areas/workouts';
import { createBillingPhone, PREMIUM } from '@test/billingPhone';
import { buildEntitlement, buildPackageDetail } from '@test/factories/billing';
import { buildWorkout } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';

import { AdminPackageEditorScreen } from './admin/AdminPackageEditorScreen';
import { AdminPackagesScreen } from './admin/AdminPackagesScreen';
import { PackageScreen } from './PackageScreen';
import { PackagesSection } from './PackagesSection';

function setUp(detail = buildPackageDetail()) {
  const billing = createBillingPhone();
  billing.server.respond('GET /packages/abs', detail);
  billing.server.respond('PUT /admin/packages/abs', detail);
  for (const route of ['GET /packages', 'GET /admin/packages'])
    billing.server.respond(route, { items: [detail], nextCursor: null });
  return { ...billing, params: { packageId: 'abs' } };
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

describe('PackagesSection', () => {
  it.each([
    ['£2.99 with 150 points', buildEntitlement()],
    ['Included with Premium', PREMIUM],
    ['Yours', { ...PREMIUM, ownedPackageIds: ['abs'] }],
  ])('labels a package "%s"', async (expectedLabel, entitlement) => {
    const { phone, server } = setUp();
    server.respond('GET /me/entitlement', entitlement);

    await renderScreen(PackagesSection, { phone });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('PackageScreen', () => {
  it('starts the first workout that she has not completed', async () => {
    const options = setUp();
    options.server.respond('GET /me/entitlement', PREMIUM);
    const { records } = await options.phone.signIn();
    await records.save(workoutRecords, buildWorkout({ videoId: 'first', completed: true }));
    const { navigationActions } = await renderScreen(PackageScreen, options);

    await pressButton('Start: Second');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Workout', params: { videoId: 'second' } } },
    ]);
  });

  it('offers more points instead of Redeem when she has too few', async () => {
    await renderScreen(PackageScreen, setUp(buildPackageDetail({ availablePoints: 149 })));
    await pressButton('Get this package');

    fireEvent.press(await screen.findByText('You have 149 of the 150 points needed'));

    expect(screen.getByRole('button', { name: 'Get points' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Redeem/ })).toBeNull();
  });
});

describe('AdminPackagesScreen', () => {
  it('marks an unpublished package', async () => {
    await renderScreen(AdminPackagesScreen, setUp(buildPackageDetail({ isPublished: false })));

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });
});

describe('AdminPackageEditorScreen', () => {
  it('saves the workouts in their edited order', async () => {
    const { listRequests, ...options } = setUp();
    await renderScreen(AdminPackageEditorScreen, options);

    await pressButton('Move Second up');
    await pressButton('Save');

    await waitFor(() =>
      expect(listRequests('PUT', '/admin/packages/abs')[0]?.body).toMatchObject({
        videoIds: ['second', 'first'],
      }),
    );
  });

  it('names what a new package lacks', async () => {
    await renderScreen(AdminPackageEditorScreen, { ...setUp(), params: {} });

    await pressButton('Save');

    expect(await screen.findByText('Give the package a title of up to 60 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose between 1 and 40 workouts.')).toBeOnTheScreen();
  });
});
