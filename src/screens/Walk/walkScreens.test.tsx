import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { routeRecords, walkRecords } from '@/sync/areas/walks';
import { getWalkName } from '@/utils/walks/walkName';
import { buildLedgerEntry } from '@test/factories/billing';
import { buildRoute, buildWalk } from '@test/factories/walks';
import { renderScreen } from '@test/renderScreen';
import { createPath, createStraightFixes } from '@test/syntheticTracks';
import { WalkingPhone } from '@test/WalkingPhone';

import { LiveWalkScreen } from './LiveWalkScreen';
import { RouteBuilderScreen } from './RouteBuilderScreen';
import { SavedRoutesScreen } from './SavedRoutesScreen';
import { WalkHistoryScreen } from './WalkHistoryScreen';
import { WalkScreen } from './WalkScreen';
import { WalkSummaryScreen } from './WalkSummaryScreen';

const pressButton = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

let phone: WalkingPhone;

beforeEach(async () => {
  phone = new WalkingPhone();
  await phone.signIn();
});

describe('WalkScreen', () => {
  it('disables walking and links to settings when location is denied', async () => {
    phone.tracker.access = 'denied';
    await renderScreen(WalkScreen, { phone });

    await pressButton('Open settings');

    expect(screen.getByRole('button', { name: 'Start walking' })).toBeDisabled();
    expect(phone.tracker.openSettings).toHaveBeenCalled();
  });

  it('totals only the last 7 days', async () => {
    const walks = ['2027-01-04', '2027-01-05', '2027-01-11'].map((date) =>
      buildWalk(undefined, { date, distanceM: 1500 }),
    );
    await phone.member.records.save(walkRecords, ...walks);

    await renderScreen(WalkScreen, { phone });

    expect(await screen.findByText('3.00 km')).toBeOnTheScreen();
  });
});

it('starts a walk from the saved routes', async () => {
  await phone.member.records.save(routeRecords, buildRoute());
  await renderScreen(SavedRoutesScreen, { phone });

  await pressButton('Start Park loop');

  expect(phone.recorder.walk$.value?.session.route?.name).toBe('Park loop');
});

it('opens a summary from the history', async () => {
  const walk = buildWalk();
  await phone.member.records.save(walkRecords, walk);
  const { navigationActions } = await renderScreen(WalkHistoryScreen, { phone });

  fireEvent.press(await screen.findByText(getWalkName(walk)));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'WalkSummary', params: { walkId: walk.id } } },
  ]);
});

it('totals each week of the history', async () => {
  const walks = ['2027-01-04', '2027-01-10', '2027-01-11'].map((date) =>
    buildWalk(undefined, { date, distanceM: 1500 }),
  );
  await phone.member.records.save(walkRecords, ...walks);

  await renderScreen(WalkHistoryScreen, { phone });

  expect(await screen.findByText('2 walks · 3.00 km')).toBeOnTheScreen();
});

describe('LiveWalkScreen', () => {
  async function renderWalkAlong(path: ReturnType<typeof createPath>, idleSec = 0) {
    await phone.recorder.start(buildRoute());
    await phone.walkAlong(path, { getElevationM: (distanceM) => distanceM * 0.04 });
    phone.advanceClock(idleSec);
    await renderScreen(LiveWalkScreen, { phone });
  }

  it('points the arrow relative to the compass heading', async () => {
    await renderWalkAlong(createPath([0, 0], [0, 100]));
    expect(screen.getByLabelText('Straight ahead')).toBeOnTheScreen();

    act(() => phone.tracker.heading$.next(90));

    expect(screen.getByLabelText('To your left')).toBeOnTheScreen();
  });

  it('shows the slope', async () => {
    await renderWalkAlong(createPath([0, 0], [0, 250]));

    expect(screen.getByText('+4%')).toBeOnTheScreen();
  });

  it('says when she is off the route', async () => {
    await renderWalkAlong(createPath([0, 0], [-80, 100]));

    expect(screen.getByText("You're off the route")).toBeOnTheScreen();
  });

  it('says when fixes have stopped arriving', async () => {
    await renderWalkAlong(createPath([0, 0], [0, 100]), 21);

    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });

  it('explains that location was revoked in mid-walk', async () => {
    phone.tracker.access = 'denied';

    await renderWalkAlong(createPath([0, 0], [0, 100]));

    expect(await screen.findByText('Walking needs your location')).toBeOnTheScreen();
  });

  it('offers only to discard a walk that has no track', async () => {
    await renderWalkAlong(createPath([0, 0], [0, 2]));

    await pressButton('Finish');
    await pressButton('Discard walk');

    expect(phone.recorder.walk$.value).toBeNull();
  });
});

describe('RouteBuilderScreen', () => {
  async function openNameSheet() {
    const walk = buildWalk();
    await phone.member.records.save(walkRecords, walk);
    await renderScreen(RouteBuilderScreen, { phone, params: { walkId: walk.id } });
    await pressButton('Save route');
  }

  it('saves the corners of a finished walk as a route', async () => {
    await openNameSheet();

    fireEvent.changeText(screen.getByLabelText('Route name'), ' To the shops ');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await phone.member.records.list(routeRecords)).toMatchObject([
        { name: 'To the shops', points: [{ ele: 50 }, { ele: 50 }] },
      ]),
    );
  });

  it('asks for a name', async () => {
    await openNameSheet();

    await pressButton('Save');

    expect(screen.getByText('Give your route a name.')).toBeOnTheScreen();
  });
});

describe('WalkSummaryScreen', () => {
  async function renderSummary(walk: ReturnType<typeof buildWalk>) {
    await phone.member.records.save(walkRecords, walk);
    return renderScreen(WalkSummaryScreen, { phone, params: { walkId: walk.id } });
  }

  it('reports a signal gap', async () => {
    const fixes = createStraightFixes(1200);

    await renderSummary(buildWalk([...fixes.slice(0, 300), ...fixes.slice(500)]));

    expect(await screen.findByText(/GPS was lost once/)).toBeOnTheScreen();
  });

  it("shows the points of a walk that is older than the ledger's first page", async () => {
    const walk = buildWalk();
    const entry = buildLedgerEntry({ reason: 'walk', refId: walk.id, delta: 5 });
    phone.server.respond('GET /points/ledger', ({ params }) => ({
      items: params.refId === walk.id ? [entry] : [],
      nextCursor: null,
    }));

    await renderSummary(walk);

    expect(await screen.findByText('+5 points')).toBeOnTheScreen();
  });

  it('explains a walk without elevations', async () => {
    await renderSummary(buildWalk(createStraightFixes(1200, { getElevationM: () => null })));

    expect(await screen.findByText(/didn't report its elevation/)).toBeOnTheScreen();
  });

  it('attaches the walk to a new post', async () => {
    const walk = buildWalk();
    const { navigationActions } = await renderSummary(walk);

    await pressButton('Post to Community');

    const params = { attachment: { type: 'walk', refId: walk.id } };
    expect(navigationActions).toMatchObject([{ payload: { name: 'Compose', params } }]);
  });
});
