import '@/locales';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout pass, so FlashList is given a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
jest.mock('expo-video', () => jest.requireActual('./fakeExpoVideo'));
// Jest loads a build of Swipeable whose callbacks are not worklets. The e2e tests cover the swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

// Screens run against the real store and outbox, which update on their own schedule. Tests wait with
// `findBy` and `waitFor`, so React need not warn about updates outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
