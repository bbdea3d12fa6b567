import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createBackgroundScheduler } from './backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it.each([
  { isSuccessful: true, expected: 1 },
  { isSuccessful: false, expected: 2 },
])(
  'gives the system result $expected when the task returns $isSuccessful',
  async ({ isSuccessful, expected }) => {
    createBackgroundScheduler().defineTask(async () => isSuccessful);
    const [name, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;

    expect(name).toBe('sync');
    expect(await executeTask({} as never)).toBe(expected);
  },
);

it('registers the task at an interval in minutes, and unregisters it', async () => {
  const scheduler = createBackgroundScheduler();

  await scheduler.enable();
  await scheduler.disable();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 60 });
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('sync');
});
