import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('releases only its own lock when two are held', () => {
  const releaseFirst = keepAwake.activate();
  keepAwake.activate();

  releaseFirst();

  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});
