/** Opens every route that the navigators list, with the phone's own map and pickers. */
import { CommonActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';

import { api } from '@/api/generated';
import { navigationRef } from '@/navigation/navigationRef';
import type { PlanSection, RootStackParamList } from '@/navigation/types';
import { NativeDateTimeInput } from '@/services/native/dateTimeInput';
import { createMapView } from '@/services/native/mapView';
import { addMealPhoto } from '@/sync/mealPhotos';

import { FakeError } from './FakeServer';
import { createPopulatedPhone } from './populatedPhone';
import { renderApp } from './renderScreen';
import { TestPhone } from './TestPhone';
import './FakeSocket';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true, status: 'granted' }, jest.fn(), jest.fn()],
}));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});

/** Has a required key for each route that cannot open without params. */
type ParamsByRoute = Partial<RootStackParamList> & {
  [
    Name in keyof RootStackParamList as undefined extends RootStackParamList[Name] ? never : Name
  ]: RootStackParamList[Name];
};

interface Route {
  name: string;
  params?: object;
}

const PLAN_SECTIONS: PlanSection[] = ['days', 'library', 'packages'];

let problems: string[];

function buildParams(photoId = ''): ParamsByRoute {
  return {
    AddFood: { date: '2027-01-11', meal: 'lunch' },
    AdminLiveSession: { sessionId: 'session' },
    AdminPackageEditor: { packageId: 'abs' },
    AdminRecipeEditor: { recipeId: 'porridge' },
    AdminVideoEditor: { videoId: 'video-1' },
    ChangeEmailCode: { email: 'new@example.com' },
    MemberProfile: { memberId: 'author' },
    Package: { packageId: 'abs' },
    PhotoFood: { photoId },
    Player: { videoId: 'video-1' },
    Post: { postId: 'post' },
    Recipe: { recipeId: 'porridge' },
    RestDay: { planDayId: 'day-6' },
    Review: { photoId },
    RouteBuilder: { routeId: 'route' },
    SignInCode: { email: 'member@example.com' },
    WalkSummary: { walkId: 'walk' },
    Workout: { videoId: 'video-1' },
    WorkoutSummary: { sessionId: 'workout-1' },
  };
}

async function waitForRequests({ sessions }: TestPhone): Promise<void> {
  await waitFor(
    () => expect(sessions.member?.store.dispatch(api.util.getRunningQueriesThunk()) ?? []).toEqual([]),
    {
      interval: 5,
    },
  );
  await act(async () => undefined);
}

function reportProblem(...message: unknown[]): void {
  problems.push(`${navigationRef.getCurrentRoute()?.name}: ${format(...message)}`);
}

async function launchApp(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await waitForRequests(phone);
}

function listRoutes(paramsByRoute: ParamsByRoute): Route[] {
  const { routeNames, routes } = navigationRef.getRootState()!;
  const tabs = (routes[0]?.state?.routeNames ?? []).flatMap((name): Route[] =>
    name === 'Plan' ? PLAN_SECTIONS.map((section) => ({ name, params: { section } })) : [{ name }],
  );
  const stackNames = routeNames.filter((name) => name !== 'Main');
  return [
    ...tabs,
    ...stackNames.map((name) => ({ name, params: paramsByRoute[name as keyof ParamsByRoute] })),
  ];
}

/** Opens each route on top of the previous one, because a screen such as the player can refuse to close. */
async function visitRoutes(phone: TestPhone, paramsByRoute: ParamsByRoute, inspect?: () => void) {
  await launchApp(phone);
  for (const { name, params } of listRoutes(paramsByRoute)) {
    await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
    await waitForRequests(phone);
    if (navigationRef.getCurrentRoute()?.name !== name) reportProblem(`is shown in place of ${name}`);
    inspect?.();
  }
}

async function visitMemberRoutes(isOnline: boolean, inspect?: () => void): Promise<void> {
  const phone = await createPopulatedPhone({ MapView: createMapView(), DateTimeInput: NativeDateTimeInput });
  const { store } = phone.member;
  // Without these two responses, the navigator has only its launch screen.
  await store.dispatch(api.endpoints.getAccount.initiate());
  await store.dispatch(api.endpoints.getProfile.initiate());
  await phone.setOnline(isOnline);
  const photoId = await addMealPhoto(phone.member, 'file:///meal.jpg', { date: '2027-01-11', meal: 'lunch' });
  await phone.member.outbox.flush();
  await visitRoutes(phone, buildParams(photoId), inspect);
}

beforeEach(() => {
  problems = [];
  jest.spyOn(console, 'error').mockImplementation(reportProblem);
  jest.spyOn(console, 'warn').mockImplementation(reportProblem);
});

afterEach(() => jest.restoreAllMocks());

it('renders every member route with data', async () => {
  await visitMemberRoutes(true, () => {
    if (screen.queryByText('Retry')) reportProblem('shows an error state; see populatedPhone.ts');
  });
  expect(problems).toEqual([]);
});

it('renders every member route while the server is unreachable', async () => {
  await visitMemberRoutes(false);
  expect(problems).toEqual([]);
});

it('renders every signed-out route', async () => {
  await visitRoutes(new TestPhone(), buildParams());
  expect(problems).toEqual([]);
});

it.each([
  ['Onboarding', new FakeError(404, 'profile_not_found')],
  ['Launch', new FakeError(503, 'unavailable')],
])('renders %s, which a member without a cached profile sees', async (expectedName, profileResponse) => {
  const phone = new TestPhone();
  phone.server.respond('GET /me/profile', profileResponse);
  await phone.signIn();
  await launchApp(phone);
  expect([navigationRef.getRootState()?.routes[0]?.name, ...problems]).toEqual([expectedName]);
});
